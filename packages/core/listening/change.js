import { addTo, distance, similarity, standardised } from './vectors.js';

// Curves of how much the music changes at each half beat. Each takes a vector
// for every half beat, and gives standard deviations.

const HALVES_PER_STEP = 64;

/** How far the directions of two vectors differ, whatever their lengths. */
export const angleBetween = (one, other) =>
  Math.sqrt(Math.max(0, 1 - similarity(one, other)));

/** How far the `reach` half beats after each differ from those before it. */
export function* changeOver(vectors, reach, differenceOf = distance) {
  const before = new Float64Array(vectors[0].length);
  const after = new Float64Array(vectors[0].length);
  const changes = vectors.map(() => null);
  for (let last = 0; last < vectors.length; last++) {
    const middle = last + 1 - reach;
    addTo(after, vectors[last]);
    if (middle > 0) {
      addTo(after, vectors[middle - 1], -1);
      addTo(before, vectors[middle - 1]);
    }
    if (middle > reach) addTo(before, vectors[middle - reach - 1], -1);
    if (middle >= reach) changes[middle] = differenceOf(before, after);
    if (last % HALVES_PER_STEP === 0) yield;
  }
  return standardised(changes);
}

/** Only the values that are above the mean and the highest within `reach`. */
export const peaksOf = (curve, reach) =>
  standardised(
    curve.map((value, at) => {
      if (value <= 0) return 0;
      const around = curve.slice(Math.max(0, at - reach), at + reach + 1);
      return value === Math.max(...around) ? value : 0;
    }),
  );
