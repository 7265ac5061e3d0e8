import {
  beatAtTime,
  beatLengthMs,
  countOfBeat,
  COUNTS,
  isStrongCount,
  withoutBounces,
} from '../beats/index.js';
import { gapsOf, median, wrap } from '../numbers/index.js';
import { isOwnSong } from '../songs/index.js';
import { BLUETOOTH_MS } from './suspicions.js';

// Dancers feel their way in, so their last taps are their answer.
const TAPS_JUDGED = 3;
// In beats: room for two unsteady taps, and less than a step to the next count.
const SAME_COUNT_WITHIN = 0.7;
// In beats. A tap further than this from its count is called early or late.
const ON_TIME_WITHIN = 0.25;

/** The shortest way round the eight, from -4 to 4 beats. */
const aroundTheEight = (beats) => wrap(beats + COUNTS / 2, COUNTS) - COUNTS / 2;

const areOnOneCount = (places) =>
  gapsOf(places).every(
    (gap) => Math.abs(aroundTheEight(gap)) < SAME_COUNT_WITHIN,
  );

// The last taps, in beats after the 1 of the drop's first eight.
const lastPlacesOf = ({ beatMap, startBeat }, tapsMs) => {
  const one = startBeat + 1 - countOfBeat(beatMap, startBeat);
  const places = tapsMs
    .filter((ms) => ms > 0)
    .map((ms) => beatAtTime(beatMap, ms) - one);
  return withoutBounces(places, SAME_COUNT_WITHIN).slice(-TAPS_JUDGED);
};

const countOfPlace = (place) => wrap(Math.round(place), COUNTS) + 1;

/** Whether the dancer has made up their mind, right or wrong. */
export const hasSettled = (drop, tapsMs) => {
  const places = lastPlacesOf(drop, tapsMs);
  return places.length === TAPS_JUDGED && areOnOneCount(places);
};

const whyNoAnswer = (places) => {
  const isCrowded = gapsOf(places).every((gap) => gap < COUNTS * 0.6);
  if (!isCrowded) return 'wandered';
  return places.map(countOfPlace).every(isStrongCount)
    ? 'oneAndFive'
    : 'tooMany';
};

const codeOf = (count, beatsAfterOne) => {
  if (count !== 1)
    return { 2: 'onTwo', 5: 'onFive', 8: 'onEight' }[count] ?? 'elsewhere';
  if (Math.abs(beatsAfterOne) <= ON_TIME_WITHIN) return 'found';
  return beatsAfterOne < 0 ? 'foundEarly' : 'foundLate';
};

/**
 * Where the dancer was in a drop: a `code`, the `count` if they kept to one, and
 * `isFound`. That is null where headphones that were never measured would explain
 * the taps as well as a mistake would.
 */
export const findingOf = (drop, tapsMs, { isCalibrated }) => {
  const places = lastPlacesOf(drop, tapsMs);
  if (!places.length) return { code: 'noTaps', isFound: false };
  const answer = [places, places.slice(-2), places.slice(0, 2)].find(
    areOnOneCount,
  );
  if (!answer) return { code: whyNoAnswer(places), isFound: false };

  const spread = answer.map((place) => aroundTheEight(place - answer[0]));
  const beatsAfterOne = aroundTheEight(answer[0] + median(spread));
  const count = countOfPlace(beatsAfterOne);
  const lagMs = beatsAfterOne * beatLengthMs(drop.beatMap, drop.startBeat);
  const suspectsLatency =
    count !== 1 && BLUETOOTH_MS.least <= lagMs && lagMs <= BLUETOOTH_MS.most;
  if (suspectsLatency && !isCalibrated) {
    return { code: 'maybeDelay', isFound: null, suspectsLatency };
  }
  return {
    code: codeOf(count, beatsAfterOne),
    count,
    isFound: count === 1,
    suspectsLatency,
  };
};

/**
 * A `{ drop, finding }` for each `{ drop, tapsMs }` that was played. The delay
 * comes off here, so that measuring it judges earlier drops again.
 */
export const answersOf = (played, { latencyMs, isCalibrated }) =>
  played.map(({ drop, tapsMs }) => {
    const heardMs = tapsMs.map((ms) => ms - latencyMs);
    return { drop, finding: findingOf(drop, heardMs, { isCalibrated }) };
  });

/** The drops in which the 1 was found, out of those that could be judged. */
export const tallyFindings = (findings) => ({
  right: findings.filter(({ isFound }) => isFound).length,
  total: findings.filter(({ isFound }) => isFound !== null).length,
});

/** A drill in which no tap could be judged says nothing about the dancer. */
export const isWorthSaving = (findings) =>
  findings.some(({ code, isFound }) => code !== 'noTaps' && isFound !== null);

/**
 * A drop into an own song whose map may be wrong, since the dancer kept to one
 * other count wherever they came in. `answers` are `{ drop, finding }`.
 */
export const suspectDropOf = (answers) =>
  answers.find(({ drop: { source }, finding: { count } }) => {
    const others = answers.filter(
      ({ drop }) => drop.source.song.id === source.song.id,
    );
    return (
      isOwnSong(source.song) &&
      count > 1 &&
      others.length > 1 &&
      others.every(({ finding }) => finding.count === count)
    );
  })?.drop;
