import { COUNTS, timeOfBeat } from '../beats/index.js';
import { clamp, range, sum } from '../numbers/index.js';
import { reporting } from '../slices/index.js';
import { cheapest } from './cheapest.js';
import { gridOf, onStrongestStrokes } from './grid.js';
import { startPulse } from './pulse.js';
import { searchBeats } from './search.js';
import { strengthAt } from './strokes.js';

// How well the start is known. Eight taps give the tempo this closely.
const START_SPREAD_MS = 25;
const START_TEMPO_SPREAD = 0.015;
// Enough to settle the tempo and to learn the pattern.
const OPENING_BEATS = 8 * COUNTS;
const SETTLED_SPREAD_MS = 15;
const SETTLED_TEMPO_SPREAD = 0.01;

// The time just after `ms` from which an eight's half beats are struck hardest.
const alignToStrokes = (onsets, ms, beatMs) =>
  cheapest(
    range(beatMs / 2 / onsets.frameMs).map((frame) => {
      const firstMs = ms + frame * onsets.frameMs;
      const strengths = range(2 * COUNTS).map((half) =>
        strengthAt(onsets, firstMs + (half * beatMs) / 2),
      );
      return { firstMs, cost: -sum(strengths) };
    }),
  ).firstMs;

// The times of the first few eights from the start on.
function* searchOpening(onsets, { clearestMs, beatMs, toMs }) {
  const firstMs = alignToStrokes(onsets, clearestMs, beatMs);
  const beats = Math.round(
    clamp((toMs - firstMs) / beatMs, 2 * COUNTS, OPENING_BEATS),
  );
  const heard = yield* searchBeats(onsets, {
    pulse: startPulse(
      firstMs - beatMs,
      beatMs,
      START_SPREAD_MS,
      START_TEMPO_SPREAD,
    ),
    untilMs: firstMs + beats * beatMs,
  });
  const grid = yield* onStrongestStrokes(onsets, yield* gridOf(heard, beatMs));
  return range(beats).map((beat) => timeOfBeat(grid, beat));
}

/**
 * Every beat from `fromMs` to `toMs`, as `searchBeats` gives them. Yields its
 * progress from 0 to 1.
 */
export function* searchBothWays(onsets, tempo) {
  const { fromMs, toMs } = tempo;
  let progress = 0;
  const covered = (ms) => (progress = clamp(ms / (toMs - fromMs), progress, 1));

  const openingMs = yield* reporting(() => 0, searchOpening(onsets, tempo));
  // Both ways start an eight in, where the search has settled.
  const startMs = openingMs[COUNTS];
  const beatMs = (openingMs[1.5 * COUNTS] - openingMs[0.5 * COUNTS]) / COUNTS;
  const pulseGoing = (way) =>
    startPulse(startMs, way * beatMs, SETTLED_SPREAD_MS, SETTLED_TEMPO_SPREAD);

  const backwards = yield* reporting(
    (ms) => covered(startMs - ms),
    searchBeats(onsets, {
      pulse: pulseGoing(-1),
      knownMs: openingMs.slice(COUNTS).reverse(),
      untilMs: fromMs,
    }),
  );
  const earlier = [{ ...backwards[0], ms: startMs }, ...backwards].reverse();
  const later = yield* reporting(
    (ms) => covered(ms - fromMs),
    searchBeats(onsets, {
      pulse: pulseGoing(1),
      knownMs: earlier.map(({ ms }) => ms),
      untilMs: toMs,
    }),
  );
  return [...earlier, ...later];
}
