import { withoutBounces } from '../beats/index.js';

const RIGHT_BEAT_SHARE = 0.25;

/** How near a tap has to be for the dancer to be told "on time". */
export const ON_TIME_MS = 25;

export const nearestTarget = ({ targets }, ms) =>
  targets.reduce((best, target) =>
    Math.abs(ms - target.ms) < Math.abs(ms - best.ms) ? target : best,
  );

const timingOf = (offsetMs, beatMs) => {
  if (Math.abs(offsetMs) >= beatMs * RIGHT_BEAT_SHARE) return 'off';
  if (Math.abs(offsetMs) <= ON_TIME_MS) return 'onTime';
  return offsetMs < 0 ? 'early' : 'late';
};

/**
 * The taps that are scored, each with its nearest target. `timing` is 'onTime',
 * 'early' or 'late' on the right beat, and 'off' elsewhere.
 */
export const markTaps = (plan, tapsMs) =>
  withoutBounces(tapsMs)
    .filter((ms) => plan.opensMs <= ms && ms < plan.closesMs)
    .map((ms) => {
      const target = nearestTarget(plan, ms);
      const offsetMs = ms - target.ms;
      const timing = timingOf(offsetMs, target.beatMs);
      return { ms, target, offsetMs, timing };
    });

/** Targets hit, each once, out of the larger of the taps and the targets. */
export const tallyOf = ({ targets }, marks, isCounted = () => true) => {
  const aimed = marks.filter(({ target }) => isCounted(target));
  const hits = aimed.filter(({ timing }) => timing !== 'off');
  return {
    right: new Set(hits.map(({ target }) => target)).size,
    total: Math.max(aimed.length, targets.filter(isCounted).length),
  };
};
