import { beatAtTime } from './beatMap.js';
import {
  beatOfEight,
  countOfBeat,
  COUNTS,
  countsInEight,
  eightOfBeat,
} from './eights.js';

const shortPhraseNear = (map, beat, eight) => {
  const short = [eight, eight + 1].find(
    (each) => countsInEight(map, each) < COUNTS,
  );
  if (short === undefined) return null;
  return {
    counts: countsInEight(map, short),
    inCounts: Math.max(0, beatOfEight(map, short) - beat),
  };
};

/**
 * Where a time falls in a song whose sections are in order: the one answer
 * that the screens, the voice, the trainer and the watch all share.
 */
export const positionAt = ({ beatMap, sections = [] }, ms) => {
  const exactBeat = beatAtTime(beatMap, ms);
  const beat = Math.floor(exactBeat);
  const eight = eightOfBeat(beatMap, beat);
  const current = sections.find(
    ({ startCount, endCount }) => startCount <= eight && eight < endCount,
  );
  const coming = sections.find(({ startCount }) => startCount > eight);
  return {
    beat,
    phase: exactBeat - beat,
    count: countOfBeat(beatMap, beat),
    eight,
    section: current ?? null,
    next: coming
      ? {
          section: coming,
          inCounts: beatOfEight(beatMap, coming.startCount) - beat,
        }
      : null,
    shortPhrase: shortPhraseNear(beatMap, beat, eight),
  };
};
