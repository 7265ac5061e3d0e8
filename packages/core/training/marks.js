import {
  beatAtTime,
  beatMsOf,
  timeOfBeat,
  withoutBounces,
} from '../beats/index.js';
import { gapsOf, mean, standardDeviation } from '../numbers/index.js';

const RIGHT_BEAT_SHARE = 0.25;
// In beats. A tap that follows sooner than this is no new count.
const SHORTEST_COUNT = 0.6;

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

// A dancer who drifts far enough in silence meets the beats again, but on the
// wrong count. So their own count is followed from each tap to the next.
const withDriftMissed = (beatMap, marks) => {
  let last;
  return marks.map((mark) => {
    const { beat, isMuted } = mark.target;
    const place = beatAtTime(beatMap, mark.ms);
    if (!isMuted || !last) last = { place, beat };
    else if (place - last.place >= SHORTEST_COUNT) {
      last = { place, beat: last.beat + Math.round(place - last.place) };
    }
    if (last.beat === beat) return mark;
    const driftMs = mark.ms - timeOfBeat(beatMap, last.beat);
    return { ...mark, timing: 'off', driftMs };
  });
};

const withStraysMissed = (marks) => {
  const farthestFirst = [...marks].sort(
    (a, b) => Math.abs(b.offsetMs) - Math.abs(a.offsetMs),
  );
  const nearest = new Map(farthestFirst.map((mark) => [mark.target, mark]));
  return marks.map((mark) =>
    nearest.get(mark.target) === mark
      ? mark
      : { ...mark, timing: 'off', isStray: true },
  );
};

/**
 * The taps that are scored, each with its nearest target. `timing` is 'onTime',
 * 'early' or 'late' on the right beat, and 'off' elsewhere. A tap `isStray` if
 * its target has a nearer one. One that has drifted onto another count in
 * silence has `driftMs`, its offset from the beat that the dancer meant.
 */
export const markTaps = (plan, tapsMs) => {
  const marks = withoutBounces(tapsMs)
    .filter((ms) => plan.opensMs <= ms && ms < plan.closesMs)
    .map((ms) => {
      const target = nearestTarget(plan, ms);
      const offsetMs = ms - target.ms;
      const timing = timingOf(offsetMs, target.beatMs);
      return { ms, target, offsetMs, timing };
    });
  return withStraysMissed(withDriftMissed(plan.beatMap, marks));
};

export const isHit = ({ timing }) => timing !== 'off';

/** Targets hit, out of the larger of the taps and the targets. */
export const tallyOf = ({ targets }, marks, isCounted = () => true) => {
  const aimed = marks.filter(({ target }) => isCounted(target));
  return {
    right: aimed.filter(isHit).length,
    total: Math.max(aimed.length, targets.filter(isCounted).length),
  };
};

// Past half a beat of drift, taps near the next beat and would seem to improve,
// or fall after the silence and go untimed. So those beats stay half a beat out.
const timedOffsetsOf = ({ targets, bpm }, marks) => {
  const mostMs = beatMsOf(bpm) / 2;
  const markOf = (target) =>
    marks.find((mark) => mark.target === target && !mark.isStray);
  const offsetsMs = [];
  // A beat with no tap was drifted past, unless a tap beside it shows otherwise.
  const trendAt = (index) => {
    const [before, after] = [-1, 1].map((by) => markOf(targets[index + by]));
    const isSkipped =
      !before || isHit(before) || (after?.target.isMuted && isHit(after));
    return isSkipped ? 0 : 2 * offsetsMs.at(-1) - offsetsMs.at(-2);
  };
  for (const [index, target] of targets.entries()) {
    const mark = markOf(target);
    const driftMs = mark ? mark.driftMs : trendAt(index);
    if (target.isMuted && Math.ceil(Math.abs(driftMs)) >= mostMs)
      offsetsMs.push(Math.sign(driftMs) * mostMs);
    else if (mark) offsetsMs.push(mark.offsetMs);
  }
  return offsetsMs;
};

/** The mean offset and the steadiness of taps, without the stray ones. */
export const timingFiguresOf = (plan, marks) => {
  const offsetsMs = timedOffsetsOf(plan, marks);
  return {
    meanOffsetMs: mean(offsetsMs),
    // A gap played, less the gap between its targets, is a change of offset.
    steadinessMs: standardDeviation(gapsOf(offsetsMs)) ?? 0,
  };
};
