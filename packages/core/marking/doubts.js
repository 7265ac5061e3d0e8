import {
  BAR_BEATS,
  beatOfEight,
  eightAtTime,
  timeOfBeat,
  timeOfEight,
} from '../beats/index.js';
import { shortPhrases, withOneFrom, withoutRestart } from './ones.js';

// A doubt is `{ kind, startMs, endMs }`: a stretch where the count may go wrong.

/** Where to play from, so that the ear has the count before a time comes. */
export const runUpTo = (map, ms) =>
  // A 1 that was rounded to the millisecond must not read as the 8 before it.
  Math.max(0, timeOfEight(map, eightAtTime(map, ms + 1) - 1));

// The 1 that settles a doubt comes in it, or in the eight after it.
const isNear = (map, { startMs, endMs }, ms) =>
  ms >= startMs && runUpTo(map, ms) <= endMs;

/**
 * The other way to count on from a doubt: with a four-beat phrase there if the
 * map has none, and without it if it has.
 */
export const withOneAndFiveSwappedAt = (map, { kind, startMs, endMs }) => {
  // A band comes back in as a doubt ends, unless the whole stretch is in question.
  const ms = kind === 'oneOrFive' ? startMs : endMs;
  const around = { startMs: runUpTo(map, ms), endMs: ms };
  const phrase = shortPhrases(map).find(({ restartMs }) =>
    isNear(map, around, restartMs),
  );
  const one = beatOfEight(map, eightAtTime(map, phrase?.restartMs ?? ms));
  const through = phrase ? withoutRestart(map, phrase.restartMs) : map;
  return withOneFrom(through, timeOfBeat(map, one + BAR_BEATS));
};

/** The dancer listened to a doubt, and the count was right. */
export const clearDoubt = (draft, { startMs }) => ({
  ...draft,
  clearedMs: [...draft.clearedMs, startMs],
});

const placesMended = ({ repairs }) =>
  repairs.flatMap(({ kind, ms, ones, restartMs }) =>
    kind === 'oneFrom' || kind === 'pin' ? ms : (ones ?? restartMs ?? []),
  );

/** The doubts that the dancer has neither heard through nor mended by hand. */
export const openDoubts = (doubts, draft, map) => {
  const mended = placesMended(draft);
  return doubts.filter(
    (doubt) =>
      !draft.clearedMs.includes(doubt.startMs) &&
      !mended.some((ms) => isNear(map, doubt, ms)),
  );
};
