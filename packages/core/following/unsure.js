import { timeOfBeat } from '../beats/index.js';

export const findUnsure = (heard, grid) => {
  const unsure = [];
  let last = null;
  heard.forEach(({ match }, beat) => {
    if (!match) return;
    if (last !== null && beat - last > 4) {
      unsure.push({
        fromMs: Math.round(timeOfBeat(grid, last)),
        toMs: Math.round(timeOfBeat(grid, beat)),
        reason: 'break',
      });
    }
    last = beat;
  });
  return unsure;
};
