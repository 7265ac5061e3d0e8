import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

// In the background Android stops timers, and these events are all that wakes us.
const STATUS_INTERVAL_MS = Platform.OS === 'android' ? 100 : 500;

/** Whether our sound plays over other apps' music, or takes its place. */
export const setMixesWithOthers = (mixes) =>
  // Every field is given, because one that is left out is reset.
  setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: mixes ? 'mixWithOthers' : 'doNotMix',
    shouldPlayInBackground: true,
    allowsRecording: false,
  });

/** One expo-audio player, in milliseconds. */
export const createNativePlayer = (uri, onStatus) => {
  const player = createAudioPlayer(
    { uri },
    // Without the session kept, iOS closes it whenever one player pauses.
    { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  const subscription = player.addListener('playbackStatusUpdate', onStatus);

  return {
    isLoaded: () => player.isLoaded,
    // `playing` stays true in a browser that has refused to play.
    isPlaying: () => !player.paused,
    durationMs: () => player.duration * 1000,
    positionMs: () => player.currentTime * 1000,
    play: () => player.play(),
    pause: () => player.pause(),
    // Android lets go of the audio focus while a seek buffers.
    retakeFocus: () => Platform.OS === 'android' && player.play(),
    // Left out, the tolerances are infinite on iOS.
    seek: (ms) => player.seekTo(ms / 1000, 0, 0),
    // Browsers keep the pitch only when asked for 'high'.
    setRate: (rate) => player.setPlaybackRate(rate, 'high'),
    // Like a turntable. Unlike stretching, it leaves every attack in its place.
    bendRate: (rate) => {
      player.shouldCorrectPitch = false;
      player.setPlaybackRate(rate);
    },
    setVolume: (volume) => {
      player.volume = volume;
    },
    showOnLockScreen: (metadata) =>
      player.setActiveForLockScreen(true, metadata),
    release: () => {
      subscription.remove();
      // On phones `remove` only unlists the player, and `release` frees it.
      player.pause();
      player.remove();
      player.release();
    },
  };
};
