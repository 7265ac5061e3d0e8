import {
  beatOfEight,
  eightOfBeat,
  nearestBeat,
  timeOfEight,
} from '../beats/index.js';
import { withBeatMap } from '../songs/index.js';

// Counted in beats: in ms, a swap of 1 and 5 would send edges both ways.
const carryEight = (eight, from, to) => {
  const beat = nearestBeat(to, timeOfEight(from, eight));
  const earlier = eightOfBeat(to, beat);
  const middle = (beatOfEight(to, earlier) + beatOfEight(to, earlier + 1)) / 2;
  const goesOn = beat === middle ? eight > earlier : beat > middle;
  return goesOn ? earlier + 1 : earlier;
};

/**
 * The song with other beats. Each edge of a section goes to the 1 that is now
 * nearest to its music, and every section keeps at least one eight.
 */
export const withNewBeats = (song, beatMap) => {
  const carry = (eight) => carryEight(eight, song.beatMap, beatMap);
  let endCount = 0;
  const sections = song.sections.map((section) => {
    const startCount = Math.max(endCount, carry(section.startCount));
    endCount = Math.max(startCount + 1, carry(section.endCount));
    return { ...section, startCount, endCount };
  });
  return { ...withBeatMap(song, beatMap), sections };
};
