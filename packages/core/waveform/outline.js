import { PEAKS_PER_SECOND } from './peaks.js';

export const DECODE_RATE_HZ = 44_100;
export const MONO_RATE_HZ = DECODE_RATE_HZ / 4;

const FRAMES_PER_PEAK = MONO_RATE_HZ / PEAKS_PER_SECOND;
const PEAKS_PER_SLICE = 100;

const mixDown = (left, right, mono, from, to) => {
  let peak = 0;
  for (let frame = from, at = from * 4; frame < to; frame++, at += 4) {
    const leftSum = left[at] + left[at + 1] + left[at + 2] + left[at + 3];
    const rightSum = right[at] + right[at + 1] + right[at + 2] + right[at + 3];
    const value = (leftSum + rightSum) / 8;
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
  let loudest = 0;
  for (let index = 0; index < peaks.length; index++) {
    const from = index * FRAMES_PER_PEAK;
    const to = Math.min(mono.length, from + FRAMES_PER_PEAK);
    peaks[index] = mixDown(left, right, mono, from, to);
    loudest = Math.max(loudest, peaks[index]);
    if (index % PEAKS_PER_SLICE === 0) yield index / peaks.length;
  }
  return { mono, peaks: loudest ? peaks.map((peak) => peak / loudest) : peaks };
}
