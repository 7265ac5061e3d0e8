import { BANDS } from '../following/index.js';
import { measureLoudness, risesBetween, STEP_MS } from './loudness.js';
import { BITS_SET, isAudible, PASSAGE_STEPS } from './passages.js';

// A copy's steps can start anywhere, so it is tried at every eighth of one.
const PHASES = 8;
const PHASE_MS = STEP_MS / PHASES;
// Five steps are compared at once, as the 30 bits of one integer.
const WORD_STEPS = 5;
// A place is given up as soon as it has more wrong bits than these allow.
const WRONG_BITS_A_WORD = 7;
const SPARE_WRONG_BITS = 5;
// What a place leaves of that allowance are its votes.
const MOST_VOTES =
  SPARE_WRONG_BITS + (WRONG_BITS_A_WORD * PASSAGE_STEPS) / WORD_STEPS;

// The word at each step holds that step and the four after it.
const wordsOf = (rises) => {
  const words = new Int32Array(rises.length);
  for (let step = rises.length - 1, word = 0; step >= 0; step--) {
    word = ((word << BANDS) | rises[step]) & 0x3fffffff;
    words[step] = word;
  }
  return words;
};

/**
 * Audio made ready to be searched, once for any number of signatures: its
 * `loudness`, its own `rises`, and those at each phase as `words`.
 */
export function* indexCopy(mono) {
  const loudness = yield* measureLoudness(mono);
  const { steps } = loudness;
  const phases = [];
  for (let startMs = 0; phases.length < PHASES; startMs += PHASE_MS) {
    const endMs = startMs + steps * STEP_MS;
    phases.push(risesBetween(loudness, { startMs, endMs }, steps));
    yield 1;
  }
  return { loudness, rises: phases[0], words: phases.map(wordsOf) };
}

const forEachLikePlace = (wanted, words, onPlace) => {
  const bitsSet = BITS_SET;
  const length = PASSAGE_STEPS;
  for (let step = 0, last = words.length - length; step <= last; step++) {
    let spare = SPARE_WRONG_BITS;
    for (let at = 0; at < length && spare > 0; at += WORD_STEPS) {
      const wrong = wanted[at] ^ words[step + at];
      spare +=
        WRONG_BITS_A_WORD - bitsSet[wrong & 0x7fff] - bitsSet[wrong >> 15];
    }
    if (spare > 0) onPlace(step, spare);
  }
};

/**
 * Looks for each passage all through a copy. Gives the `shifts` that passages
 * vote for, as `{ shiftMs, votes }` with the most votes first, and each found
 * passage's best place in `places`, as `{ index, atMs, shiftMs, difference }`.
 */
export function* searchCopy(copy, passages) {
  const votesByShift = new Map();
  const places = [];
  for (const [index, passage] of passages.entries()) {
    if (!isAudible(passage)) continue;
    const wanted = wordsOf(passage);
    const firstStep = index * PASSAGE_STEPS;
    let best = { votes: 0 };
    copy.words.forEach((words, phase) =>
      forEachLikePlace(wanted, words, (step, votes) => {
        const shift = (step - firstStep) * PHASES + phase;
        votesByShift.set(shift, (votesByShift.get(shift) ?? 0) + votes);
        if (votes > best.votes) best = { shift, votes };
      }),
    );
    if (best.votes) {
      places.push({
        index,
        atMs: (firstStep + PASSAGE_STEPS / 2) * STEP_MS,
        shiftMs: best.shift * PHASE_MS,
        difference: (MOST_VOTES - best.votes) / PASSAGE_STEPS,
      });
    }
    yield (index + 1) / passages.length;
  }
  const shifts = [...votesByShift]
    .map(([shift, votes]) => ({ shiftMs: shift * PHASE_MS, votes }))
    .sort((a, b) => b.votes - a.votes);
  return { shifts, places };
}
