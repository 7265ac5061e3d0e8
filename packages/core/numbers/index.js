export const clamp = (value, least, most) =>
  Math.min(most, Math.max(least, value));

/** The remainder that is never negative: `wrap(-1, 8)` is 7. */
export const wrap = (value, length) => ((value % length) + length) % length;

export const roundToTenth = (value) => Math.round(value * 10) / 10;

export const range = (length) => Array.from({ length }, (_, index) => index);

/** The steps between neighbours: one fewer than there are values. */
export const gapsOf = (values) =>
  values.slice(1).map((value, index) => value - values[index]);

export const sum = (values) =>
  values.reduce((total, value) => total + value, 0);

// Statistics of no data are null, so that nobody mistakes them for a score.

export const mean = (values) =>
  values.length ? sum(values) / values.length : null;

export const percentile = (values, share) => {
  if (!values.length) return null;
  const sorted = [...values].sort((a, b) => a - b);
  const place = (sorted.length - 1) * share;
  const below = sorted[Math.floor(place)];
  return below + (sorted[Math.ceil(place)] - below) * (place % 1);
};

export const median = (values) => percentile(values, 0.5);

export const standardDeviation = (values) => {
  if (!values.length) return null;
  const centre = mean(values);
  return Math.sqrt(mean(values.map((value) => (value - centre) ** 2)));
};

/** Like `Math.random`, but the same seed gives the same run (Lehmer). */
export const seededRandom = (seed) => {
  const MODULUS = 2 ** 31 - 1;
  // Spread the seed, or neighbouring seeds would open with the same draws.
  let state = 1 + wrap(Math.imul(seed + 1, 0x9e3779b1), MODULUS - 1);
  return () => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
};

/** One draw from the standard normal distribution. */
export const drawNormal = (random) =>
  Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
