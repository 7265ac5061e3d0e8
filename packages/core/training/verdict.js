import { beatAtTime, COUNTS } from '../beats/index.js';
import { gapsOf, median, sum, wrap } from '../numbers/index.js';
import { isHit, tallyOf, timingFiguresOf } from './marks.js';
import { countOfPlace } from './plan.js';

// "Most" taps, with room for a slip or two.
const MOST = 0.75;
const STEADY_MS = 35;
const CENTRED_MS = 15;
const SLIGHT_MS = 45;
// In beats, nearest first. Negative is ahead of the targets.
const SHIFTS = [0, -0.5, 0.5, -1, 1, -1.5, 1.5, 2, -2, -3, 3, 4];
// In beats. Taps that are any further from halfway are just early or late.
const HALFWAY_WITHIN = 0.125;

const shareOf = (items, isOne) => items.filter(isOne).length / items.length;

export const areMost = (items, isOne) => shareOf(items, isOne) >= MOST;

export const hasTooManyTaps = ({ targets }, marks) =>
  marks.length * MOST >= targets.length;

const shifted = (counts, beats) =>
  counts
    .map((count) => wrap(count - 1 + beats, COUNTS) + 1)
    .sort((a, b) => a - b);

// How far places lie after the half beats, as a circular mean in beats.
const leanOf = (places) => {
  const angles = places.map((place) => 4 * Math.PI * place);
  const [y, x] = [Math.sin, Math.cos].map((part) => sum(angles.map(part)));
  return Math.atan2(y, x) / (4 * Math.PI);
};

// By how many beats the right pattern was tapped in the wrong place, or 0.
const shiftOf = ({ counts, beatMap }, marks) => {
  const places = marks.map(({ ms }) => beatAtTime(beatMap, ms));
  const lean = leanOf(places);
  const played = places.map((place) =>
    countOfPlace(beatMap, Math.round((place - lean) * 2) / 2),
  );
  const fitOf = (beats) =>
    shareOf(played, (count) => shifted(counts, beats).includes(count));
  const shift = SHIFTS.reduce((best, each) =>
    fitOf(each) > fitOf(best) ? each : best,
  );
  if (fitOf(shift) < MOST) return 0;
  return Math.abs(lean) > HALFWAY_WITHIN ? Math.round(shift + lean) : shift;
};

const misplacement = (plan, marks) => {
  const { mode, counts } = plan;
  const shift = shiftOf(plan, marks);
  const played = shifted(counts, shift);
  if (played.every((count) => counts.includes(count))) return null;
  if (mode === 'claveHits') {
    return { code: shift === COUNTS / 2 ? 'claveTurned' : 'claveMoved' };
  }
  if (!Number.isInteger(shift)) {
    return { code: mode === 'contratiempo' ? 'onTheBeats' : 'onTheAnds' };
  }
  return {
    code: shift < 0 ? 'beatsAhead' : 'beatsBehind',
    mode,
    played,
    count: Math.abs(shift),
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

// A tap or two on another count would pass for a habit of all the rest.
const wrongCounts = (marks) => {
  const timed = marks.filter(({ isStray }) => !isStray);
  const usualMs = median(timed.map(({ offsetMs }) => offsetMs));
  const { length } = timed.filter(
    ({ offsetMs, target }) =>
      Math.abs(offsetMs - usualMs) / target.beatMs > 0.5 - HALFWAY_WITHIN,
  );
  return length && areMost(timed, isHit)
    ? { code: 'wrongCounts', count: length }
    : null;
};

const feelOf = (plan, marks) => {
  const { meanOffsetMs, steadinessMs } = timingFiguresOf(plan, marks);
  const { right, total } = tallyOf(plan, marks);
  const isSteady = steadinessMs <= STEADY_MS;
  const side = meanOffsetMs < 0 ? 'Early' : 'Late';
  const distanceMs = Math.abs(meanOffsetMs);
  const keepsToOneSide = areMost(
    marks,
    ({ offsetMs }) => offsetMs * Math.sign(meanOffsetMs) > SLIGHT_MS,
  );
  if (right < total * MOST && !isSteady && !keepsToOneSide) return 'lost';
  if (distanceMs > SLIGHT_MS) return `${isSteady ? 'steady' : 'uneven'}${side}`;
  if (!isSteady) return 'uneven';
  if (marks.some(({ isStray }) => isStray)) return 'strays';
  if (distanceMs > CENTRED_MS) return `slightly${side}`;
  return right < total ? 'slips' : 'spotOn';
};

/** What a teacher would say first: a `code`, and the details of its sentence. */
export const verdictOf = (plan, marks) => {
  if (hasTooManyTaps(plan, marks)) return { code: 'tooMany' };
  if (marks.length < plan.targets.length * MOST) return { code: 'tooFew' };
  return (
    misplacement(plan, marks) ??
    driftInSilence(plan, marks) ??
    wrongCounts(marks) ?? {
      code: feelOf(plan, marks),
      count: marks.filter(({ isStray }) => isStray).length,
    }
  );
};
