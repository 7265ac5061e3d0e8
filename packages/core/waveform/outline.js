import { PEAKS_PER_SECOND } from './peaks.js';

export const DECODE_RATE_HZ = 44_100;
export const MONO_RATE_HZ = DECODE_RATE_HZ / 4;

// Decoding holds the whole song in memory: 21 MB a minute.
export const LONGEST_DECODE_MINUTES = 12;

export const isTooLongToDecode = ({ durationMs }) =>
  durationMs > LONGEST_DECODE_MINUTES * 60_000;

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

const mixDown = (left, right, polarity, mono, from, to) => {
  let peak = 0;
  for (let frame = from, at = from * 4; frame < to; frame++, at += 4) {
    const leftSum = left[at] + left[at + 1] + left[at + 2] + left[at + 3];
    const rightSum = right[at] + right[at + 1] + right[at + 2] + right[at + 3];
    const value = (leftSum + polarity * rightSum) / 8;
    mono[frame] = value;
    if (value > peak) peak = value;
    else if (-value > peak) peak = -value;
  }
  return peak;
};

/**
 * What is kept of a song decoded at DECODE_RATE_HZ: `mono` at MONO_RATE_HZ, and
 * `peaks` from 0 to 1 to draw. Yields its progress, from 0 to 1.
 */
export function* outlineOf([left, right = left]) {
  const mono = new Float32Array(Math.floor(left.length / 4));
  const peaks = new Float32Array(Math.ceil(mono.length / FRAMES_PER_PEAK));
  const polarity = polarityOf(left, right);
  let loudest = 0;
  for (let index = 0; index < peaks.length; index++) {
    const from = index * FRAMES_PER_PEAK;
    const to = Math.min(mono.length, from + FRAMES_PER_PEAK);
    peaks[index] = mixDown(left, right, polarity, mono, from, to);
    loudest = Math.max(loudest, peaks[index]);
    if (index % PEAKS_PER_SLICE === 0) yield index / peaks.length;
  }
  return { mono, peaks: loudest ? peaks.map((peak) => peak / loudest) : peaks };
}
