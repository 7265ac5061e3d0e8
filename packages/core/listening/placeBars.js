import { bpmOf } from '../beats/index.js';
import { BANDS } from '../following/index.js';
import { gapsOf, mean, median } from '../numbers/index.js';
import { findDownbeats } from './downbeats.js';
import { describeHalfBeats } from './halfBeats.js';
import { BEAT } from './lengths.js';
import { meanVector } from './vectors.js';

// Sixteenths struck this hard beside the half beats could be the half beats.
// The harder they are struck, the clearer the bar must be to rule that out.
const STRONG_SIXTEENTHS = 0.4;
const CLEAR_BAR_LEAD = 10;
const CLEARLY_BETTER = 1;

const strengthOfSixteenths = (halves) => {
  const attacks = meanVector(halves.map((half) => half.attacks));
  return mean(attacks.slice(BANDS)) / mean(attacks.slice(0, BANDS));
};

/**
 * The downbeats, with the `halves` that they are places of. In a 3-3-2 rhythm
 * the follower may have settled a sixteenth beside the beat, so those may not
 * be the half beats that were given.
 */
export function* placeBars(features, { timesMs, doubts }, halves, dance) {
  const first = { halves, ...(yield* findDownbeats(halves, doubts, dance)) };
  // Tapped at half the dance's tempo, what seem sixteenths are its "ands".
  const isSlow = bpmOf(BEAT * median(gapsOf(timesMs))) < dance.usualBpm[0];
  const sixteenths = strengthOfSixteenths(halves);
  const isClear = first.barLead >= CLEAR_BAR_LEAD * sixteenths;
  if (isSlow || isClear || sixteenths < STRONG_SIXTEENTHS) return first;
  const betweenMs = timesMs
    .slice(1)
    .map((ms, half) => (timesMs[half] + ms) / 2);
  const between = yield* describeHalfBeats(features, betweenMs);
  const second = {
    halves: between,
    ...(yield* findDownbeats(between, doubts, dance)),
  };
  const margin = second.barLead - first.barLead;
  const best = margin > CLEARLY_BETTER ? second : first;
  return margin > 0
    ? { ...best, beatLead: Math.min(best.beatLead, margin) }
    : best;
}
