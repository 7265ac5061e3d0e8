import { beatAtTime, COUNTS, timeOfBeat } from '../beats/index.js';

// Check draws the beats an eight at a time. A page opens on 7, to show the way
// into the 1.
const LEAD_IN_BEATS = 2;
const MARGIN_BEATS = 0.6;

export const pageAtTime = (map, ms) =>
  Math.floor((beatAtTime(map, ms) + LEAD_IN_BEATS) / COUNTS);

export const pageSpan = (map, page) => {
  const first = page * COUNTS - LEAD_IN_BEATS;
  return {
    fromMs: timeOfBeat(map, first - MARGIN_BEATS),
    toMs: timeOfBeat(map, first + COUNTS + MARGIN_BEATS),
  };
};
