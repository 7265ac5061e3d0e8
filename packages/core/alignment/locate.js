import { median, percentile, sum } from '../numbers/index.js';
import { risesBetween, STEP_MS } from './loudness.js';
import { differenceOf, PASSAGE_STEPS, passagesOf } from './passages.js';
import { searchCopy } from './search.js';
import { risesOf } from './signature.js';

// Differences, in wrong bits a step. A rough copy stays under 1.1, and another
// eight of the same song is usually near 1.8.
const SAME_RECORDING = 1.1;
const OTHER_MUSIC = 2;
// How much worse than a copy's better passages its other ones can be.
const toleranceOver = (usual) => 1.5 * usual + 0.45;
// A passage that fits this much better somewhere else has been moved.
const MOVED = 0.3;

// In a loop every repeat gets about as many votes as the true place.
const RIVAL_SHARE = 0.8;
// Tapes, records and uploads run fast or slow by less than this.
const MOST_DRIFT = 0.02;
const DRIFT_MUST_GAIN = 1.04;
// Applause or a longer fade. With more, the map would miss part of the music.
const MOST_UNMAPPED_MS = 15_000;
const NUDGES_MS = [4, 2, 1];

const spanAt = (steps, shiftMs, drift = 0) => ({
  startMs: Math.round(shiftMs),
  endMs: Math.round(shiftMs) + Math.round(steps * STEP_MS * (1 + drift)),
});

const edgesOfSound = (rises) => [
  rises.findIndex(Boolean) * STEP_MS,
  rises.findLastIndex(Boolean) * STEP_MS,
];

// How much earlier the copy's sound starts, and how much later it ends.
const overhangsAt = (rises, copy, { startMs, endMs }) => {
  const [first, last] = edgesOfSound(rises);
  const [copyFirst, copyLast] = edgesOfSound(copy.rises);
  const endShiftMs = endMs - rises.length * STEP_MS;
  return [first + startMs - copyFirst, copyLast - last - endShiftMs];
};

// The best shift, and any repeat of the music that is nearly as good.
const rivalsAmong = (shifts) =>
  shifts
    .filter(({ votes }) => votes >= RIVAL_SHARE * shifts[0].votes)
    .map(({ shiftMs }) => shiftMs)
    .filter((ms, index, all) =>
      all.slice(0, index).every((better) => Math.abs(ms - better) > STEP_MS),
    );

// The line through the passages' own places, for a copy at another speed.
const driftingSpan = (steps, places) => {
  const drifts = places.flatMap((from, index) =>
    places
      .slice(index + 1)
      .map((to) => (to.shiftMs - from.shiftMs) / (to.atMs - from.atMs))
      .filter((drift) => Math.abs(drift) <= MOST_DRIFT),
  );
  const drift = median(drifts);
  if (!drift) return null;
  const starts = places.map(({ atMs, shiftMs }) => shiftMs - drift * atMs);
  return spanAt(steps, median(starts), drift);
};

const compareAt = (rises, { loudness }, span) => {
  const heard = passagesOf(risesBetween(loudness, span, rises.length));
  const differences = passagesOf(rises).map((passage, index) =>
    differenceOf(passage, heard[index]),
  );
  const likeness = sum(
    differences.map((each) => Math.max(0, OTHER_MUSIC - (each ?? OTHER_MUSIC))),
  );
  return { span, differences, likeness };
};

function* compareAround(rises, copy, span) {
  let best = compareAt(rises, copy, span);
  for (const byMs of NUDGES_MS.flatMap((ms) => [ms, -ms])) {
    yield 1;
    const { startMs, endMs } = best.span;
    const nudged = { startMs: startMs + byMs, endMs: endMs + byMs };
    const tried = compareAt(rises, copy, nudged);
    if (tried.likeness > best.likeness) best = tried;
  }
  return best;
}

// The runs of two or more passages that are out of place. One alone is a glitch.
const strangeSpans = ({ span, differences }, tolerance, places) => {
  const passageMs = PASSAGE_STEPS * STEP_MS;
  const marks = differences.map((each) => (each > tolerance ? 'x' : ' '));
  for (const { index, difference } of places) {
    if (differences[index] > difference + MOVED) marks[index] = 'x';
  }
  return [...marks.join('').matchAll(/x( ?x)+/g)].map((run) => ({
    startMs: span.startMs + run.index * passageMs,
    endMs: span.startMs + (run.index + run[0].length) * passageMs,
  }));
};

/**
 * Where a signature lies in a copy, or null if the copy is another recording:
 * the `span` that it covers there, the `strangeSpans` of the copy that it does
 * not know (none, unless it is another edit), and `isAmbiguous` for a loop in
 * which it would fit as well elsewhere.
 */
export function* locateSignature(signature, copy) {
  const rises = risesOf(signature);
  const { shifts, places } = yield* searchCopy(copy, passagesOf(rises));
  if (!places.length) return null;

  // Only where its sound starts or ends can tell one repeat from the next.
  const rivals = rivalsAmong(shifts).map((ms) => spanAt(rises.length, ms));
  const flush = rivals.filter((span) =>
    overhangsAt(rises, copy, span).some((ms) => Math.abs(ms) < 1.5 * STEP_MS),
  );
  let best = yield* compareAround(rises, copy, flush[0] ?? rivals[0]);
  let isAmbiguous = rivals.length > 1 && flush.length !== 1;

  const drifting = driftingSpan(rises.length, places);
  const drifted = drifting && (yield* compareAround(rises, copy, drifting));
  if (drifted?.likeness > DRIFT_MUST_GAIN * best.likeness)
    [best, isAmbiguous] = [drifted, false];

  const heard = best.differences.filter((each) => each !== null);
  const usual = percentile(heard, 0.2) ?? OTHER_MUSIC;
  if (usual > SAME_RECORDING) return null;

  const { span } = best;
  const lengthMs = copy.rises.length * STEP_MS;
  const unmapped = overhangsAt(rises, copy, span).map(
    (ms) => ms > MOST_UNMAPPED_MS,
  );
  return {
    span,
    isAmbiguous,
    strangeSpans: [
      unmapped[0] && { startMs: 0, endMs: span.startMs },
      ...strangeSpans(best, toleranceOver(usual), places),
      unmapped[1] && { startMs: span.endMs, endMs: lengthMs },
    ].filter(Boolean),
  };
}
