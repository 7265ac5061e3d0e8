import { range } from '@unocho/core/numbers';
import { readFakeWav } from './fakeAudio';

/*
 * Stands in for react-native-audio-api. It decodes a file that holds a wav,
 * whatever the file is called, and refuses any other.
 */

export const AudioManager = { disableSessionManagement: jest.fn() };

export const decodeAudioData = jest.fn(async (uri, sampleRate) => {
  const wav = await readFakeWav(uri);
  if (!wav) throw new Error('Failed to decode audio data.');
  const { samples, channelCount } = wav;
  const step = wav.sampleRate / sampleRate;
  const channels = range(channelCount).map((channel) => {
    const frames = new Float32Array(samples.length / channelCount / step);
    for (let frame = 0; frame < frames.length; frame++) {
      const at = ((frame * step) | 0) * channelCount + channel;
      frames[frame] = samples[at] / 32768;
    }
    return frames;
  });
  return {
    numberOfChannels: channelCount,
    getChannelData: (channel) => channels[channel],
  };
});
