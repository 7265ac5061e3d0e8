import { timeOfEight } from '@unocho/core/beats';
import { isOwnSong } from '@unocho/core/songs';
import { shallow } from 'zustand/shallow';
import { mayAutoplay } from '../../device/playerTraits';
import { createLinkPlayer } from '../../playback/linkPlayer';
import { createPlayer } from '../../playback/player';
import { readLatencyMs } from '../profile';
import { ownSongById, useSongs } from '../songs';
import { runCount } from './run';
import { NO_SESSION, useCountAlong } from './state';

const { getState, setState } = useCountAlong;

export const closeCountAlong = () => getState().player?.release();

// The song was edited, or given its audio again, while it was being counted.
const adopt = (song) => {
  const { savedSong, player, via } = getState();
  if (shallow(song, savedSong)) return;
  if (!song?.beatMap) return closeCountAlong();
  setState({ song, savedSong: song, resyncedAtMs: null, loopedId: null });
  if (via === 'app' && song.fileUri !== savedSong.fileUri)
    player.load({ song });
};

const startSession = (song, via, cue) => {
  closeCountAlong();
  const player =
    via === 'app'
      ? createPlayer({ readLatencyMs, onLockScreen: true })
      : createLinkPlayer({ onLockScreen: true });
  player.load({ song }, cue);
  setState({ song, savedSong: song, via, player, playback: player.getState() });

  const stops = [
    runCount(),
    useSongs.subscribe(() => isOwnSong(song) && adopt(ownSongById(song.id))),
    player.subscribe((playback) => {
      if (playback.status !== 'empty') return setState({ playback });
      stops.forEach((stop) => stop());
      setState(NO_SESSION);
    }),
  ];
};

/**
 * Counts along with a song, `via` 'app' or 'link', from a section if one is
 * given. A song that is being counted already carries on from where it is.
 */
export const openCountAlong = (song, { via, section }) => {
  const { savedSong, player, playback } = getState();
  const isOpen = savedSong?.id === song.id && via === getState().via;
  const fromMs =
    section || via === 'link'
      ? timeOfEight(song.beatMap, section?.startCount ?? 0)
      : 0;
  if (!isOpen || ['failed', 'ended'].includes(playback.status)) {
    return startSession(song, via, { fromMs, plays: mayAutoplay() });
  }
  adopt(song);
  setState({ isDocked: false });
  if (!section) return;
  // In a music app, only a tap can say when that section comes.
  if (via === 'link') player.pause();
  player.seek(fromMs + getState().nudgeMs);
  if (via === 'app') player.play();
};

/** Docks the count when its screen is left, unless there is nothing to go on with. */
export const leaveCountAlong = (songId) => {
  const { song, via, playback } = getState();
  if (song?.id !== songId) return;
  const goesOn = via === 'app' ? ['loading', 'paused', 'playing'] : ['playing'];
  if (goesOn.includes(playback.status)) setState({ isDocked: true });
  else closeCountAlong();
};
