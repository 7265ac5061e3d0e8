import {
  beatOfEight,
  countOfBeat,
  COUNTS,
  nearestBeat,
  nearestEight,
  timeOfEight,
} from '../beats/index.js';
import { withBeatMap } from '../songs/index.js';

const startingAt = (map, first) => ({
  ...map,
  anchors: map.anchors.map(([beat, ms]) => [beat - first, ms]),
  restarts: map.restarts.map((beat) => beat - first).filter((beat) => beat > 0),
});

// Each edge of a section goes to the 1 that is now nearest to its music.
const recounted = (song, beatMap) => {
  const carry = (eight) =>
    nearestEight(beatMap, timeOfEight(song.beatMap, eight) + 1);
  let endCount = 0;
  const sections = song.sections.map((section) => {
    const startCount = Math.max(endCount, carry(section.startCount));
    endCount = Math.max(startCount + 1, carry(section.endCount));
    return { ...section, startCount, endCount };
  });
  return { ...withBeatMap(song, beatMap), sections };
};

/**
 * The song with the beat nearest to a time as a 1, and all its other 1s moved
 * alike. The beats stay on the music. The same song, if that beat is a 1.
 */
export const withOneThroughout = (song, ms) => {
  const { beatMap } = song;
  const late = countOfBeat(beatMap, nearestBeat(beatMap, ms)) - 1;
  if (!late) return song;
  const move = late > COUNTS / 2 ? late - COUNTS : late;
  const moved = { ...startingAt(beatMap, move), restarts: beatMap.restarts };
  const firstEight = timeOfEight(moved, 0) < 0 ? 1 : 0;
  return recounted(song, startingAt(moved, beatOfEight(moved, firstEight)));
};

/** As `withOneThroughout`, but what comes before that beat is left alone. */
export const withOneOnwards = (song, ms) => {
  const { beatMap } = song;
  const beat = nearestBeat(beatMap, ms);
  if (beat <= 0 || countOfBeat(beatMap, beat) === 1) {
    return withOneThroughout(song, ms);
  }
  const restarts = [...beatMap.restarts, beat].sort((a, b) => a - b);
  return recounted(song, { ...beatMap, restarts });
};
