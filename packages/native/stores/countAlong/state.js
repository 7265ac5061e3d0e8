import { withNudge } from '@unocho/core/clock';
import { isCounted, loopSpan } from '@unocho/core/counting';
import { create } from 'zustand';
import { EMPTY_PLAYER } from '../../playback/playerState';

export const NO_SESSION = {
  // The song as it is counted, which a re-sync makes differ from the saved one.
  song: null,
  savedSong: null,
  resyncedAtMs: null,
  via: null,
  player: null,
  playback: EMPTY_PLAYER,
  position: null,
  nudgeMs: 0,
  // See core/counting/loops.js.
  loop: null,
  // The eight before the section that the song was started from.
  leadInEight: null,
  // Until the next song starts by itself.
  secondsLeft: null,
  isDocked: false,
};

/** The song being counted. It outlives its screen, in the docked player. */
export const useCountAlong = create(() => NO_SESSION);

const { getState } = useCountAlong;

export const isCounting = ({ playback }) => playback.status === 'playing';

/** The song is over, and no loop will bring it back. */
export const hasFinished = ({ playback, loop }) =>
  playback.status === 'ended' && !loop;

/** A song in a music app plays on, so its stopped count is out of date at once. */
export const hasLostSong = (session) =>
  session.via === 'link' && !isCounting(session);

/** The count to show. There is none before the count-in or after the end. */
export const countOf = (session) => {
  const { position, playback } = session;
  const isOver = playback.status === 'ended' || hasLostSong(session);
  return position && isCounted(position) && !isOver ? position.count : null;
};

export const loopSpanOf = ({ song, loop }) => loopSpan(song, loop);

/** The time in the map that the dancer hears. */
export const countClock = withNudge(
  {
    timeAt: (atMs) => getState().player?.heardAt(atMs) ?? 0,
    isRunning: () => Boolean(getState().player?.clock.isRunning()),
  },
  () => getState().nudgeMs,
);

export const mapTimeNow = () => countClock.timeAt(performance.now());
