import { range } from '../numbers/index.js';

/** 5.6 s: long enough to be told from other music, short enough to place a cut. */
export const PASSAGE_STEPS = 60;

/** How many bits are set in each number of up to 15 bits. */
export const BITS_SET = new Uint8Array(1 << 15);
for (let bits = 1; bits < BITS_SET.length; bits++) {
  BITS_SET[bits] = BITS_SET[bits >> 1] + (bits & 1);
}

/** Rises cut into passages. What is left over at the end is dropped. */
export const passagesOf = (rises) =>
  range(Math.floor(rises.length / PASSAGE_STEPS)).map((index) =>
    rises.subarray(index * PASSAGE_STEPS, (index + 1) * PASSAGE_STEPS),
  );

// Nothing rises in silence.
export const isAudible = (passage) =>
  passage.filter(Boolean).length >= PASSAGE_STEPS / 2;

/**
 * The wrong bits in a step of two passages, on average: 0 if they are the same
 * and 3 by chance. Null if there is too little that both can be heard in.
 */
export const differenceOf = (passage, other) => {
  let wrong = 0;
  let steps = 0;
  for (let step = 0; step < PASSAGE_STEPS; step++) {
    if (!passage[step] || !other[step]) continue;
    wrong += BITS_SET[passage[step] ^ other[step]];
    steps++;
  }
  return steps >= PASSAGE_STEPS / 2 ? wrong / steps : null;
};
