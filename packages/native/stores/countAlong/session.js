import { timeOfEight } from '@unocho/core/beats';
import { canDock, NO_SESSION } from '@unocho/core/counting';
import { sessionAfterSave } from '@unocho/core/marking';
import { isOwnSong } from '@unocho/core/songs';
import { shallow } from 'zustand/shallow';
import { mayAutoplay } from '../../device/playerTraits';
import { createLinkPlayer } from '../../playback/linkPlayer';
import { createPlayer } from '../../playback/player';
import { readLatencyMs } from '../profile';
import { ownSongById, useSongs } from '../songs';
import { cueLeadIn, seekTo } from './controls';
import { runCount } from './run';
import { playAgain } from './songEnd';
import { useCountAlong } from './state';

const { getState, setState } = useCountAlong;

export const closeCountAlong = () => getState().player?.release();

// The song was edited, or given its audio again, while it was being counted.
const updateSong = (song) => {
  const { savedSong, player, via, playback } = getState();
  if (shallow(song, savedSong)) return;
  if (!song?.beatMap) return closeCountAlong();
  setState(sessionAfterSave(getState(), song));
  if (via === 'app' && song.fileUri !== savedSong.fileUri)
    player.load(
      { song },
      { plays: playback.status === 'failed' && mayAutoplay() },
    );
};

// Not always the song that the session began with, since it goes on to others.
const followStoredSong = () => {
  const { savedSong } = getState();
  if (isOwnSong(savedSong)) updateSong(ownSongById(savedSong.id));
};

const startSession = (song, via) => {
  closeCountAlong();
  const player =
    via === 'app'
      ? createPlayer({ readLatencyMs, onLockScreen: true })
      : createLinkPlayer({ onLockScreen: true });
  const fromMs = via === 'link' ? timeOfEight(song.beatMap, 0) : 0;
  player.load({ song }, { fromMs, plays: mayAutoplay() });
  setState({ song, savedSong: song, via, player, playback: player.getState() });

  const stops = [
    runCount(),
    useSongs.subscribe(followStoredSong),
    player.subscribe((playback) => {
      if (playback.status !== 'empty') return setState({ playback });
      stops.forEach((stop) => stop());
      setState(NO_SESSION);
    }),
  ];
};

/**
 * Counts along with a song, `via` 'app' or 'link', from a section if one is
 * given. A song that is being counted already carries on from where it is, and
 * with `resumes` it does so even if it was paused in the dock.
 */
export const openCountAlong = (song, { via, section, resumes }) => {
  const { savedSong, player, playback, isDocked } = getState();
  const isOpen = savedSong?.id === song.id && via === getState().via;
  if (!isOpen || playback.status === 'failed') startSession(song, via);
  else {
    updateSong(song);
    setState({ isDocked: false });
    if (playback.status === 'ended') playAgain();
    else if (via === 'app' && (section || (resumes && isDocked))) player.play();
  }
  if (!section) return;
  if (via === 'app') return cueLeadIn(section);
  // In a music app, only a tap can say when that section comes.
  getState().player.pause();
  seekTo(timeOfEight(song.beatMap, section.startCount));
};

/** Docks the count when its screen is left, unless there is nothing to go on with. */
export const leaveCountAlong = (songId) => {
  if (getState().song?.id !== songId) return;
  if (canDock(getState())) setState({ isDocked: true });
  else closeCountAlong();
};
