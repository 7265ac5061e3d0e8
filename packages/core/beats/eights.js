import { range, wrap } from '../numbers/index.js';
import { beatAtTime, timeOfBeat } from './beatMap.js';

/*
 * An eight runs from one 1 to the next. A restart cuts the eight before it
 * short. Eights are numbered from 0, and a pickup before beat 0 is eight -1.
 */

export const COUNTS = 8;
export const BAR_BEATS = 4;

/** 1 and 5, which each open a bar. */
export const isStrongCount = (count) => count % BAR_BEATS === 1;

// A run is the stretch from one restart to the next.
const lastRunWhere = ({ restarts }, hasBegun) => {
  let run = { beat: 0, eight: 0 };
  for (const beat of restarts) {
    const eight = run.eight + Math.ceil((beat - run.beat) / COUNTS);
    if (!hasBegun({ beat, eight })) break;
    run = { beat, eight };
  }
  return run;
};

const runOfBeat = (map, beat) => lastRunWhere(map, (run) => run.beat <= beat);

export const countOfBeat = (map, beat) =>
  wrap(beat - runOfBeat(map, beat).beat, COUNTS) + 1;

export const eightOfBeat = (map, beat) => {
  const run = runOfBeat(map, beat);
  return run.eight + Math.floor((beat - run.beat) / COUNTS);
};

/** The beat that is an eight's 1. */
export const beatOfEight = (map, eight) => {
  const run = lastRunWhere(map, (each) => each.eight <= eight);
  return run.beat + (eight - run.eight) * COUNTS;
};

export const countsInEight = (map, eight) =>
  beatOfEight(map, eight + 1) - beatOfEight(map, eight);

export const timeOfEight = (map, eight) =>
  timeOfBeat(map, beatOfEight(map, eight));

export const eightAtTime = (map, ms) =>
  eightOfBeat(map, Math.floor(beatAtTime(map, ms)));

/** The eight whose 1 is closest to a time. A tie goes forward. */
export const nearestEight = (map, ms) => {
  const eight = eightAtTime(map, ms);
  const middleMs = (timeOfEight(map, eight) + timeOfEight(map, eight + 1)) / 2;
  return ms < middleMs ? eight : eight + 1;
};

/** Every beat from one time up to, but not at, another. */
export const beatsBetween = (map, fromMs, toMs) => {
  const first = Math.ceil(beatAtTime(map, fromMs));
  return range(Math.ceil(beatAtTime(map, toMs)) - first).map((index) => {
    const beat = first + index;
    return { beat, ms: timeOfBeat(map, beat), count: countOfBeat(map, beat) };
  });
};
