import {
  countOfBeat,
  COUNTS,
  nearestBeat,
  timeOfBeat,
} from '@unocho/core/beats';
import { range } from '@unocho/core/numbers';

/** The true beats that a map misses or gives the wrong count, by their index. */
export const beatsOffCount = (
  beatMap,
  beats,
  { withinMs = 70, countOf = (index) => (index % COUNTS) + 1 } = {},
) =>
  range(beats.length).filter((index) => {
    const beat = nearestBeat(beatMap, beats[index]);
    return (
      Math.abs(timeOfBeat(beatMap, beat) - beats[index]) > withinMs ||
      countOfBeat(beatMap, beat) !== countOf(index)
    );
  });
