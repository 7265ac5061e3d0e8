import { range } from '../numbers/index.js';
import { cheapest } from './cheapest.js';

// Each round frees the places where the tempo truly turned, and stiffens the
// rest: the tempo's changes are taken to follow Student's t.
const ROUNDS = 4;
const DEGREES_OF_FREEDOM = 4;

/*
 * Least squares over terms `{ at, factors, target, weight }`, each of which
 * ties up to three neighbouring unknowns, so elimination takes linear time.
 */
const solve = (size, terms) => {
  const bands = new Float64Array((size + 2) * 3);
  const values = new Float64Array(size + 2);
  for (const { at, factors, target, weight } of terms) {
    for (let row = 0; row < factors.length; row++) {
      values[at + row] += weight * factors[row] * target;
      for (let column = row; column < factors.length; column++) {
        bands[(at + row) * 3 + column - row] +=
          weight * factors[row] * factors[column];
      }
    }
  }
  let logDeterminant = 0;
  for (let row = 0, at = 0; row < size; row++, at += 3) {
    const next = bands[at + 1] / bands[at];
    const afterNext = bands[at + 2] / bands[at];
    bands[at + 3] -= next * bands[at + 1];
    bands[at + 4] -= next * bands[at + 2];
    bands[at + 6] -= afterNext * bands[at + 2];
    values[row + 1] -= next * values[row];
    values[row + 2] -= afterNext * values[row];
    logDeterminant += Math.log(bands[at]);
  }
  for (let row = size - 1, at = row * 3; row >= 0; row--, at -= 3) {
    values[row] -= bands[at + 1] * values[row + 1];
    values[row] -= bands[at + 2] * values[row + 2];
    values[row] /= bands[at];
  }
  return { values, logDeterminant };
};

const squaredMiss = ({ at, factors, target }, values) => {
  let miss = -target;
  for (let index = 0; index < factors.length; index++) {
    miss += factors[index] * values[at + index];
  }
  return miss * miss;
};

const closenessTerms = (points, variances, carry) =>
  points.map(([, ms], index) =>
    index === 0
      ? { at: 0, factors: [1], target: ms, weight: 1 / variances[0] }
      : {
          at: index - 1,
          factors: [-carry, 1],
          target: ms - carry * points[index - 1][1],
          weight: 1 / (variances[index] * (1 - carry ** 2)),
        },
  );

const bendTerms = (points, driftMs) =>
  range(Math.max(0, points.length - 2)).map((at) => {
    const before = points[at + 1][0] - points[at][0];
    const after = points[at + 2][0] - points[at + 1][0];
    return {
      at,
      factors: [1 / before, -1 / before - 1 / after, 1 / after],
      target: 0,
      weight: 2 / ((before + after) * driftMs ** 2),
    };
  });

// The lower the cost, the better this drift explains the points.
function* fitWith(driftMs, points, closeness) {
  const bends = bendTerms(points, driftMs);
  const stiffness = bends.map(({ weight }) => weight);
  const terms = [...closeness, ...bends];
  let fit;
  const strainOf = (bend) =>
    1 +
    (stiffness[bend.at] * squaredMiss(bend, fit.values)) / DEGREES_OF_FREEDOM;
  for (let round = 0; round < ROUNDS; round++) {
    yield;
    fit = solve(points.length, terms);
    for (const bend of bends) bend.weight = stiffness[bend.at] / strainOf(bend);
  }

  let cost = fit.logDeterminant;
  for (const term of closeness) {
    cost += term.weight * squaredMiss(term, fit.values);
  }
  for (const bend of bends) {
    cost += (DEGREES_OF_FREEDOM + 1) * Math.log(strainOf(bend));
    cost -= Math.log(stiffness[bend.at]);
  }
  return { timesMs: fit.values, cost };
}

/**
 * Takes the jitter out of `[beat, ms]` points, and keeps sudden tempo changes.
 * A beat's length wanders each beat by whichever of `driftsMs` suits the points
 * best. The share `carry` of each point's error lives on in the next.
 */
export function* smooth(points, { variances, driftsMs, carry = 0 }) {
  const closeness = closenessTerms(points, variances, carry);
  const fits = [];
  for (const driftMs of driftsMs) {
    fits.push(yield* fitWith(driftMs, points, closeness));
  }
  const { timesMs } = cheapest(fits);
  return points.map(([beat], index) => [beat, timesMs[index]]);
}
