import { COUNTS } from '../beats/index.js';

// Well under what an ear can tell, and enough to make a steady song one line.
const TOLERANCE_MS = 3;
const ROUNDING_BEATS = 1e-6;

/** The earliest 1 at or after a beat, given that beat `one` is a 1. */
export const firstOneFrom = (beat, one, stride) => {
  const eight = COUNTS * stride;
  return one - Math.floor((one - beat + ROUNDING_BEATS) / eight) * eight;
};

/** As few of the `[beat, ms]` points as stay close to them all, in whole ms. */
export const thinAnchors = (points) => {
  const kept = [points[0]];
  let shortestMs = -Infinity;
  let longestMs = Infinity;
  for (let index = 1; index < points.length; index++) {
    const [beat, ms] = points[index];
    const slopeTo = (toMs) => (toMs - kept.at(-1)[1]) / (beat - kept.at(-1)[0]);
    if (slopeTo(ms) < shortestMs || slopeTo(ms) > longestMs) {
      kept.push(points[index - 1]);
      shortestMs = -Infinity;
      longestMs = Infinity;
    }
    shortestMs = Math.max(shortestMs, slopeTo(ms - TOLERANCE_MS));
    longestMs = Math.min(longestMs, slopeTo(ms + TOLERANCE_MS));
  }
  if (points.length > 1) kept.push(points.at(-1));
  return kept.map(([beat, ms]) => [beat, Math.round(ms) + 0]);
};
