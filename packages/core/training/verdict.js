import { beatAtTime, COUNTS } from '../beats/index.js';
import { gapsOf, mean, median, range, wrap } from '../numbers/index.js';
import { nearestTarget, tallyOf } from './marks.js';
import { countOfPlace } from './plan.js';

// "Most" taps, with room for a slip or two.
const MOST = 0.75;
const STEADY_MS = 35;
const CENTRED_MS = 15;
const SLIGHT_MS = 45;
// In beats, nearest first. Negative is ahead of the targets.
const SHIFTS = [-0.5, 0.5, -1, 1, -1.5, 1.5, 2, -2, -3, 3, 4];

const LARGE_LAGS_MS = range(51).map((step) => 100 + step * 10);
const SAME_LAG_WITHIN_MS = 45;

const shareOf = (items, isOne) => items.filter(isOne).length / items.length;

const shifted = (counts, beats) =>
  counts
    .map((count) => wrap(count - 1 + beats, COUNTS) + 1)
    .sort((a, b) => a - b);

// The right pattern in the wrong place.
const misplacement = ({ mode, counts, beatMap }, marks) => {
  const played = marks.map(({ ms }) =>
    countOfPlace(beatMap, Math.round(beatAtTime(beatMap, ms) * 2) / 2),
  );
  const fitOf = (beats) =>
    shareOf(played, (count) => shifted(counts, beats).includes(count));
  const shift = SHIFTS.reduce((best, each) =>
    fitOf(each) > fitOf(best) ? each : best,
  );
  if (fitOf(shift) < MOST || fitOf(shift) <= fitOf(0)) return null;
  if (mode === 'claveHits') {
    return { code: shift === COUNTS / 2 ? 'claveTurned' : 'claveMoved' };
  }
  if (!Number.isInteger(shift)) {
    return { code: mode === 'contratiempo' ? 'onTheBeats' : 'onTheAnds' };
  }
  return {
    code: shift < 0 ? 'beatsAhead' : 'beatsBehind',
    mode,
    played: shifted(counts, shift),
    beats: Math.abs(shift),
  };
};

const driftInSilence = (plan, marks) => {
  const isHeld = (inSilence) => {
    const isCounted = ({ isMuted }) => isMuted === inSilence;
    const { right, total } = tallyOf(plan, marks, isCounted);
    return right >= total * MOST;
  };
  if (isHeld(true) || !isHeld(false)) return null;
  const muted = marks.filter(({ target }) => target.isMuted);
  const gap = median(
    gapsOf(muted.map(({ ms }) => beatAtTime(plan.beatMap, ms))),
  );
  return { code: gap < 1 ? 'rushedSilence' : 'draggedSilence' };
};

const feelOf = ({ meanOffsetMs, steadinessMs, accuracy }) => {
  const isSteady = steadinessMs <= STEADY_MS;
  const side = meanOffsetMs < 0 ? 'Early' : 'Late';
  const distanceMs = Math.abs(meanOffsetMs);
  if (accuracy < MOST && !isSteady) return 'lost';
  if (distanceMs > SLIGHT_MS) return `${isSteady ? 'steady' : 'uneven'}${side}`;
  if (!isSteady) return 'uneven';
  if (distanceMs > CENTRED_MS) return `slightly${side}`;
  return accuracy < 1 ? 'slips' : 'spotOn';
};

/** What a teacher would say first: a `code`, and the details of its sentence. */
export const verdictOf = (plan, figures) => {
  const { marks } = figures;
  const { length } = plan.targets;
  if (marks.length * MOST >= length) return { code: 'tooMany' };
  if (marks.length < length * MOST) return { code: 'tooFew' };
  return (
    misplacement(plan, marks) ??
    driftInSilence(plan, marks) ?? { code: feelOf(figures) }
  );
};

/** Whether the taps miss, but would land if one large delay were taken off. */
export const suspectsLatency = (plan, marks) => {
  const missesMs = (lagMs) =>
    marks.map(({ ms }) => ms - lagMs - nearestTarget(plan, ms - lagMs).ms);
  const isNear = (missMs) => Math.abs(missMs) <= SAME_LAG_WITHIN_MS;
  return (
    marks.length * MOST < plan.targets.length &&
    mean(missesMs(0).map(Math.abs)) > 1.5 * SAME_LAG_WITHIN_MS &&
    LARGE_LAGS_MS.some((lagMs) => shareOf(missesMs(lagMs), isNear) >= MOST)
  );
};
