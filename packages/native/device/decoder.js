import { range } from '@unocho/core/numbers';

/** A whole audio file's channels, each a Float32Array at `sampleRate`. */
export const decodeFile = async (uri, sampleRate) => {
  // Required here: the library starts its native engine on import.
  const { AudioManager, decodeAudioData } = require('react-native-audio-api');
  // Otherwise it competes with expo-audio for the iOS audio session.
  AudioManager.disableSessionManagement();
  const audio = await decodeAudioData(uri, sampleRate);
  return range(audio.numberOfChannels).map((at) => audio.getChannelData(at));
};
