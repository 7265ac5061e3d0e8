import {
  createAudioPlayer,
  createAudioPlaylist,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';

// In the background Android stops timers, and these events are all that wakes us.
const STATUS_INTERVAL_MS = isAndroid ? 100 : 500;

/** Whether our sound plays over other apps' music, or takes its place. */
export const setMixesWithOthers = (mixes) =>
  // Every field is given, because one that is left out is reset.
  setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: mixes ? 'mixWithOthers' : 'doNotMix',
    shouldPlayInBackground: true,
    allowsRecording: false,
  });

const controlsOf = (native) => ({
  isLoaded: () => native.isLoaded,
  durationMs: () => native.duration * 1000,
  positionMs: () => native.currentTime * 1000,
  play: () => native.play(),
  pause: () => native.pause(),
  // Android lets go of the audio focus while a seek buffers, and takes none for
  // the headset's Play. Without it, a call would not pause the song.
  retakeFocus: () => isAndroid && native.play(),
  setVolume: (volume) => {
    native.volume = volume;
  },
});

/** One expo-audio player, in milliseconds. */
export const createNativePlayer = (
  uri,
  onStatus,
  { statusEveryMs = STATUS_INTERVAL_MS, loops = false } = {},
) => {
  const player = createAudioPlayer(
    { uri },
    // Without the session kept, iOS closes it whenever one player pauses.
    { updateInterval: statusEveryMs, keepAudioSessionActive: true },
  );
  const subscription = player.addListener('playbackStatusUpdate', onStatus);
  if (loops) player.loop = true;

  return {
    ...controlsOf(player),
    // `playing` stays true in a browser that has refused to play.
    isPlaying: () => !player.paused,
    // Left out, the tolerances are infinite on iOS.
    seek: (ms) => player.seekTo(ms / 1000, 0, 0),
    // Browsers keep the pitch only when asked for 'high'.
    setRate: (rate) => player.setPlaybackRate(rate, 'high'),
    // Like a turntable. Unlike stretching, it leaves every attack in its place.
    bendRate: (rate) => {
      player.shouldCorrectPitch = false;
      player.setPlaybackRate(rate);
    },
    replace: (newUri) => player.replace(newUri ? { uri: newUri } : {}),
    showOnLockScreen: (metadata, options) =>
      player.setActiveForLockScreen(true, metadata, options),
    renameOnLockScreen: (metadata) => player.updateLockScreenMetadata(metadata),
    release: () => {
      subscription.remove();
      // On phones `remove` only unlists the player, and `release` frees it.
      player.pause();
      player.remove();
      player.release();
    },
  };
};

const createPlaylistOfOne = (uri, onStatus) => {
  const playlist = createAudioPlaylist({
    sources: [{ uri }],
    updateInterval: STATUS_INTERVAL_MS,
  });
  const subscription = playlist.addListener('playlistStatusUpdate', (status) =>
    onStatus({ ...status, error: status.error?.message }),
  );
  const setRate = (rate) => {
    playlist.playbackRate = rate;
  };

  return {
    ...controlsOf(playlist),
    isPlaying: () => playlist.playing,
    seek: (ms) => playlist.seekTo(ms / 1000),
    setRate,
    bendRate: setRate,
    release: () => {
      subscription.remove();
      playlist.pause();
      playlist.destroy();
      playlist.release();
    },
  };
};

/**
 * A player that the headset's button never reaches. Android gives each player a
 * media session, and sends the button to whichever started last, such as the
 * voice. A playlist is the same player without the session.
 */
export const createPlayerWithoutHeadset = isAndroid
  ? createPlaylistOfOne
  : createNativePlayer;
