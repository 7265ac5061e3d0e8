import { BANDS } from './onsets.js';

/*
 * The sound of a beat is its onset strength in each band at each of these
 * places in it. A pattern is what one count of the eight has sounded like.
 */
const PLACES = [0, 1 / 4, 1 / 2, 3 / 4];
const SIZE = PLACES.length * BANDS;

// What any dance music does, whatever this song has done so far.
const USUAL = [0.4, 0, 0.4, 0];

// A pattern has two halves: lately, which follows the arrangement, and in the
// long run, which outlasts a solo.
const LATELY_RATE = 0.35;
const LONG_RUN_RATE = 0.06;

/** How much the beat this many before says about the coming one. */
const ECHOES = [
  [2, 0.15],
  [4, 0.25],
  [8, 0.6],
];

/** Where a beat's places lie in the onset strengths, from its own frame. */
export const placesOf = ({ frameMs }, beatMs) =>
  PLACES.map((place) => Math.round((place * beatMs) / frameMs) * BANDS);

const stepBefore = (step, beats) => {
  let found = step;
  for (let back = 1; back < beats && found; back++) found = found.before;
  return found;
};

/** The pattern of a step's count, now that the step has been heard too. */
export const learnPattern = (onsets, step) => {
  const { strengths, frameMs } = onsets;
  const pattern =
    stepBefore(step.before, 8)?.pattern?.slice() ??
    new Array(2 * SIZE).fill(0.0);
  const evenRate = 1 / (1 + Math.floor(step.index / 8));
  const latelyRate = Math.max(LATELY_RATE, Math.min(0.5, evenRate));
  const longRunRate = Math.max(LONG_RUN_RATE, Math.min(0.5, evenRate));
  const start = Math.round(step.ms / frameMs) * BANDS;
  let slot = 0;
  for (const place of placesOf(onsets, step.pulse.beatMs)) {
    const at = start + place;
    const isInSong = at >= 0 && at < strengths.length;
    for (let band = 0; band < BANDS; band++, slot++) {
      const strength = isInSong ? strengths[at + band] : 0;
      pattern[slot] += latelyRate * (strength - pattern[slot]);
      pattern[SIZE + slot] += longRunRate * (strength - pattern[SIZE + slot]);
    }
  }
  return pattern;
};

/** How the beat after a step should sound, as a vector of length 1. */
export const expectedAfter = (step) => {
  const expected = [];
  for (let slot = 0; slot < SIZE; slot++)
    expected.push(USUAL[Math.floor(slot / BANDS)]);
  for (const [beats, weight] of ECHOES) {
    const pattern = stepBefore(step, beats)?.pattern;
    if (!pattern) break;
    for (let slot = 0; slot < SIZE; slot++) {
      expected[slot] += (weight / 2) * (pattern[slot] + pattern[SIZE + slot]);
    }
  }
  let squares = 0;
  for (let slot = 0; slot < SIZE; slot++)
    squares += expected[slot] * expected[slot];
  const length = Math.sqrt(squares);
  for (let slot = 0; slot < SIZE; slot++) expected[slot] /= length;
  return expected;
};

/** How well a beat that starts at a frame matches the expected sound. */
export const matchAt = ({ strengths }, expected, places, frame) => {
  let match = 0;
  for (let place = 0, slot = 0; slot < SIZE; place++, slot += BANDS) {
    const at = frame * BANDS + places[place];
    if (at < 0 || at >= strengths.length) continue;
    for (let band = 0; band < BANDS; band++) {
      match += expected[slot + band] * strengths[at + band];
    }
  }
  return match;
};
