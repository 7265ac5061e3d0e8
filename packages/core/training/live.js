import { COUNTS, positionAt } from '../beats/index.js';
import { markTaps } from './marks.js';
import { stageAt } from './plan.js';

// What a round may show while it plays. Nothing may give the count away in silence.

const TAPS_SHOWN = 3;

const isHelped = (stage) => stage !== 'muted' && stage !== 'over';

export const shownCountAt = (plan, ms) => {
  const { beat, count } = positionAt(plan, ms);
  return beat >= plan.firstBeat && isHelped(stageAt(plan, ms)) ? count : null;
};

/** The marks of the latest taps. */
export const shownMarks = (plan, tapsMs, stage) =>
  markTaps(plan, plan.helps.dot && isHelped(stage) ? tapsMs : [])
    .slice(-TAPS_SHOWN)
    .filter(({ target }) => !target.isMuted);

/** A bar that is cut into eights, or sets off on a 1, shows the count too. */
export const progressBarOf = ({ helps, mode, startMs, startBeat, endBeat }) =>
  helps.numbers && mode !== 'silent'
    ? { fromMs: startMs, parts: Math.round((endBeat - startBeat) / COUNTS) }
    : { fromMs: 0, parts: 1 };
