import { beatAtTime } from '../beats/index.js';
import { mean, wrap } from '../numbers/index.js';
import { cheapest } from './cheapest.js';
import { LEAD_SPREAD_MS, TAP_LEAD_MS } from './numbering.js';
import { BANDS } from './octaves.js';
import { meanSound, QUARTERS } from './sound.js';
import { lineThrough } from './straightLine.js';

// In beats: how far taps may slide against the band from the first to the last,
// and how widely they may scatter. Taps at random scatter by 0.29.
const MOST_SLIDE = 0.7;
const MOST_SCATTER = 0.25;

// Nats for a quarter of the beat that is struck e times as hard as another.
const ACCENT_WEIGHT = 4;
const LEAST_ACCENT = 0.01;

/** Whether `[beat, ms]` taps keep time with a grid. */
export const doTapsFit = (grid, points) => {
  const { beatMs } = lineThrough(points);
  const misses = lineThrough(
    points.map(([beat, ms]) => [beat, (beatAtTime(grid, ms) - beat) * beatMs]),
  );
  const slideMs = misses.timeOf(points.at(-1)[0]) - misses.timeOf(0);
  return (
    Math.abs(slideMs) <= MOST_SLIDE * beatMs &&
    misses.scatterMs <= MOST_SCATTER * beatMs
  );
};

/**
 * The place on the grid, to a quarter of a beat, that the first tap meant, and
 * how early the person taps. The sound rules out places where nothing is
 * struck, but between a beat and its "and" only the taps decide.
 */
export const placeTaps = (onsets, grid, points, beatMs) => {
  const whole = { from: 0, to: grid.anchors.length - 1 };
  const sound = meanSound(onsets, grid, whole, 1);
  const accentAt = (quarter) => {
    const slot = wrap(quarter, QUARTERS) * BANDS;
    return Math.max(LEAST_ACCENT, mean(sound.subarray(slot, slot + BANDS)));
  };
  const tapped = mean(points.map(([beat, ms]) => beatAtTime(grid, ms) - beat));
  const nearest = Math.round((tapped + TAP_LEAD_MS / beatMs) * QUARTERS);
  return cheapest(
    [nearest - 1, nearest, nearest + 1].map((quarter) => {
      const leadMs = (quarter / QUARTERS - tapped) * beatMs;
      const accent = Math.max(
        accentAt(quarter),
        accentAt(quarter + QUARTERS / 2),
      );
      const cost =
        ((leadMs - TAP_LEAD_MS) / LEAD_SPREAD_MS) ** 2 / 2 -
        ACCENT_WEIGHT * Math.log(accent);
      return { firstTapped: quarter / QUARTERS, leadMs, cost };
    }),
  );
};
