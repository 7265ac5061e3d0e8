import {
  beatOfEight,
  countOfBeat,
  COUNTS,
  nearestBeat,
  timeOfBeat,
} from '../beats/index.js';
import {
  eightsBeforeStart,
  startingAt,
  withOneAndFiveSwapped,
  withOneFrom,
  withRestarts,
} from './ones.js';
import { canScale, scaledBpm } from './tempo.js';

// Repairs that move the beats themselves.

const STRETCHED_BEATS = 4;

const shifted = (anchors, byMs) =>
  anchors.map(([beat, ms]) => [beat, ms + byMs]);

// To the microsecond, as the outer stretches set the tempo far beyond them.
const fineTimeOf = (map, beat) =>
  Math.round(timeOfBeat(map, beat) * 1000) / 1000 + 0;

const anchorAt = (map, beat) => [beat, fineTimeOf(map, beat)];

// Anchors for a grid whose beat `n` falls on the map's beat `n * step + offset`.
const resampled = (map, { step = 1, offset = 0 }) => {
  const beats = map.anchors
    .map(([beat]) => (beat - offset) / step)
    .flatMap((beat) => [Math.floor(beat), Math.ceil(beat)]);
  // A lone anchor runs at the exact `bpm`, which two rounded ones would not.
  const kept = map.anchors.length > 1 ? beats : beats.slice(0, 1);
  return [...new Set(kept)].map((beat) => [
    beat,
    fineTimeOf(map, beat * step + offset),
  ]);
};

export const withBeatsShifted = (map, byMs) => ({
  ...map,
  anchors: shifted(map.anchors, byMs),
});

/** Every beat on the "and" after it, or with a `direction` of -1, before it. */
export const withHalfBeat = (map, direction) => ({
  ...map,
  anchors: resampled(map, { offset: direction / 2 }),
});

/**
 * Twice or half as many beats, or the same map if that tempo is out of range.
 * Halving makes a 5 of every other 1, but not of the one at `oneMs`.
 */
export const withTempoScaled = (map, factor, oneMs = timeOfBeat(map, 0)) => {
  if (!canScale(map.bpm, factor)) return map;
  const scaled = withRestarts(
    {
      bpm: scaledBpm(map.bpm, factor),
      anchors: resampled(map, { step: 1 / factor }),
    },
    map.restarts.map((beat) => Math.round(beat * factor)),
  );
  const first = eightsBeforeStart(map) > 0 ? 0 : -eightsBeforeStart(scaled);
  const started = startingAt(scaled, beatOfEight(scaled, first));
  const countIn = (each) => countOfBeat(each, nearestBeat(each, oneMs));
  return countIn(map) === 1 && countIn(started) === 5
    ? withOneAndFiveSwapped(started)
    : started;
};

/** How far a time is after its nearest beat: negative when it is before. */
export const offGridMs = (map, ms) =>
  Math.round(ms - timeOfBeat(map, nearestBeat(map, ms)));

/**
 * A 1 exactly at a time. The nearest beat moves there and its neighbours
 * stretch. Past the last anchor the beats were a guess, so they follow the pin.
 */
export const withOnePinned = (map, ms) => {
  const pinned = nearestBeat(map, ms);
  const [from, to] = [pinned - STRETCHED_BEATS, pinned + STRETCHED_BEATS];
  const before = map.anchors.filter(([beat]) => beat < from);
  const after = map.anchors.filter(([beat]) => beat > to);
  const onwards = [anchorAt(map, to), anchorAt(map, to + COUNTS)];
  const anchors = [
    ...(before.length ? before : [anchorAt(map, from - COUNTS)]),
    anchorAt(map, from),
    [pinned, Math.round(ms)],
    ...(after.length
      ? [onwards[0], ...after]
      : shifted(onwards, offGridMs(map, ms))),
  ];
  return withOneFrom({ ...map, anchors }, ms);
};
