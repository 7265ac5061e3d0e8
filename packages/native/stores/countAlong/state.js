import { withNudge } from '@unocho/core/clock';
import { isCounted } from '@unocho/core/counting';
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
  loopedId: null,
  isDocked: false,
};

/** The song being counted. It outlives its screen, in the docked player. */
export const useCountAlong = create(() => NO_SESSION);

const { getState } = useCountAlong;

export const isCounting = ({ playback }) => playback.status === 'playing';

/** The count to show. There is none before the count-in or after the end. */
export const countOf = ({ position, playback }) =>
  position && isCounted(position) && playback.status !== 'ended'
    ? position.count
    : null;

export const loopedSectionOf = ({ song, loopedId }) =>
  song?.sections.find(({ id }) => id === loopedId);

/** The time in the map that the dancer hears. */
export const countClock = withNudge(
  {
    timeAt: (atMs) => getState().player?.heardAt(atMs) ?? 0,
    isRunning: () => Boolean(getState().player?.clock.isRunning()),
  },
  () => getState().nudgeMs,
);

export const mapTimeNow = () => countClock.timeAt(performance.now());
