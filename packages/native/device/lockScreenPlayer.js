import { wrap } from '@unocho/core/numbers';
import { Platform } from 'react-native';
import { logError } from './errorLog';
import { createNativePlayer } from './nativePlayer';

// In Android's background these events stand in for timers, so they come about
// as often as frames would.
const STATUS_EVERY_MS = Platform.OS === 'android' ? 20 : 500;
// More than the position moves between two events, or drifts from the song's.
const FAR_MS = 1500;

/**
 * A muted player that copies a song's place, speed and pauses, and reports what
 * the lock screen and the headset do to it. It loops, so that it plays on, and
 * keeps the app awake, from the end of one song until the next has loaded.
 * `shown` is what `showOnLockScreen` was given.
 */
export const createLockScreenPlayer = (first) => {
  let shown = first;
  let isOpening = true;
  let seeksPending = 0;
  let lastMs = 0;

  const playIfWanted = () => {
    try {
      if (shown.isPlaying) native.play();
    } catch (error) {
      // iOS refuses during a call.
      logError(error);
      shown.onPause();
    }
  };

  const catchUp = async () => {
    if (!shown.isPlaying) native.pause();
    if (isOpening) return;
    native.setRate(shown.rate);
    seeksPending++;
    await native.seek(shown.isLink ? 0 : shown.positionMs()).catch(logError);
    seeksPending--;
    if (!isOpening) playIfWanted();
  };

  // Just after a loop from the end to the start, the two are still close.
  const isFarFromSong = (ms) =>
    wrap(ms - shown.positionMs() + FAR_MS, shown.durationMs) > 2 * FAR_MS;

  // An event may be stale by the time that it arrives, so the player is asked.
  const onStatus = ({ playing, currentTime }) => {
    const ms = currentTime * 1000;
    const hasJumped = Math.abs(ms - lastMs) > FAR_MS;
    lastMs = ms;
    if (isOpening) {
      isOpening = !native.isLoaded();
      if (!isOpening) catchUp();
    } else if (seeksPending) return;
    else if (playing !== shown.isPlaying) {
      if (!native.isLoaded() || playing !== native.isPlaying()) return;
      (playing ? shown.onPlay : shown.onPause)();
    } else if (hasJumped && shown.durationMs && isFarFromSong(ms)) {
      shown.onSeek(ms);
    }
  };

  const native = createNativePlayer(
    first.uri,
    (status) => {
      onStatus(status);
      shown.onEvent();
    },
    { statusEveryMs: STATUS_EVERY_MS, loops: true },
  );
  native.setVolume(0);
  native.showOnLockScreen(first.metadata, { isLiveStream: first.isLink });
  isOpening = !native.isLoaded();
  catchUp();

  return {
    isLink: first.isLink,
    show: (changes) => {
      const { uri, metadata } = shown;
      shown = { ...shown, ...changes };
      if (shown.uri !== uri) {
        isOpening = true;
        // Unpaused, it would start the new file by itself.
        native.pause();
        native.replace(shown.uri);
      }
      if (JSON.stringify(shown.metadata) !== JSON.stringify(metadata))
        native.renameOnLockScreen(shown.metadata);
      catchUp();
    },
    release: () => {
      shown = { ...shown, isPlaying: false };
      native.release();
    },
  };
};
