import { range } from '@unocho/core/numbers';
import { File } from 'expo-file-system';
import { decodeClickMp3 } from '../../../test/support/mp3';
import { fakeAudio } from './fakeAudio';
import { later, readFakeWav } from './fakePlayer';

/*
 * Stands in for react-native-audio-api. It decodes a file that holds a wav,
 * whatever the file is called, or a `clickMp3`, and refuses any other.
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

const decodeWav = ({ samples, channelCount, ...wav }, sampleRate) => {
  const step = wav.sampleRate / sampleRate;
  return range(channelCount).map((channel) => {
    const frames = new Float32Array(samples.length / channelCount / step);
    for (let frame = 0; frame < frames.length; frame++) {
      const at = ((frame * step) | 0) * channelCount + channel;
      frames[frame] = samples[at] / 32768;
    }
    return frames;
  });
};

const decode = async (source, sampleRate) => {
  const isFile = typeof source === 'string';
  const bytes = isFile
    ? await new File(source).bytes()
    : new Uint8Array(source);
  if (bytes[0] === 0xff) return decodeClickMp3(bytes, sampleRate);
  const wav = isFile && (await readFakeWav(source));
  if (!wav) throw new Error('Failed to decode audio data.');
  return decodeWav(wav, sampleRate);
};

export const decodeAudioData = jest.fn(async (source, sampleRate) => {
  if (nextDecodeMs) await new Promise((resume) => later(resume, nextDecodeMs));
  nextDecodeMs = 0;
  const channels = await decode(source, sampleRate);
  return {
    numberOfChannels: channels.length,
    getChannelData: (channel) => channels[channel],
  };
});
