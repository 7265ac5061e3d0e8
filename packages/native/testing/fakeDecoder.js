import { range } from '@unocho/core/numbers';
import { fakeAudio } from './fakeAudio';
import { later, readFakeWav } from './fakePlayer';

/*
 * Stands in for react-native-audio-api. It decodes a file that holds a wav,
 * whatever the file is called, and refuses any other.
 */

let nextDecodeMs = 0;

export const slowDownNextDecode = (ms) => (nextDecodeMs = ms);

export const AudioManager = {
  disableSessionManagement: jest.fn(),
  // On Android this asks for the audio focus, and a music app then pauses.
  observeAudioInterruptions: (focus) => {
    if (focus === 'gain') fakeAudio.isMusicAppPlaying = false;
  },
};

export const decodeAudioData = jest.fn(async (uri, sampleRate) => {
  if (nextDecodeMs) await new Promise((resume) => later(resume, nextDecodeMs));
  nextDecodeMs = 0;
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
