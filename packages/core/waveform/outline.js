import { DECODE_RATE_HZ, MONO_RATE_HZ } from './decoding.js';
import { PEAKS_PER_SECOND } from './peaks.js';

const FRAMES_PER_PEAK = MONO_RATE_HZ / PEAKS_PER_SECOND;
const PEAKS_PER_SLICE = 100;

// A prime, so that the samples compared keep step with no note.
const POLARITY_STRIDE = 1009;
// Even a very wide mix correlates better than this.
const INVERTED_CORRELATION = -0.5;

// -1 if one channel was wired backwards, so that their sum would be silence.
const polarityOf = (left, right) => {
  let products = 0;
  let squares = 0;
  for (let at = 0; at < left.length; at += POLARITY_STRIDE) {
    products += 2 * left[at] * right[at];
    squares += left[at] * left[at] + right[at] * right[at];
  }
  return products < INVERTED_CORRELATION * squares ? -1 : 1;
};

const mixDown = ({ left, right, polarity, step }, mono, from, to) => {
  // At half the rate, each of two samples counts twice.
  const [b, c, d] = [step >> 2, step >> 1, step - 1];
  let peak = 0;
  for (let frame = from, at = from * step; frame < to; frame++, at += step) {
    const leftSum = left[at] + left[at + b] + left[at + c] + left[at + d];
    const rightSum = right[at] + right[at + b] + right[at + c] + right[at + d];
    const value = (leftSum + polarity * rightSum) / 8;
    mono[frame] = value;
    if (value > peak) peak = value;
    else if (-value > peak) peak = -value;
  }
  return peak;
};

/**
 * Builds what is kept of a decoded song: `mono` at MONO_RATE_HZ, and `peaks`
 * from 0 to 1 to draw. `add` takes a piece at DECODE_RATE_HZ or half of it,
 * which starts on a whole second, and yields its progress from 0 to 1.
 */
export const createOutline = (monoFrames) => {
  const mono = new Float32Array(monoFrames);
  const peaks = new Float32Array(Math.ceil(monoFrames / FRAMES_PER_PEAK));
  let loudest = 0;

  function* add({ channels: [left, right = left], sampleRate }, fromMs) {
    const step = sampleRate / MONO_RATE_HZ;
    const piece = { left, right, step, polarity: polarityOf(left, right) };
    const firstPeak = (fromMs / 1000) * PEAKS_PER_SECOND;
    const part = mono
      .subarray(firstPeak * FRAMES_PER_PEAK)
      .subarray(0, Math.floor(left.length / step));
    for (let index = 0; index * FRAMES_PER_PEAK < part.length; index++) {
      const from = index * FRAMES_PER_PEAK;
      const to = Math.min(part.length, from + FRAMES_PER_PEAK);
      peaks[firstPeak + index] = mixDown(piece, part, from, to);
      loudest = Math.max(loudest, peaks[firstPeak + index]);
      if (index % PEAKS_PER_SLICE === 0) yield from / part.length;
    }
  }

  const result = () => ({
    mono,
    peaks: loudest ? peaks.map((peak) => peak / loudest) : peaks,
  });
  return { add, result };
};

/** The outline of whole channels at DECODE_RATE_HZ. */
export function* outlineOf(channels) {
  const outline = createOutline(Math.floor(channels[0].length / 4));
  yield* outline.add({ channels, sampleRate: DECODE_RATE_HZ }, 0);
  return outline.result();
}
