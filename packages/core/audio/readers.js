import { clamp } from '../numbers/index.js';
import { wavChunkEnd } from './chunks.js';
import { cutChannels, framesIn } from './sound.js';
import {
  createWav,
  createWavHeader,
  readWav,
  WAV_HEADER_BYTES,
  wavByteOf,
} from './wav.js';

/*
 * A song is too large to hold as one wav, so it is passed around as a reader:
 * `{ durationMs, channelCount, sampleRate, read(fromMs, toMs) }`. `read`
 * resolves with the sound of that span, which is silent past either end.
 */

// Longer than a click or a word, which may lie across two spans.
const STROKE_MS = 2000;

/** Reads a Float32Array for each channel, from a song that was decoded whole. */
export const channelsReader = (channels, sampleRate) => ({
  durationMs: (channels[0].length * 1000) / sampleRate,
  channelCount: channels.length,
  sampleRate,
  read: async (fromMs, toMs) =>
    cutChannels(
      channels,
      framesIn(fromMs, sampleRate),
      framesIn(toMs, sampleRate),
    ),
});

/** The same for what `readMp3` gives, with one `decode(buffer, sampleRate)` a span. */
export const mp3Reader = (mp3, decode, sampleRate = mp3.sampleRate) => {
  const { durationMs, channelCount } = mp3;
  const read = async (fromMs, toMs) => {
    const { bytes, endMs } = mp3.pieceFor(fromMs, toMs);
    const [left, right = left] = await decode(bytes.buffer, sampleRate);
    const firstFrame = framesIn(endMs, sampleRate) - left.length;
    const frameAt = (ms) => framesIn(ms, sampleRate) - firstFrame;
    const channels = [left, right].slice(0, channelCount);
    return cutChannels(channels, frameAt(fromMs), frameAt(toMs));
  };
  return { durationMs, channelCount, sampleRate, read };
};

/** The `header` and `size` of a wav that holds all of a reader. */
export const wavHeaderOf = ({ durationMs, ...format }) =>
  createWavHeader({
    ...format,
    frames: framesIn(durationMs, format.sampleRate),
  });

/** Reads small wavs from a large one with such a header, by `readBytes(from, to)`. */
export const wavReader = async (readBytes) => {
  const header = await readBytes(0, WAV_HEADER_BYTES);
  const { channelCount, sampleRate } = readWav(header);
  const byteOf = (frame) => wavByteOf(frame, channelCount);
  const frames = (wavChunkEnd(header, 0) - byteOf(0)) / (byteOf(1) - byteOf(0));

  const read = async (fromMs, toMs) => {
    const [from, to] = [fromMs, toMs].map((ms) => framesIn(ms, sampleRate));
    const { wav } = createWav({ frames: to - from, channelCount, sampleRate });
    const [first, last] = [from, to].map((frame) => clamp(frame, 0, frames));
    if (first < last) {
      const bytes = await readBytes(byteOf(first), byteOf(last));
      wav.set(bytes, byteOf(first - from));
    }
    return wav;
  };
  const durationMs = (frames * 1000) / sampleRate;
  return { durationMs, channelCount, sampleRate, read };
};

/** The strokes that sound in a span, timed from its start. */
export const strokesInSpan = (strokes, fromMs, toMs) =>
  strokes
    .filter(({ ms }) => fromMs - STROKE_MS < ms && ms < toMs + STROKE_MS)
    .map((stroke) => ({ ...stroke, ms: stroke.ms - fromMs }));
