import { COUNTS, timeOfBeat } from '../beats/index.js';
import { clamp, range } from '../numbers/index.js';
import { reporting } from '../slices/index.js';
import { gridOf } from './grid.js';
import { LEAD_SPREAD_MS, TAP_LEAD_MS } from './numbering.js';
import { placeTaps } from './placeTaps.js';
import { startPulse } from './pulse.js';
import { lineThrough } from './straightLine.js';
import { track } from './track.js';

// How well eight taps know the tempo.
const TAPPED_TEMPO_SPREAD = 0.015;
// Enough to settle the tempo and to learn the pattern.
const SCOUTED_BEATS = 8 * COUNTS;
const SCOUTED_SPREAD_MS = 15;
const SCOUTED_TEMPO_SPREAD = 0.01;

// The times of the first few eights from the first tap on.
function* scout(onsets, points) {
  const { beatMs, timeOf } = lineThrough(points);
  const heard = yield* track(onsets, {
    pulse: startPulse(
      timeOf(-1) + TAP_LEAD_MS,
      beatMs,
      LEAD_SPREAD_MS,
      TAPPED_TEMPO_SPREAD,
    ),
    untilMs: timeOf(SCOUTED_BEATS),
  });
  const grid = yield* gridOf(heard, beatMs);
  const { firstTapped } = placeTaps(onsets, grid, points, beatMs);
  return range(SCOUTED_BEATS).map((beat) =>
    timeOfBeat(grid, firstTapped + beat),
  );
}

/**
 * Every beat of the song, as `track` gives them, from `[beat, ms]` taps. Yields
 * its progress from 0 to 1.
 */
export function* listen(onsets, points) {
  const { durationMs } = onsets;
  let progress = 0;
  const covered = (ms) => (progress = clamp(ms / durationMs, progress, 1));

  const scoutedMs = yield* reporting(() => 0, scout(onsets, points));
  // Both ways start an eight in, where the taps and the sound both vouch.
  const startMs = scoutedMs[COUNTS];
  const beatMs = (scoutedMs[1.5 * COUNTS] - scoutedMs[0.5 * COUNTS]) / COUNTS;
  const pulseGoing = (way) =>
    startPulse(startMs, way * beatMs, SCOUTED_SPREAD_MS, SCOUTED_TEMPO_SPREAD);

  const backwards = yield* reporting(
    (ms) => covered(startMs - ms),
    track(onsets, {
      pulse: pulseGoing(-1),
      knownMs: scoutedMs.slice(COUNTS).reverse(),
      untilMs: 0,
    }),
  );
  const earlier = [{ ...backwards[0], ms: startMs }, ...backwards].reverse();
  const later = yield* reporting(
    covered,
    track(onsets, {
      pulse: pulseGoing(1),
      knownMs: earlier.map(({ ms }) => ms),
      untilMs: durationMs,
    }),
  );
  return [...earlier, ...later];
}
