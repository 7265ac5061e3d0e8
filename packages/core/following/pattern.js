import { COUNTS } from '../beats/index.js';
import { range } from '../numbers/index.js';
import { BANDS } from './octaves.js';
import { placesOf, QUARTERS, SIZE } from './strokes.js';

/*
 * A pattern is the sound that one count of the eight has had, in two halves:
 * lately, which follows the arrangement, and in the long run, which outlasts a
 * solo. The rates are how far each moves in one eight.
 */
const LATELY_RATE = 0.4;
const LONG_RUN_RATE = 0.04;
const LATELY_SHARE = 0.35;

// Whatever this song has done so far, dance music strikes its beats and, just
// as hard, their "ands".
const USUAL_STRENGTH = 0.35;
const usualWith = (betweenShare) =>
  range(SIZE).map(
    (slot) =>
      USUAL_STRENGTH * (Math.floor(slot / BANDS) % 2 ? betweenShare : 1),
  );
const USUAL = usualWith(0);
// A slow beat leaves time to strike between those too.
const SLOW_BEAT_MS = 430;
const USUAL_WHEN_SLOW = usualWith(0.7);

// Any stroke lifts all the bands together, so what they share says less about
// the count than how they differ.
const SHARED_DISCOUNT = 0.4;

// How much the beat this many before says about the coming one.
const ECHOES = [
  { beats: 2, weight: 0.12 },
  { beats: 4, weight: 0.2 },
  { beats: COUNTS, weight: 0.5 },
];

const patternBefore = (latest, beats) => {
  let step = latest;
  for (let back = 1; back < beats && step; back++) step = step.before;
  return step?.pattern;
};

// Not quite zero, so that engines store patterns as fractions from the start.
const BLANK = range(2 * SIZE).map(() => Number.EPSILON);

/** The pattern of a step's count, now that the step has been heard too. */
export const learnPattern = (onsets, { before, index, ms, pulse }) => {
  const { strengths } = onsets;
  const pattern = (patternBefore(before, COUNTS) ?? BLANK).slice();
  // A plain mean, until there are more eights than the rates remember.
  const evenRate = 1 / (2 + Math.floor(index / COUNTS));
  const latelyRate = Math.max(LATELY_RATE, evenRate);
  const longRunRate = Math.max(LONG_RUN_RATE, evenRate);
  const places = placesOf(onsets, ms, pulse.beatMs);
  for (let quarter = 0; quarter < QUARTERS; quarter++) {
    let at = places[quarter];
    if (at < 0 || at >= strengths.length) continue;
    for (let slot = quarter * BANDS, end = slot + BANDS; slot < end; slot++) {
      const strength = strengths[at++];
      pattern[slot] += latelyRate * (strength - pattern[slot]);
      pattern[SIZE + slot] += longRunRate * (strength - pattern[SIZE + slot]);
    }
  }
  return pattern;
};

/** How the beat after a step should sound, as a vector of length 1. */
export const expectedAfter = (step, tappedBeatMs) => {
  const isSlow = Math.abs(tappedBeatMs) > SLOW_BEAT_MS;
  const expected = (isSlow ? USUAL_WHEN_SLOW : USUAL).slice();
  for (const { beats, weight } of ECHOES) {
    const pattern = patternBefore(step, beats) ?? BLANK;
    const lately = weight * LATELY_SHARE;
    const longRun = weight - lately;
    for (let slot = 0; slot < SIZE; slot++) {
      expected[slot] += lately * pattern[slot] + longRun * pattern[SIZE + slot];
    }
  }
  let squares = 0;
  for (let start = 0; start < SIZE; start += BANDS) {
    const end = start + BANDS;
    let total = 0;
    for (let slot = start; slot < end; slot++) total += expected[slot];
    const shared = (SHARED_DISCOUNT * total) / BANDS;
    for (let slot = start; slot < end; slot++) {
      expected[slot] -= shared;
      squares += expected[slot] * expected[slot];
    }
  }
  const shrink = 1 / Math.sqrt(squares);
  for (let slot = 0; slot < SIZE; slot++) expected[slot] *= shrink;
  return expected;
};

/** How well a beat matches the expected sound, if it comes some frames late. */
export const matchOf = ({ strengths }, expected, places, lateFrames) => {
  let match = 0;
  for (let quarter = 0; quarter < QUARTERS; quarter++) {
    let at = places[quarter] + lateFrames * BANDS;
    if (at < 0 || at >= strengths.length) continue;
    for (let slot = quarter * BANDS, end = slot + BANDS; slot < end; slot++) {
      match += expected[slot] * strengths[at++];
    }
  }
  return match;
};
