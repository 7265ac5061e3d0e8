import { percentile } from '../numbers/index.js';

const TIMES_KEPT = 32;

/**
 * How long a device takes over something, by the latest times that it took. A
 * start falls anywhere in an audio buffer, so the middle of the spread misses
 * by least. The rare stall is left out of it.
 */
export const createDelay = (guessMs) => {
  let timesMs = [];
  const at = (share) => percentile(timesMs, share) ?? guessMs;
  return {
    note: (ms) => {
      timesMs = [...timesMs.slice(1 - TIMES_KEPT), ms];
    },
    usualMs: () => (at(0.2) + at(0.8)) / 2,
    longMs: () => at(0.8),
  };
};
