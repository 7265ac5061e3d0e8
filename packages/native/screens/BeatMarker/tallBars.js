import { barsBetween } from '@unocho/core/waveform';

// Silence is not blown up into noise.
const LEAST_TALLEST = 0.15;

/** A stretch's bars, scaled so that a quiet intro shows its beats too. */
export const tallBars = (peaks, fromMs, toMs, count) => {
  if (!peaks) return new Array(count).fill(0);
  const bars = barsBetween(peaks, fromMs, toMs, count);
  const tallest = Math.max(LEAST_TALLEST, ...bars);
  return bars.map((bar) => bar / tallest);
};
