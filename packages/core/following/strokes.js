import { BANDS } from './octaves.js';

// A beat's strokes are its onset strength in each band at each quarter of it.
export const QUARTERS = 4;
export const SIZE = QUARTERS * BANDS;

// Low notes swell too slowly to be timed by.
const CRISP_BANDS = 4;
// A stroke farther than this from a beat is some other note.
const NEAR_FRAMES = 3;

const frameAt = ({ frameMs }, ms) => Math.round(ms / frameMs) | 0;

const strengthOfFrame = ({ strengths }, frame) => {
  const at = frame * BANDS;
  if (at < 0 || at >= strengths.length) return 0;
  let total = 0;
  for (let band = 0; band < CRISP_BANDS; band++) total += strengths[at + band];
  return total / CRISP_BANDS;
};

/** The onset strength at a time, and 0 outside the song. */
export const strengthAt = (onsets, ms) =>
  strengthOfFrame(onsets, frameAt(onsets, ms));

/** How far the top of a curve lies from the highest of three even samples. */
export const peakBetween = (early, highest, late) =>
  (late - early) / (2 * (2 * highest - early - late));

/** The strongest stroke close to a time, as `{ strength, lateMs }`. */
export const strokeNear = (onsets, ms) => {
  const middle = frameAt(onsets, ms);
  let stroke = { strength: 0, lateMs: 0 };
  let early = strengthOfFrame(onsets, middle - NEAR_FRAMES - 1);
  let strength = strengthOfFrame(onsets, middle - NEAR_FRAMES);
  for (
    let frame = middle - NEAR_FRAMES;
    frame <= middle + NEAR_FRAMES;
    frame++
  ) {
    const late = strengthOfFrame(onsets, frame + 1);
    if (strength > stroke.strength && strength > early && strength >= late) {
      const peak = frame + peakBetween(early, strength, late);
      stroke = { strength, lateMs: peak * onsets.frameMs - ms };
    }
    early = strength;
    strength = late;
  }
  return stroke;
};

/** Where each quarter of a beat lies in the onset strengths. */
export const placesOf = (onsets, ms, beatMs) => {
  const places = [];
  for (let quarter = 0; quarter < QUARTERS; quarter++) {
    places.push(frameAt(onsets, ms + (quarter * beatMs) / QUARTERS) * BANDS);
  }
  return places;
};

/** The mean strokes of a stretch of the grid, folded into a cycle of beats. */
export const meanStrokes = (onsets, { anchors }, { from, to }, cycle) => {
  const { strengths } = onsets;
  const strokes = new Float32Array(cycle * SIZE);
  const weight = cycle / (to - from);
  for (let beat = from; beat < to; beat++) {
    const ms = anchors[beat][1];
    placesOf(onsets, ms, anchors[beat + 1][1] - ms).forEach((at, quarter) => {
      if (at < 0 || at >= strengths.length) return;
      const slot = (beat % cycle) * SIZE + quarter * BANDS;
      for (let band = 0; band < BANDS; band++) {
        strokes[slot + band] += weight * strengths[at + band];
      }
    });
  }
  return strokes;
};
