import { COUNTS } from '../beats/index.js';
import { strengthAt } from './strokes.js';

// Noise and speech correlate from one eight to the next by less than this,
// however hard the search tried to make them. A short clip has more luck.
const leastRepetition = (beats) => 0.05 + 0.5 / Math.sqrt(beats);
// A drone's ripples repeat too, but they rise no farther than they fall.
const LEAST_SKEW = 0.85;
const LEAST_VARIANCE = 0.1;
// Keeps one loud start from passing for strokes.
const STRONGEST = 3;

/** Whether the sound has strokes that come round with the grid's eights. */
export function* hasRhythm(onsets, { anchors }) {
  const at = (ms) => Math.min(STRONGEST, strengthAt(onsets, ms));
  let count = 0;
  let squares = 0;
  let cubes = 0;
  let echoes = 0;
  for (let beat = COUNTS; beat < anchors.length - 1; beat++) {
    const [, fromMs] = anchors[beat];
    const [, toMs] = anchors[beat + 1];
    const eightMs = fromMs - anchors[beat - COUNTS][1];
    for (let ms = fromMs; ms < toMs; ms += 2 * onsets.frameMs) {
      const strength = at(ms);
      count++;
      squares += strength * strength;
      cubes += strength * strength * strength;
      echoes += strength * at(ms - eightMs);
    }
    if (beat % COUNTS === 0) yield;
  }
  const variance = squares / count;
  return (
    variance >= LEAST_VARIANCE &&
    echoes / squares >= leastRepetition(anchors.length) &&
    cubes / count / variance ** 1.5 >= LEAST_SKEW
  );
}
