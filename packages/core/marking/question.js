import {
  beatsBetween,
  countOfBeat,
  isStrongCount,
  nearestBeat,
  timeOfBeat,
} from '../beats/index.js';
import { addRepair } from './draft.js';
import { offGridMs } from './grid.js';

/*
 * Check asks one question about the 1, which the dancer settles by hearing two
 * counts at the same place. It is `{ kind, atMs, repair }`, where the repair
 * turns the draft's count into the other one.
 */

const SAME_BEAT_WITHIN_MS = 70;
// Two counts of a song may part in a loose intro or a fade, and still agree.
const MOST_APART = 0.1;

// 0 where the map has no beat.
const countAt = (map, ms) =>
  Math.abs(offGridMs(map, ms)) <= SAME_BEAT_WITHIN_MS
    ? countOfBeat(map, nearestBeat(map, ms))
    : 0;

// The heard 1s to which the map gives an unfit count, or none if they are few.
const missedOnes = ({ beatMap: heard }, map, endMs, fits) => {
  const ones = beatsBetween(heard, timeOfBeat(heard, 0), endMs)
    .filter(({ count }) => count === 1)
    .map(({ ms }) => ms);
  const missed = ones.filter((ms) => !fits(countAt(map, ms)));
  return missed.length > ones.length * MOST_APART ? missed : [];
};

const isOne = (count) => count === 1;

/** Whether a beat map says 1 where the sound does, nearly throughout. */
export const agreesWith = (hearing, map, endMs) =>
  !missedOnes(hearing, map, endMs, isOne).length;

/**
 * 'differs' where the map's 1 is not one that the sound is sure of, 'oneOrFive'
 * where the sound cannot tell those two apart, or else null.
 */
export const questionAbout = (hearing, map, endMs) => {
  const { sureOf, tellingMs } = hearing;
  const fits = sureOf.one ? isOne : isStrongCount;
  const missed = sureOf.bar ? missedOnes(hearing, map, endMs, fits) : [];
  if (missed.length) {
    const isTelling = !fits(countAt(map, tellingMs));
    const atMs = isTelling ? tellingMs : missed[missed.length >> 1];
    return { kind: 'differs', atMs, repair: { kind: 'heard', hearing } };
  }
  return sureOf.one
    ? null
    : { kind: 'oneOrFive', atMs: tellingMs, repair: { kind: 'swap' } };
};

/** Whether the last thing the dancer did was to choose a question's other count. */
export const hasChosenOther = ({ repairs }) =>
  Boolean(repairs.at(-1)?.isAnswer);

/** The draft with the count that it had before the question. */
export const chooseOwn = (draft) =>
  hasChosenOther(draft)
    ? { ...draft, repairs: draft.repairs.slice(0, -1), isConfirmed: false }
    : draft;

export const chooseOther = (draft, { repair }) =>
  hasChosenOther(draft)
    ? draft
    : addRepair(draft, { ...repair, isAnswer: true });
