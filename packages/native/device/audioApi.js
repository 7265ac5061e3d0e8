/** react-native-audio-api, which starts its native engine when it is imported. */
export const loadAudioApi = () => {
  const api = require('react-native-audio-api');
  // Otherwise it competes with expo-audio for the iOS audio session.
  api.AudioManager.disableSessionManagement();
  return api;
};

/** On Android, a music app pauses for good when another takes the audio focus. */
export const pauseMusicApp = () => {
  const { AudioManager } = loadAudioApi();
  AudioManager.observeAudioInterruptions('gain');
  AudioManager.observeAudioInterruptions(false);
};
