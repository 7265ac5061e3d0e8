import {
  beatAtTime,
  beatOfEight,
  countsInEight,
  eightAtTime,
  timeOfBeat,
  timeOfEight,
} from '../beats/index.js';
import { availabilityOf } from '../catalogue/index.js';
import { songLengthMs } from '../songs/index.js';

export const NUDGE_STEP_MS = 10;
export const MOST_NUDGE_MS = 500;
export const SPEED_PERCENTS = { least: 50, most: 125, step: 5 };

// A link does not say how long its song is, and its map may stop short of that.
const LONGEST_LINK_MS = 15 * 60_000;

/** When the count of a song in another app stops by itself. */
export const countEndMs = (song) =>
  song.durationMs ?? Math.max(LONGEST_LINK_MS, songLengthMs(song));

/**
 * When the count of a song in another app stops being practice: at the end of
 * its map, or with the count on screen, not before a usual song would be over.
 */
export const practiceEndMs = (song, { isOnScreen }) =>
  Math.max(
    songLengthMs(song),
    isOnScreen ? songLengthMs({ ...song, sections: [] }) : 0,
  );

/** The eight of the first 1 at or after a time. */
export const comingEight = (map, ms) =>
  Math.max(0, eightAtTime(map, ms - 1) + 1);

/** The 1 of a later eight, or of an earlier one. */
export const skipEights = (map, ms, eights) =>
  // A player can land a hair before the 1 that it was sent to.
  timeOfEight(map, eightAtTime(map, ms + 1) + eights);

/**
 * The same count in another eight, so that the count keeps its phase. An eight
 * that is too short to have that count is passed over.
 */
export const sameCountIn = (map, ms, eight) => {
  const current = eightAtTime(map, ms);
  const beatsIn = beatAtTime(map, ms) - beatOfEight(map, current);
  let target = eight;
  while (countsInEight(map, target) <= beatsIn) {
    target += Math.sign(eight - current);
  }
  return timeOfBeat(map, beatOfEight(map, target) + beatsIn);
};

export const sectionAfter = ({ sections }, eight) =>
  sections.find(({ startCount }) => startCount > eight);

/** Like a player's Previous: this section again, or in its first eight, the last. */
export const sectionBefore = ({ sections }, eight) =>
  sections.findLast(({ startCount }) => startCount < eight);

/** Where to start so that a section has an eight of lead-in. */
export const leadInMs = ({ beatMap }, { startCount }) =>
  Math.max(0, timeOfEight(beatMap, startCount - 1));

/** The next of `songs`, going round, that is of the same dance and plays in the app. */
export const songAfter = (song, songs, isLocked) => {
  const place = songs.findIndex(({ id }) => id === song.id);
  const canFollow = (other) =>
    other.id !== song.id &&
    other.dance === song.dance &&
    other.beatMap &&
    availabilityOf(other, { isLocked: isLocked(other) }) === 'ready';
  return [...songs.slice(place + 1), ...songs].find(canFollow) ?? null;
};
