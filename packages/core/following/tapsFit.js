import { beatAtTime } from '../beats/index.js';
import { lineThrough } from './straightLine.js';

// In beats: how far taps may slide against the band from the first to the last,
// and how widely they may scatter. Taps at random scatter by 0.29.
const MOST_SLIDE = 0.7;
const MOST_SCATTER = 0.25;

/** Whether `[beat, ms]` taps keep time with a beat map. */
export const doTapsFit = (beatMap, points) => {
  const { beatMs } = lineThrough(points);
  const misses = lineThrough(
    points.map(([beat, ms]) => [
      beat,
      (beatAtTime(beatMap, ms) - beat) * beatMs,
    ]),
  );
  const slideMs = misses.timeOf(points.at(-1)[0]) - misses.timeOf(0);
  return (
    Math.abs(slideMs) <= MOST_SLIDE * beatMs &&
    misses.scatterMs <= MOST_SCATTER * beatMs
  );
};
