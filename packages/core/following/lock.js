import { timeOfBeat } from '../beats/index.js';
import { range } from '../numbers/index.js';
import { cheapest } from './cheapest.js';
import { LEAD_SPREAD_MS, TAP_LEAD_MS } from './numbering.js';
import { strengthAt } from './sound.js';

// Smoothed taps miss the band by a lag that changes slowly, so one lag a bar,
// in frames, is all there is to find.
const BAR_BEATS = 4;
const LONGEST_LAG = 10;
const LAGS = range(2 * LONGEST_LAG + 1).map((index) => index - LONGEST_LAG);
const LARGEST_CHANGE = 4;
const CHANGE_SPREAD_MS = 20;

// In nats: each onset met, and starting on a beat that the map already has.
const MOST_PER_ONSET = 1.2;
const OLD_BEAT_BONUS = 3;

/** Times this close are the same beat. */
export const SAME_BEAT_MS = 35;

// What each beat and "and" of a bar would earn at each lag.
const earningsIn = (onsets, timeOf, from, to) =>
  range(2 * (to - from)).map((half) => {
    const ms = timeOf(from + half / 2);
    return LAGS.map((lag) =>
      Math.min(MOST_PER_ONSET, strengthAt(onsets, ms + lag * onsets.frameMs)),
    );
  });

const bestPathTo = (index, paths, earnings, frameMs) => {
  const best = { before: null, index, cost: Infinity };
  const last = Math.min(paths.length - 1, index + LARGEST_CHANGE);
  for (let from = Math.max(0, index - LARGEST_CHANGE); from <= last; from++) {
    const change = index - from;
    let cost =
      paths[from].cost + ((change * frameMs) / CHANGE_SPREAD_MS) ** 2 / 2;
    for (let half = 0; half < earnings.length; half++) {
      cost -=
        earnings[half][(from + (change * half) / earnings.length + 0.5) | 0];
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
 * a point for each bar. `oldBeatMs` is the map's beat nearest to the first tap.
 */
export const lockToSound = (onsets, points, oldBeatMs) => {
  const { frameMs } = onsets;
  const timeOf = (beat) => timeOfBeat({ anchors: points }, beat) + TAP_LEAD_MS;
  const lastBeat = points.at(-1)[0];
  const bars = range(Math.ceil(lastBeat / BAR_BEATS) + 1).map((bar) =>
    Math.min(lastBeat, bar * BAR_BEATS),
  );
  // A person has one lead, so the bars share the cost of an unusual one.
  const leadCosts = LAGS.map(
    (lag) => ((lag * frameMs) / LEAD_SPREAD_MS) ** 2 / 2 / bars.length,
  );

  let paths = LAGS.map((lag, index) => {
    const isOld =
      Math.abs(timeOf(0) + lag * frameMs - oldBeatMs) < SAME_BEAT_MS;
    return { before: null, index, cost: isOld ? -OLD_BEAT_BONUS : 0 };
  });
  for (let bar = 1; bar < bars.length; bar++) {
    const earnings = earningsIn(onsets, timeOf, bars[bar - 1], bars[bar]);
    const earlier = paths;
    paths = leadCosts.map((leadCost, index) => {
      const path = bestPathTo(index, earlier, earnings, frameMs);
      path.cost += leadCost;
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
