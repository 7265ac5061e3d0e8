import { mean, sum } from '../numbers/index.js';

/** The least-squares line through `[beat, ms]` points, and their scatter. */
export const lineThrough = (points) => {
  const middle = mean(points.map(([beat]) => beat));
  const middleMs = mean(points.map(([, ms]) => ms));
  const beatMs =
    sum(points.map(([beat, ms]) => (beat - middle) * (ms - middleMs))) /
    sum(points.map(([beat]) => (beat - middle) ** 2));
  const timeOf = (beat) => middleMs + (beat - middle) * beatMs;
  return {
    beatMs,
    timeOf,
    beatAt: (ms) => middle + (ms - middleMs) / beatMs,
    scatterMs: Math.sqrt(
      mean(points.map(([beat, ms]) => (ms - timeOf(beat)) ** 2)),
    ),
  };
};
