import { percentile, range } from '../numbers/index.js';
import { changeOver } from './change.js';
import { addTo, distance, dot, meanVector } from './vectors.js';

// Enough likenesses to find a percentile from.
const SAMPLED = 1000;
// A prime, so that the sample visits every lag.
const SAMPLE_STRIDE = 7919;

/**
 * How alike each vector is to those a whole number of strides from it, from -1
 * to 1. `rows[index][reach + strides]`, up to `reach` strides each way.
 */
export function* likenessByLag(vectors, stride, reach) {
  const usual = meanVector(vectors);
  const rows = [];
  const centred = [];
  const squares = [];
  for (const [index, vector] of vectors.entries()) {
    const own = addTo(vector.slice(), usual, -1);
    const row = new Float32Array(2 * reach + 1);
    rows.push(row);
    centred.push(own);
    squares.push(dot(own, own));
    for (let lag = 1; lag <= reach && lag * stride <= index; lag++) {
      const other = index - lag * stride;
      row[reach - lag] = rows[other][reach + lag] =
        (2 * dot(own, centred[other])) / (squares[index] + squares[other]) || 0;
    }
    yield;
  }
  return rows;
}

/** By how much each likeness passes all but the best `share` of them. */
export function* onlyRepeats(rows, share) {
  const sample = range(SAMPLED)
    .map(
      (at) =>
        rows[Math.floor((at * rows.length) / SAMPLED)][
          (at * SAMPLE_STRIDE) % rows[0].length
        ],
    )
    .filter(Boolean);
  const least = Math.max(0, percentile(sample, 1 - share));
  const repeats = [];
  for (const row of rows) {
    const kept = new Float32Array(row.length);
    for (let lag = 0; lag < row.length; lag++) {
      if (row[lag] > least) kept[lag] = row[lag] - least;
    }
    repeats.push(kept);
    yield;
  }
  return repeats;
}

/**
 * Through a phrase, the music goes on repeating the same other places. This is
 * how much that set of places changes at each row.
 */
export const changeOfRepeats = (repeats, reach) =>
  changeOver(repeats, reach, (before, after) => distance(before, after) ** 2);
