import {
  beatAtTime,
  beatLengthMs,
  countOfBeat,
  timeOfBeat,
} from '../beats/index.js';
import { LEAD_SPREAD_MS, TAP_LEAD_MS } from '../following/index.js';
import { clamp, mean, range } from '../numbers/index.js';
import { BAR, BEAT } from './lengths.js';
import { indexOfMax } from './vectors.js';

// About half of all phones play in time. The rest are late by up to this much.
const LONGEST_DELAY_MS = 300;
// A press of "This is 1" is mostly in time with the taps, but one in four is a
// reaction to a 1 that has already sounded.
const PRESSES = [
  { share: 0.75, lateMs: 10, spreadMs: 45 },
  { share: 0.25, lateMs: 150, spreadMs: 80 },
];
// In nats: the odds against a 1 somewhere else than the sound puts it.
const DISAGREEING_COSTS = {
  beat: { sure: 8, unsure: 3 },
  bar: { sure: 5, unsure: 2 },
  one: { sure: 2, unsure: 0.5 },
};
const REACH_HALVES = 4;

const bell = (offMs, spreadMs) =>
  Math.exp(-((offMs / spreadMs) ** 2) / 2) /
  (spreadMs * Math.sqrt(2 * Math.PI));

const chanceOfDelay = (delayMs) =>
  bell(delayMs, LEAD_SPREAD_MS) +
  bell(delayMs - clamp(delayMs, 0, LONGEST_DELAY_MS), LEAD_SPREAD_MS) /
    (bell(0, LEAD_SPREAD_MS) * LONGEST_DELAY_MS);

const chanceOfPress = (offMs) =>
  PRESSES.reduce(
    (total, { share, lateMs, spreadMs }) =>
      total + share * bell(offMs - lateMs, spreadMs),
    0,
  );

const halvesAround = (beat) =>
  range(2 * REACH_HALVES + 1).map(
    (index) => (Math.round(BEAT * beat) + index - REACH_HALVES) / BEAT,
  );

/** How many beats after the 1 before it a beat is, halves included. */
export const beatsAfterOne = (beatMap, beat) =>
  countOfBeat(beatMap, Math.floor(beat)) - 1 + beat - Math.floor(beat);

/** What a 1 on this beat would dispute: 'beat', 'bar', 'one', or null. */
export const disputedBy = (beatMap, beat) => {
  const halves = BEAT * beatsAfterOne(beatMap, beat);
  if (halves % BEAT) return 'beat';
  if (halves % BAR) return 'bar';
  return halves ? 'one' : null;
};

/**
 * What a person most likely meant by `[beat, ms]` taps and a press at `oneMs`:
 * `one`, the beat of the hearing that they take for a 1, and `delayMs`, by how
 * much all their touches came late. `stride` taps make one count.
 */
export const readMeaning = ({ beatMap, sureOf }, { points, stride, oneMs }) => {
  const tapped = mean(
    points.map(([beat, ms]) => beatAtTime(beatMap, ms) - beat),
  );
  const beatMs = beatLengthMs(beatMap, tapped + points.at(-1)[0] / 2);
  const costOf = (dispute) =>
    dispute
      ? DISAGREEING_COSTS[dispute][sureOf[dispute] ? 'sure' : 'unsure']
      : 0;

  const readings = halvesAround(tapped).flatMap((first) => {
    const lateMs = (tapped - first) * beatMs;
    const delayMs = lateMs + TAP_LEAD_MS;
    const readingOf = (one, chance) => ({
      one,
      delayMs,
      score:
        Math.log(chanceOfDelay(delayMs) * chance) -
        costOf(disputedBy(beatMap, one)),
    });
    if (oneMs === null) return [readingOf((first * stride) % 1 && 0.5, 1)];
    return halvesAround(beatAtTime(beatMap, oneMs - lateMs))
      .filter((one) => ((one - first) * stride) % 1 === 0)
      .map((one) =>
        readingOf(
          one,
          chanceOfPress(oneMs - lateMs - timeOfBeat(beatMap, one)),
        ),
      );
  });
  return readings[indexOfMax(readings.map(({ score }) => score))];
};
