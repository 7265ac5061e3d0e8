import { mean, median } from '../numbers/index.js';

const TIMES_KEPT = 32;
const FEW_TIMES = 4;
// A start falls anywhere in an audio buffer. Further out than that is a stall.
const SPREAD_MS = 40;

/**
 * How long a device takes over something, by the latest times that it took. The
 * guess steadies the first few of them, unless they show it to be far out.
 */
export const createDelay = (guessMs) => {
  let timesMs = [];
  return {
    note: (ms) => {
      timesMs = [...timesMs.slice(1 - TIMES_KEPT), ms];
    },
    usualMs: () => {
      const middleMs = median(timesMs) ?? guessMs;
      const guesses = timesMs.length < FEW_TIMES ? [guessMs, guessMs] : [];
      const likely = [...timesMs, ...guesses].filter(
        (ms) => Math.abs(ms - middleMs) <= SPREAD_MS,
      );
      return mean(likely) ?? middleMs;
    },
  };
};
