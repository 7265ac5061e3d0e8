import { eightAtTime, timeOfEight } from '../beats/index.js';
import { shortPhrases } from './ones.js';

/** Where to play from, so that the ear has the count before a time comes. */
export const runUpTo = (map, ms) =>
  // A 1 that was rounded to the millisecond must not read as the 8 before it.
  Math.max(0, timeOfEight(map, eightAtTime(map, ms + 1) - 1));

/** The map's short phrase that a doubt is about, if it has one there. */
export const shortPhraseIn = (map, { startMs, endMs }) =>
  shortPhrases(map).find(
    ({ fromMs, restartMs }) =>
      runUpTo(map, fromMs) <= endMs && runUpTo(map, startMs) <= restartMs,
  );

/** The dancer listened to a doubt, and the count was right. */
export const clearDoubt = (draft, { startMs }) => ({
  ...draft,
  clearedMs: [...draft.clearedMs, startMs],
});

const onesPointedOut = ({ repairs }) =>
  repairs.flatMap(({ kind, ms, ones = [] }) =>
    kind === 'oneFrom' || kind === 'pin' ? ms : ones,
  );

/** The doubts that the dancer has neither heard through nor mended. */
export const openDoubts = (doubts, draft, map) => {
  const ones = onesPointedOut(draft);
  return doubts.filter((doubt) => {
    const { kind, startMs, endMs } = doubt;
    const isMended =
      ones.some((ms) => ms >= startMs && runUpTo(map, ms) <= endMs) ||
      (kind === 'shortPhrase' && !shortPhraseIn(map, doubt));
    return !isMended && !draft.clearedMs.includes(startMs);
  });
};
