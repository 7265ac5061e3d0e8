import { hasFinished, songAfter } from '@unocho/core/counting';
import { isLocked } from '@unocho/core/premium';
import { isAppActive, onAppActiveChange } from '../../device/appActive';
import { prepareSong } from '../../playback';
import { setTimer } from '../../playback/timers';
import { whenHeard } from '../../playback/whenHeard';
import { catalogueSongs } from '../catalogue';
import { unpacked } from '../downloads';
import { useEntitlements } from '../entitlements';
import { useSongs } from '../songs';
import { useCountAlong } from './state';
import { whenChanged } from './whenChanged';

const COUNTDOWN_SECONDS = 5;
// Long enough to decode an mp3 on a slow phone.
const PREPARE_AHEAD_MS = 45_000;

const { getState, setState } = useCountAlong;

export const playAgain = () => {
  const { player } = getState();
  setState({ leadInEight: null });
  player.seek(0);
  player.play();
};

const nextSongOf = (song) =>
  songAfter(
    song,
    [...useSongs.getState().songs, ...catalogueSongs().values()],
    (other) => isLocked(other, useEntitlements.getState().entitlements),
  );

// A song whose audio has gone is passed over, unless every one has been tried.
const playFrom = async (listed, tried) => {
  const { player } = getState();
  // A locked phone could fall asleep in any wait between two songs.
  const song = listed.fileUri ? listed : await unpacked(listed);
  if (player !== getState().player) return;
  if (song.fileUri) {
    const loading = player.load({ song }, { plays: true });
    setState({ song, savedSong: song, resyncedAtMs: null, leadInEight: null });
    await loading;
    if (player.getState().status !== 'failed') return;
  }
  const next = nextSongOf(song);
  if (next && !tried.includes(next.id)) playFrom(next, [...tried, song.id]);
  else if (hasFinished(getState())) playAgain();
};

/** The next song of the dance, at the same speed. With no other, this one again. */
export const playNext = () => {
  const song = nextSongOf(getState().song);
  if (song) playFrom(song, [getState().song.id]);
  else playAgain();
};

const countDownToNext = () => {
  let cancelTimer;
  const tick = (secondsLeft) => {
    if (!secondsLeft) return playNext();
    setState({ secondsLeft });
    cancelTimer = setTimer(() => tick(secondsLeft - 1), 1000);
  };
  tick(COUNTDOWN_SECONDS);
  const stopWatching = onAppActiveChange(playNext);
  return () => {
    cancelTimer();
    stopWatching();
    setState({ secondsLeft: null });
  };
};

export const goOnAtEnd = () =>
  whenChanged(
    ({ playback }, { keepPlaying }) => [playback.status, keepPlaying],
    (session, { keepPlaying }) => {
      const { playback, loop, isDocked } = session;
      if (playback.status === 'ended' && loop?.kind === 'song') playAgain();
      if (!hasFinished(session) || !keepPlaying) return;
      if (!isDocked && isAppActive()) return countDownToNext();
      // Nobody sees a countdown, and a locked phone would fall asleep in it.
      playNext();
    },
  );

const prepareNext = async (song) => {
  const next = nextSongOf(song);
  if (next) prepareSong(await unpacked(next));
};

export const prepareNextInTime = () =>
  whenChanged(
    ({ song, loop }, { keepPlaying }) => [song.id, keepPlaying && !loop],
    ({ song, loop, player, via }, { keepPlaying }) => {
      if (via !== 'app' || !keepPlaying || loop) return;
      return whenHeard(player, song.durationMs - PREPARE_AHEAD_MS, () =>
        prepareNext(song),
      );
    },
  );
