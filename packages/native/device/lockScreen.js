import { createWav } from '@unocho/core/audio';
import { Platform } from 'react-native';
import { pauseMusicApp } from './audioApi';
import { cache } from './files';
import { createLockScreenPlayer } from './lockScreenPlayer';

/*
 * expo-audio ties the lock screen and the headset to one player, and moving
 * them to another does harm. iOS adds a set of button handlers each time and
 * removes none, so that a press pauses and resumes at once. Android rebuilds its
 * media session, and can crash. The players that are heard come and go with each
 * turn of a loop, so a muted one holds the lock screen for them.
 */

const isAndroid = Platform.OS === 'android';

const SILENCE_PATH = 'silence.wav';
const SILENCE = { frames: 80_000, channelCount: 1, sampleRate: 8000 };

const NO_SONG = {
  uri: null,
  metadata: { title: 'Unocho', artist: '' },
  isPlaying: false,
};

let player = null;

const silenceUri = async () => {
  if (!(await cache.uriOf(SILENCE_PATH)))
    await cache.write(SILENCE_PATH, createWav(SILENCE).wav);
  return cache.uriOf(SILENCE_PATH);
};

export const clearLockScreen = () => {
  // Coming back to iOS's lock screen would add the second set of handlers.
  if (!isAndroid) return player?.show(NO_SONG);
  player?.release();
  player = null;
};

/**
 * Shows a song, given as `{ metadata, isLink, deck, isPlaying, rate,
 * positionMs(), onPlay(), onPause(), onSeek(ms), onEvent() }`. It has no `deck`
 * while it loads, or if it plays in a music app.
 */
export const showOnLockScreen = async ({ deck, ...song }) => {
  // Android lets an app count in the background only while it is shown there.
  // iOS keeps the lock screen for the music app.
  if (song.isLink && !(isAndroid && song.isPlaying)) return clearLockScreen();
  const shown = {
    ...song,
    uri: deck?.file.uri ?? (await silenceUri()),
    durationMs: deck?.durationMs,
    onPause: () => {
      song.onPause();
      if (song.isLink) pauseMusicApp();
    },
  };
  if (player && player.isLink !== song.isLink) clearLockScreen();
  if (player) player.show(shown);
  else player = createLockScreenPlayer(shown);
};
