import {
  beatAtTime,
  beatOfEight,
  countOfBeat,
  COUNTS,
  nearestBeat,
  nearestEight,
  timeOfBeat,
  timeOfEight,
} from '../beats/index.js';

// Repairs of the count. Each gives a beat map with every beat where it was.

// A 1 this close to an earlier repair is a second try at it.
const SHORTEST_PHRASE = 4;

/** The map with a 1 on each of these beats, and no restart that it can spare. */
export const withRestarts = (map, beats) => {
  const restarts = [];
  for (const beat of [...beats].sort((a, b) => a - b)) {
    const sinceLast = beat - (restarts.at(-1) ?? 0);
    if (sinceLast > 0 && sinceLast % COUNTS) restarts.push(beat);
  }
  return { ...map, restarts };
};

const renumbered = (anchors, first) =>
  anchors.map(([beat, ms]) => [beat - first, ms]);

/** The map in which another beat is beat 0. */
export const startingAt = (map, first) =>
  withRestarts(
    { ...map, anchors: renumbered(map.anchors, first) },
    map.restarts.map((beat) => beat - first),
  );

/** How many whole eights would fit between the song's start and its first 1. */
export const eightsBeforeStart = (map) =>
  Math.floor(-beatAtTime(map, 0) / COUNTS);

/** Every 1 some beats later, or earlier. */
export const withOnesMoved = (map, beats) => {
  const moved = { ...map, anchors: renumbered(map.anchors, beats) };
  // Or eight moves would carry the start of the music a whole eight along.
  const first = Math.max(0, eightsBeforeStart(map)) - eightsBeforeStart(moved);
  return startingAt(moved, beatOfEight(moved, first));
};

/** Goes the way that keeps the start in its eight, so that twice undoes it. */
export const withOneAndFiveSwapped = (map) => {
  const later = startingAt(map, COUNTS / 2);
  const goesBack =
    eightsBeforeStart(later) > Math.max(0, eightsBeforeStart(map));
  return withOnesMoved(map, (goesBack ? -COUNTS : COUNTS) / 2);
};

/**
 * The beat nearest to a time as a 1, and every other 1 moved alike. The same
 * map, if that beat is a 1.
 */
export const withOneThroughout = (map, ms) => {
  const late = countOfBeat(map, nearestBeat(map, ms)) - 1;
  if (!late) return map;
  const one = beatOfEight(map, nearestEight(map, ms));
  return withOnesMoved(map, nearestBeat(map, ms) - one);
};

/** As `withOneThroughout`, but the count before that beat is left alone. */
export const withOneFrom = (map, ms) => {
  const beat = nearestBeat(map, ms);
  if (countOfBeat(map, beat) === 1) return map;
  const others = map.restarts.filter(
    (restart) => Math.abs(restart - beat) >= SHORTEST_PHRASE,
  );
  return beat < COUNTS
    ? startingAt({ ...map, restarts: others }, beat)
    : withRestarts(map, [...others, beat]);
};

/** Each eight that is cut short: when it starts and ends, and its counts. */
export const shortPhrases = (map) =>
  map.restarts.map((beat) => {
    const counts = countOfBeat(map, beat - 1);
    return {
      counts,
      fromMs: timeOfBeat(map, beat - counts),
      restartMs: timeOfBeat(map, beat),
    };
  });

/** The count runs on through the restart at a time. */
export const withoutRestart = (map, ms) =>
  withRestarts(
    map,
    map.restarts.filter((beat) => beat !== nearestBeat(map, ms)),
  );

/** Eight 0 begins on the 1 nearest to a time. */
export const withStartAt = (map, ms) => {
  const nearest = nearestEight(map, ms);
  const eight = timeOfEight(map, nearest) < 0 ? nearest + 1 : nearest;
  return startingAt(map, beatOfEight(map, eight));
};
