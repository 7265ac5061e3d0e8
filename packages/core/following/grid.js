import { timeOfBeat } from '../beats/index.js';
import { sum } from '../numbers/index.js';
import { cheapest } from './cheapest.js';
import { BANDS } from './octaves.js';
import { smooth } from './smooth.js';
import { meanStrokes, strokeNear } from './strokes.js';
import { varianceOfMatch } from './search.js';

/*
 * A grid is a beat map with an anchor on every beat, numbered from the first
 * that was heard. It knows nothing yet of the count.
 */

// Shares of a beat by which the tempo wanders each beat.
const LIVE_DRIFT = 0.004;
const FINE_DRIFTS = [0.00003, 0.001, LIVE_DRIFT];

// What each time is worth, beside a stroke of strength 1 on the beat. Players
// bend the "and" more than the beat.
const AND_WEIGHT = 0.7;
const GRID_WEIGHT = 0.2;
// How far a stroke of strength 1 lies from the beat.
const STROKE_SPREAD_MS = 13;

// In beats, from one sixteenth to the next.
const SIXTEENTH_PLACES = [0.17, 0.2, 0.225, 0.25, 0.28];

const evenOut = (timesMs, variances, driftsMs) =>
  smooth(
    timesMs.map((ms, beat) => [beat, ms]),
    { variances, driftsMs },
  );

/** Evens out the beats heard, and spans each break from both of its sides. */
export function* gridOf(heard, beatMs) {
  const anchors = yield* evenOut(
    heard.map(({ ms }) => ms),
    heard.map(({ match }) => varianceOfMatch(match)),
    [LIVE_DRIFT * beatMs],
  );
  return { anchors };
}

/**
 * The grid, moved onto the sixteenths between its half beats if those are
 * struck harder. Players swing them, so they need not lie halfway.
 */
export function* onStrongestStrokes(onsets, grid) {
  const choices = [];
  for (const shift of [0, ...SIXTEENTH_PLACES]) {
    const timesMs = grid.anchors.map(([beat]) =>
      timeOfBeat(grid, beat + shift),
    );
    const anchors = [...timesMs.entries()];
    const whole = { from: 0, to: anchors.length - 1 };
    const onHalves = meanStrokes(onsets, { anchors }, whole, 1).filter(
      (_, slot) => Math.floor(slot / BANDS) % 2 === 0,
    );
    choices.push({ anchors, cost: -sum(onHalves) });
    yield;
  }
  return { anchors: cheapest(choices).anchors };
}

/**
 * A learnt pattern can sit a little beside the strokes that it was learnt from.
 * This moves the grid onto the strokes themselves.
 */
export function* sharpen(onsets, grid, beatMs) {
  const timesMs = [];
  const variances = [];
  for (const [beat, ms] of grid.anchors) {
    const nextMs = grid.anchors[beat + 1]?.[1] ?? ms + beatMs;
    const on = strokeNear(onsets, ms);
    const and = strokeNear(onsets, (ms + nextMs) / 2);
    const andWeight = AND_WEIGHT * and.strength;
    const weight = on.strength + andWeight + GRID_WEIGHT;
    timesMs.push(
      ms + (on.strength * on.lateMs + andWeight * and.lateMs) / weight,
    );
    variances.push(STROKE_SPREAD_MS ** 2 / weight);
    yield;
  }
  const driftsMs = FINE_DRIFTS.map((drift) => drift * beatMs);
  return { anchors: yield* evenOut(timesMs, variances, driftsMs) };
}
