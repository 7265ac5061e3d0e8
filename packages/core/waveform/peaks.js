import { range } from '../numbers/index.js';

// 4.4 ms a peak, and a whole number of frames.
export const PEAKS_PER_SECOND = 225;

const runningSums = new WeakMap();

// With these, a bar costs the same however much of the song it covers.
const sumsOfSquares = (peaks) => {
  if (!runningSums.has(peaks)) {
    const sums = new Float64Array(peaks.length + 1);
    peaks.forEach((peak, index) => {
      sums[index + 1] = sums[index] + peak * peak;
    });
    runningSums.set(peaks, sums);
  }
  return runningSums.get(peaks);
};

/**
 * The heights, 0 to 1, of `count` bars across a span. A bar is the root mean
 * square of its peaks, since their maximum draws a mastered song as a brick.
 * Outside the song, bars are 0.
 */
export const barsBetween = (peaks, fromMs, toMs, count) => {
  const sums = sumsOfSquares(peaks);
  const edgeOf = (bar) =>
    ((fromMs + ((toMs - fromMs) * bar) / count) * PEAKS_PER_SECOND) / 1000;
  return range(count).map((bar) => {
    const first = Math.floor(edgeOf(bar));
    const last = Math.max(first + 1, Math.floor(edgeOf(bar + 1)));
    const [from, to] = [Math.max(0, first), Math.min(peaks.length, last)];
    return from < to ? Math.sqrt((sums[to] - sums[from]) / (to - from)) : 0;
  });
};

// Silence is not blown up into noise.
const LEAST_TALLEST = 0.15;

/** A stretch's bars, scaled so that a quiet intro shows its beats too. */
export const tallBars = (peaks, fromMs, toMs, count) => {
  if (!peaks) return new Array(count).fill(0);
  const bars = barsBetween(peaks, fromMs, toMs, count);
  const tallest = Math.max(LEAST_TALLEST, ...bars);
  return bars.map((bar) => bar / tallest);
};
