import { beatAtTime, COUNTS } from '../beats/index.js';
import { clamp } from '../numbers/index.js';
import { isHit, markTaps, tallyOf, timingFiguresOf } from './marks.js';
import { suspicionsOf } from './suspicions.js';
import { verdictOf } from './verdict.js';

export const LEAST_TAPS = 8;

const talliesOf = (plan, marks) => {
  const tallies = {
    beatOne: tallyOf(plan, marks, ({ count }) => count === 1),
    silence: tallyOf(plan, marks, ({ isMuted }) => isMuted),
  };
  return Object.fromEntries(
    Object.entries(tallies).filter(([, { total }]) => total),
  );
};

// A dancer on the wrong counts may tap once before scoring opens, or after it
// closes. That tap counts towards the eight, so that they hear what went wrong.
const hasMissOutside = ({ beatMap, opensMs, closesMs }, tapsMs, marks) => {
  const isAnEightApart = (a, b) => {
    const beats = Math.abs(beatAtTime(beatMap, a) - beatAtTime(beatMap, b));
    return Math.round(beats) === COUNTS;
  };
  return tapsMs
    .filter((ms) => ms < opensMs || ms >= closesMs)
    .some((ms) =>
      marks.some((mark) => !isHit(mark) && isAnEightApart(mark.ms, ms)),
    );
};

/** The result of a round that was played to its end. */
export const scoreRound = (plan, tapsMs) => {
  const marks = markTaps(plan, tapsMs);
  const taps = marks.length + (hasMissOutside(plan, tapsMs, marks) ? 1 : 0);
  if (taps < LEAST_TAPS) return { status: 'incomplete', taps };

  const { right, total } = tallyOf(plan, marks);
  const accuracy = right / total;
  const { meanOffsetMs, steadinessMs } = timingFiguresOf(plan, marks);
  const timing = 100 - Math.abs(meanOffsetMs) / 2 - steadinessMs / 2;
  const verdict = verdictOf(plan, marks);
  return {
    status: 'complete',
    marks,
    taps,
    meanOffsetMs,
    steadinessMs,
    score: Math.round(clamp(timing, 0, 100) * accuracy),
    beatAccuracyPct: accuracy * 100,
    verdict,
    ...suspicionsOf(plan, marks, verdict),
    tallies: talliesOf(plan, marks),
    targets: plan.targets,
    bpm: plan.bpm,
    durationMs: Math.round(plan.durationMs),
  };
};

/**
 * The score, or else the `ending` that cut the round short. Once the last beat
 * is scored, nothing that ends the music loses the round.
 */
export const resultOfRound = (plan, tapsMs, ending) =>
  ending.status === 'ended' || ending.heardMs / plan.rate >= plan.closesMs
    ? scoreRound(plan, tapsMs)
    : ending;
