import {
  beatAtTime,
  beatOfEight,
  COUNTS,
  eightOfBeat,
  nearestBeat,
  timeOfEight,
} from '../beats/index.js';
import { EDGES } from '../sections/index.js';
import { withBeatMap } from '../songs/index.js';

// The nearest 1 is half an eight away at most, unless the eights have grown or
// the music now starts later.
const FARTHEST_CARRY_BEATS = COUNTS / 2 + 1;

// Counted in beats: in ms, a swap of 1 and 5 would send edges both ways.
const carryEight = (eight, from, to) => {
  const beat = nearestBeat(to, timeOfEight(from, eight));
  const earlier = eightOfBeat(to, beat);
  const middle = (beatOfEight(to, earlier) + beatOfEight(to, earlier + 1)) / 2;
  const goesOn = beat === middle ? eight === earlier + 1 : beat > middle;
  return goesOn ? earlier + 1 : earlier;
};

/**
 * The sections on other beats. Each edge goes to the 1 that is now nearest to
 * its music. A section whose music has no eight left is left out, so that it
 * never pushes the others off theirs.
 */
export const carrySections = ({ beatMap: from, sections }, to) => {
  let endCount = 0;
  return sections.flatMap((section) => {
    const carry = (edge) => carryEight(section[edge], from, to);
    const startCount = Math.max(endCount, carry('startCount'));
    const musicEnd = nearestBeat(to, timeOfEight(from, section.endCount));
    if (beatOfEight(to, startCount) >= musicEnd) return [];
    endCount = Math.max(startCount + 1, carry('endCount'));
    return { ...section, startCount, endCount };
  });
};

/** The song with other beats, and its sections carried onto them. */
export const withNewBeats = (song, beatMap) => ({
  ...withBeatMap(song, beatMap),
  sections: carrySections(song, beatMap),
});

/** The sections that other beats would remove, and those they would move off their music. */
export const displacedSections = (song, beatMap) => {
  const carried = carrySections(song, beatMap);
  const twinOf = ({ id }) => carried.find((each) => each.id === id);
  const hasMoved = (section) =>
    EDGES.some((edge) => {
      const ms = timeOfEight(beatMap, twinOf(section)[edge]);
      const was = beatOfEight(song.beatMap, section[edge]);
      return (
        Math.abs(beatAtTime(song.beatMap, ms) - was) > FARTHEST_CARRY_BEATS
      );
    });
  return {
    removed: song.sections.filter((section) => !twinOf(section)),
    moved: song.sections.filter(twinOf).filter(hasMoved),
  };
};
