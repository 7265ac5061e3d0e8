import { bpmOf, withoutBounces } from '../beats/index.js';
import { gapsOf, median, percentile, roundToTenth } from '../numbers/index.js';
import { CLOSEST_TAPS_MS, numberTaps } from './numbering.js';
import { lineThrough } from './straightLine.js';

// In nats. Skipping one beat is cheap, as dancers leave out 4 and 8.
const SKIP_COST = 2;
const STRAY_COST = 6;
// How far one gap may be from the true tempo.
const TEMPO_SPREAD = 0.08;

// Steadiness is judged on the latest taps, so that a bad start is forgiven.
const FEWEST_STEADY_TAPS = 4;
const LATEST_TAPS = 12;
const STEADY_SCATTER = 0.12;
const STEADY_SHARE_KEPT = 0.8;

const numberBeats = (taps) => {
  const points = numberTaps(taps, {
    // Below the median, which skipped beats push up.
    beatMs: percentile(gapsOf(taps), 0.35),
    tempoSpread: TEMPO_SPREAD,
    costOfStep: (beats) => SKIP_COST * Math.sqrt(beats - 1),
    strayCost: STRAY_COST,
  });
  return points.length > 1 ? points : taps.map((ms, beat) => [beat, ms]);
};

const areSteady = (taps, points) => {
  const latest = points.slice(-LATEST_TAPS);
  const made = taps.filter((ms) => ms >= latest[0][1]).length;
  const { scatterMs, beatMs } = lineThrough(latest);
  return (
    latest.length >= Math.max(FEWEST_STEADY_TAPS, made * STEADY_SHARE_KEPT) &&
    scatterMs <= beatMs * STEADY_SCATTER
  );
};

/**
 * What a run of taps says, or null for fewer than two. `bpm` comes from the
 * median gap. `beats` holds `[beat, ms]` for each tap that is neither a bounce
 * nor a stray.
 */
export const readTaps = (touches) => {
  const taps = withoutBounces(touches, CLOSEST_TAPS_MS);
  if (taps.length < 2) return null;
  const beats = numberBeats(taps);
  return {
    bpm: roundToTenth(bpmOf(median(gapsOf(taps)))),
    beats,
    isSteady: areSteady(taps, beats),
  };
};

/**
 * Taps after the ½× or 2× button. Halving keeps the tapped beats, and leaves
 * it to the 1 to say which of them stay: one in every `stride`.
 */
export const readScaledTaps = (taps, scale) => {
  const read = readTaps(taps);
  return (
    read && {
      bpm: roundToTenth(read.bpm * scale),
      points: read.beats.map(([beat, ms]) => [beat * Math.max(1, scale), ms]),
      stride: Math.max(1, 1 / scale),
    }
  );
};
