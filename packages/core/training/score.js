import { timeOfBeat } from '../beats/index.js';
import { clamp, gapsOf, mean, standardDeviation } from '../numbers/index.js';
import { markTaps, tallyOf } from './marks.js';
import { suspectsLatency, verdictOf } from './verdict.js';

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

// A dancer who is a beat ahead all the way taps once before scoring opens. That
// tap counts towards the eight, so that they hear what went wrong.
const hasJumpedTheStart = ({ beatMap, startBeat, opensMs }, tapsMs) =>
  tapsMs.some(
    (ms) => timeOfBeat(beatMap, startBeat - 0.5) <= ms && ms < opensMs,
  );

/** The result of a round that was played to its end. */
export const scoreRound = (plan, tapsMs) => {
  const marks = markTaps(plan, tapsMs);
  const taps = marks.length + (hasJumpedTheStart(plan, tapsMs) ? 1 : 0);
  if (taps < LEAST_TAPS) return { status: 'incomplete', taps };

  const offsetsMs = marks.map(({ offsetMs }) => offsetMs);
  const { right, total } = tallyOf(plan, marks);
  const accuracy = right / total;
  const meanOffsetMs = mean(offsetsMs);
  // A gap played, less the gap between its targets, is a change of offset.
  const steadinessMs = standardDeviation(gapsOf(offsetsMs));
  const timing = 100 - Math.abs(meanOffsetMs) / 2 - steadinessMs / 2;
  const figures = { marks, meanOffsetMs, steadinessMs };
  return {
    ...figures,
    status: 'complete',
    taps,
    score: Math.round(clamp(timing, 0, 100) * accuracy),
    beatAccuracyPct: accuracy * 100,
    verdict: verdictOf(plan, { ...figures, accuracy }),
    suspectsLatency: suspectsLatency(plan, marks),
    tallies: talliesOf(plan, marks),
    targets: plan.targets,
    bpm: plan.bpm,
    durationMs: Math.round(plan.durationMs),
  };
};
