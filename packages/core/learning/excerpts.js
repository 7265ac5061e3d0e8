import { timeOfEight } from '../beats/index.js';

const EIGHTS_BEFORE = 1;
// A phrase of four eights, and the 1 that it leads to.
const EIGHTS_AFTER = 5;

/** The way into a song's section as `{ startMs, endMs }`, or null with none. */
export const spanOfExcerpt = ({ beatMap, sections }, sectionName) => {
  const section = sections.find(({ name }) => name === sectionName);
  if (!section) return null;
  return {
    startMs: Math.max(
      0,
      timeOfEight(beatMap, section.startCount - EIGHTS_BEFORE),
    ),
    endMs: timeOfEight(beatMap, section.startCount + EIGHTS_AFTER),
  };
};
