import { mean, standardDeviation, sum } from '../numbers/index.js';

export const indexOfMax = (values) => {
  let best = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index] > values[best]) best = index;
  }
  return best;
};

export const dot = (one, other) => {
  let total = 0;
  for (let at = 0, { length } = one; at < length; at++)
    total += one[at] * other[at];
  return total;
};

export const distance = (one, other) => {
  let squares = 0;
  for (let at = 0, { length } = one; at < length; at++) {
    const gap = one[at] - other[at];
    squares += gap * gap;
  }
  return Math.sqrt(squares);
};

/** From -1 to 1: the cosine of the angle between two vectors. */
export const similarity = (one, other) =>
  dot(one, other) / Math.sqrt(dot(one, one) * dot(other, other)) || 0;

/** Adds a multiple of a vector to `total`, in place. */
export const addTo = (total, vector, times = 1) => {
  for (let at = 0, { length } = total; at < length; at++)
    total[at] += times * vector[at];
  return total;
};

export const meanVector = (vectors) =>
  vectors.reduce(
    (total, vector) => addTo(total, vector, 1 / vectors.length),
    new Float32Array(vectors[0].length),
  );

/** In standard deviations from the mean. A null is taken to be usual. */
export const standardised = (values) => {
  const known = values.filter((value) => value !== null);
  const centre = mean(known);
  const spread = standardDeviation(known);
  return values.map((value) =>
    value === null || !spread ? 0 : (value - centre) / spread,
  );
};

export const concatenated = (vectors) => {
  const whole = new Float32Array(sum(vectors.map(({ length }) => length)));
  let at = 0;
  for (const vector of vectors) {
    whole.set(vector, at);
    at += vector.length;
  }
  return whole;
};
