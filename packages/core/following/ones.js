import {
  beatAtTime,
  beatLengthMs,
  beatOfEight,
  countOfBeat,
  COUNTS,
  nearestBeat,
  nearestEight,
  timeOfBeat,
  withoutBounces,
} from '../beats/index.js';
import { median, range } from '../numbers/index.js';
import { thinAnchors } from './anchors.js';
import { lockToSound, SAME_BEAT_MS } from './lock.js';
import { CLOSEST_TAPS_MS, TAP_SPREAD_MS } from './numbering.js';
import { QUARTERS } from './strokes.js';
import { readOnes, SHORT_PHRASE } from './tappedOnes.js';

// Without the sound, only a tap this far between two beats means the "and".
const AND_BEATS = 0.38;
// A first tap this near the map's own 1 means that 1, from which it has drifted.
const DRIFTED_BEATS = 0.65;

const anchorOn = (map, beat) => [beat, Math.round(timeOfBeat(map, beat)) + 0];

// The median, because the map is often wrong just here.
const beatMsAround = (map, ms) => {
  const first = nearestBeat(map, ms) - COUNTS;
  return median(
    range(2 * COUNTS).map((beat) => beatLengthMs(map, first + beat)),
  );
};

// The first few 1s say less about the tempo than the map does.
const onwardBeatMs = (points, mapBeatMs) => {
  if (points.length === 1) return mapBeatMs;
  const [beats] = points.at(-1);
  const tappedMs = beatLengthMs({ anchors: points }, beats);
  const isNews = Math.abs(tappedMs - mapBeatMs) * beats > 3 * TAP_SPREAD_MS;
  const trust = isNews ? 1 : beats ** 2 / (beats ** 2 + 2 * COUNTS ** 2);
  return mapBeatMs + trust * (tappedMs - mapBeatMs);
};

// A four-beat phrase whose end went untapped took the person by surprise, so
// it came first in the gap: otherwise they would have tapped the 1 before it.
const withUntapped = (ones) =>
  ones.flatMap((beat, index) =>
    (ones[index + 1] - beat) % COUNTS === SHORT_PHRASE
      ? [beat, beat + SHORT_PHRASE]
      : [beat],
  );

const beatMeantAt = (map, ms) => {
  const one = beatOfEight(map, nearestEight(map, ms));
  const isThatOne = Math.abs(beatAtTime(map, ms) - one) < DRIFTED_BEATS;
  return isThatOne ? one : nearestBeat(map, ms);
};

/** The tapped stretch as a map of its own, numbered as the old map is. */
const fitStretch = (map, taps, onsets) => {
  const mapBeatMs = beatMsAround(map, taps[0]);
  const points = readOnes(taps, mapBeatMs);
  const [last, lastMs] = points.at(-1);
  const onwardMs = COUNTS * onwardBeatMs(points, mapBeatMs);
  const tapped = [...points, [last + COUNTS, lastMs + onwardMs]];
  const curve = onsets ? lockToSound(onsets, tapped, map) : tapped;
  const first = beatMeantAt(map, curve[0][1]);
  return {
    anchors: curve.map(([beat, ms]) => [first + beat, ms]),
    ones: withUntapped(points.map(([beat]) => first + beat)),
  };
};

const anchorsBefore = (map, first) => {
  const kept = map.anchors.filter(([beat]) => beat < first - 1);
  const opening = Math.min(nearestBeat(map, 0), first - COUNTS);
  return [
    ...(kept.length ? kept : [anchorOn(map, opening)]),
    anchorOn(map, first - 1),
  ];
};

/*
 * The old map after the last tapped 1, renumbered to follow it and moved by any
 * part of a beat that it had slipped. Null if it only guessed at that part.
 */
const restOf = (map, stretch, isLocked) => {
  const last = stretch.ones.at(-1);
  const exact = beatAtTime(map, timeOfBeat(stretch, last));
  const whole = Math.round(exact);
  if (map.anchors.at(-1)[0] <= whole + COUNTS) return null;

  const isAnd = Math.abs(exact - whole) > AND_BEATS;
  const parts = isLocked ? QUARTERS : isAnd ? 2 : 1;
  const slip = Math.round(exact * parts) / parts - whole;
  const rejoin = whole + SHORT_PHRASE;
  const renumber = (beat) => beat - whole + last;
  const beats = map.anchors
    .map(([beat]) => beat)
    .filter((beat) => beat > rejoin);
  return {
    anchors: [rejoin, ...beats].map((beat) => [
      renumber(beat),
      anchorOn(map, beat + slip)[1],
    ]),
    restarts: map.restarts.filter((beat) => beat > whole).map(renumber),
  };
};

const joinAnchors = (map, stretch, rest) => {
  const before = anchorsBefore(map, stretch.ones[0]);
  if (!rest) return [...before, ...thinAnchors(stretch.anchors)];
  const last = stretch.ones.at(-1);
  const tapped = [
    ...stretch.anchors.filter(([beat]) => beat < last),
    anchorOn(stretch, last),
  ];
  const wereRight = tapped.every(
    ([beat, ms]) => Math.abs(timeOfBeat(map, beat) - ms) < SAME_BEAT_MS,
  );
  return wereRight
    ? map.anchors
    : [...before, ...thinAnchors(tapped), ...rest.anchors];
};

/**
 * The map with a 1 on each tap, and unchanged before the first. `onsets` lock
 * the tapped stretch to the sound. For live feedback, call it after each tap
 * with the same starting map and all the taps so far.
 */
export const fitOnes = (map, ones, { onsets } = {}) => {
  const taps = withoutBounces(ones, CLOSEST_TAPS_MS);
  if (!taps.length) return map;
  const stretch = fitStretch(map, taps, onsets);
  const rest = restOf(map, stretch, Boolean(onsets));
  const [first] = stretch.ones;
  // A 1 tapped before beat 0 becomes beat 0.
  const zero = Math.min(0, first);

  const restarts = map.restarts.filter((beat) => beat < first);
  for (const beat of [...stretch.ones, ...(rest?.restarts ?? [])]) {
    if (countOfBeat({ restarts }, beat - zero) !== 1) {
      restarts.push(beat - zero);
    }
  }
  return {
    bpm: map.bpm,
    anchors: joinAnchors(map, stretch, rest).map(([beat, ms]) => [
      beat - zero,
      ms,
    ]),
    restarts,
  };
};
