import { BAR_BEATS, COUNTS, nearestBeat, timeOfBeat } from '../beats/index.js';
import { range, sum } from '../numbers/index.js';
import { cheapest } from './cheapest.js';
import { LEAD_SPREAD_MS, TAP_LEAD_MS } from './numbering.js';
import { strengthAt } from './strokes.js';

// Smoothed taps miss the band by a lag that changes slowly, so one lag a bar,
// in frames, is all there is to find.
const LONGEST_LAG = 10;
const LAGS = range(2 * LONGEST_LAG + 1).map((index) => index - LONGEST_LAG);
const LARGEST_CHANGE = 4;
const CHANGE_SPREAD_MS = 20;

// A person's lead lasts, so several bars share the cost of an unusual one.
const LEAD_LASTS_BARS = 6;

// In nats: each stroke met, and starting or ending on a beat of the old map,
// whose count is wrong far more often than its beats.
const MOST_PER_STROKE = 0.6;
const OLD_BEAT_BONUS = 3.5;

// A song has sixteenths if they are struck this hard beside its eighths.
const SIXTEENTHS_SHARE = 0.3;
const SAMPLED_BEATS = 8 * COUNTS;

/** Times this close are the same beat. */
export const SAME_BEAT_MS = 35;

// How many parts of a beat are struck. They all count alike, for a band's
// loudest strokes are often off the beat: the taps must choose among them.
const partsAround = (onsets, map, ms) => {
  const first = nearestBeat(map, ms) - SAMPLED_BEATS / 2;
  const accents = [0, 0.25].map((offset) =>
    sum(
      range(2 * SAMPLED_BEATS).map((half) =>
        strengthAt(onsets, timeOfBeat(map, first + half / 2 + offset)),
      ),
    ),
  );
  return Math.min(...accents) > SIXTEENTHS_SHARE * Math.max(...accents) ? 4 : 2;
};

// What each part of a bar would earn at each lag.
const earningsIn = (onsets, timeOf, from, to, parts) =>
  range(parts * (to - from)).map((part) => {
    const ms = timeOf(from + part / parts);
    return LAGS.map((lag) =>
      Math.min(MOST_PER_STROKE, strengthAt(onsets, ms + lag * onsets.frameMs)),
    );
  });

const bestPathTo = (index, paths, earnings, frameMs) => {
  const best = { before: null, index, cost: Infinity };
  const last = Math.min(paths.length - 1, index + LARGEST_CHANGE);
  for (let from = Math.max(0, index - LARGEST_CHANGE); from <= last; from++) {
    const change = index - from;
    let cost =
      paths[from].cost + ((change * frameMs) / CHANGE_SPREAD_MS) ** 2 / 2;
    for (let part = 0; part < earnings.length; part++) {
      cost -=
        earnings[part][(from + (change * part) / earnings.length + 0.5) | 0];
    }
    if (cost < best.cost) {
      best.before = paths[from];
      best.cost = cost;
    }
  }
  return best;
};

/**
 * Moves a tapped curve of `[beat, ms]` points onto the band's strokes, and gives
 * a point for each bar.
 */
export const lockToSound = (onsets, points, oldMap) => {
  const { frameMs } = onsets;
  const timeOf = (beat) => timeOfBeat({ anchors: points }, beat) + TAP_LEAD_MS;
  const lastBeat = points.at(-1)[0];
  const bars = range(Math.ceil(lastBeat / BAR_BEATS) + 1).map((bar) =>
    Math.min(lastBeat, bar * BAR_BEATS),
  );
  const parts = partsAround(onsets, oldMap, timeOf(lastBeat / 2));
  const sharers = Math.min(LEAD_LASTS_BARS, bars.length);
  const costAt = (beat, lag) => {
    const leadCost = ((lag * frameMs) / LEAD_SPREAD_MS) ** 2 / 2 / sharers;
    if (beat !== 0 && beat !== lastBeat) return leadCost;
    const ms = timeOf(beat) + lag * frameMs;
    const offMs = ms - timeOfBeat(oldMap, nearestBeat(oldMap, ms));
    return leadCost - (Math.abs(offMs) < SAME_BEAT_MS ? OLD_BEAT_BONUS : 0);
  };

  let paths = LAGS.map((lag, index) => ({
    before: null,
    index,
    cost: costAt(0, lag),
  }));
  for (let bar = 1; bar < bars.length; bar++) {
    const earnings = earningsIn(
      onsets,
      timeOf,
      bars[bar - 1],
      bars[bar],
      parts,
    );
    const earlier = paths;
    paths = LAGS.map((lag, index) => {
      const path = bestPathTo(index, earlier, earnings, frameMs);
      path.cost += costAt(bars[bar], lag);
      return path;
    });
  }

  const locked = [];
  for (let path = cheapest(paths); path; path = path.before) {
    const beat = bars[bars.length - 1 - locked.length];
    locked.push([beat, timeOf(beat) + LAGS[path.index] * frameMs]);
  }
  return locked.reverse();
};
