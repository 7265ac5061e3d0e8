import { finish } from '../slices/index.js';
import { findWavChunk, viewOf, wavChunkEnd } from './chunks.js';

// 16-bit PCM only. Samples are little-endian, like every device that we run on.

export const FULL_SCALE = 32767;

export const WAV_HEADER_BYTES = 44;

const SAMPLE_BYTES = 2;
const PCM = 1;
const STEP_FRAMES = 8192;

const bytesOfWord = (word) => [...word].map((letter) => letter.charCodeAt(0));

/** Where a frame starts in one of our own wavs. */
export const wavByteOf = (frame, channelCount) =>
  WAV_HEADER_BYTES + frame * channelCount * SAMPLE_BYTES;

/** A 16-bit wav's header, and the `size` in bytes of the whole file. */
export const createWavHeader = ({ frames, channelCount, sampleRate }) => {
  const frameBytes = channelCount * SAMPLE_BYTES;
  const size = wavByteOf(frames, channelCount);
  const wav = new Uint8Array(WAV_HEADER_BYTES);
  const header = viewOf(wav);
  wav.set(bytesOfWord('RIFF'), 0);
  header.setUint32(4, size - 8, true);
  wav.set(bytesOfWord('WAVEfmt '), 8);
  header.setUint32(16, 16, true);
  header.setUint16(20, PCM, true);
  header.setUint16(22, channelCount, true);
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * frameBytes, true);
  header.setUint16(32, frameBytes, true);
  header.setUint16(34, SAMPLE_BYTES * 8, true);
  wav.set(bytesOfWord('data'), 36);
  header.setUint32(40, frames * frameBytes, true);
  return { header: wav, size };
};

/** A silent wav, and a view of its interleaved samples to write into. */
export const createWav = ({ frames, channelCount, sampleRate }) => {
  const { header, size } = createWavHeader({
    frames,
    channelCount,
    sampleRate,
  });
  const wav = new Uint8Array(size);
  wav.set(header);
  const samples = new Int16Array(wav.buffer, WAV_HEADER_BYTES);
  return { wav, samples, channelCount, sampleRate };
};

const chunkOf = (wav, word) => {
  const at = findWavChunk(wav, word);
  if (at === null) throw new Error(`Not a wav file: it has no "${word}" chunk`);
  return wav.subarray(at + 8, wavChunkEnd(wav, at));
};

/** A 16-bit wav's interleaved samples. They share the memory of `wav`. */
export const readWav = (wav) => {
  // An Int16Array cannot start on an odd byte.
  if (wav.byteOffset % SAMPLE_BYTES) return readWav(new Uint8Array(wav));
  const format = viewOf(chunkOf(wav, 'fmt '));
  if (format.getUint16(14, true) !== SAMPLE_BYTES * 8) {
    throw new Error('Only 16-bit wav files can be mixed');
  }
  const { buffer, byteOffset, length } = chunkOf(wav, 'data');
  return {
    samples: new Int16Array(buffer, byteOffset, length >> 1),
    channelCount: format.getUint16(2, true),
    sampleRate: format.getUint32(4, true),
  };
};

const interleave = (channels, samples, fromFrame, toFrame) => {
  channels.forEach((channel, index) => {
    // Locals, because an interpreter pays for every look-up in a loop this hot.
    const [target, step, top] = [samples, channels.length, FULL_SCALE];
    const end = Math.min(toFrame, channel.length);
    let at = fromFrame * step + index;
    for (let frame = fromFrame; frame < end; frame++, at += step) {
      const value = channel[frame];
      target[at] = value > 1 ? top : value < -1 ? -top : value * top;
    }
  });
};

/** `encodeWav` for long sound. Yields its progress, from 0 to 1. */
export function* encodeWavInSteps({ channels, sampleRate }) {
  const frames = channels[0].length;
  const { wav, samples } = createWav({
    frames,
    channelCount: channels.length,
    sampleRate,
  });
  for (let frame = 0; frame < frames; frame += STEP_FRAMES) {
    interleave(channels, samples, frame, frame + STEP_FRAMES);
    yield frame / frames;
  }
  return wav;
}

/** The wav of `{ channels: [Float32Array, …], sampleRate }`. */
export const encodeWav = (audio) => finish(encodeWavInSteps(audio));
