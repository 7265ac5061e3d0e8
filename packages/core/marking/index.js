export * from './draft.js';
export { offGridMs } from './grid.js';
export { shortPhrases, withOneFrom, withOneThroughout } from './ones.js';
export * from './repairs.js';
export * from './sections.js';
export * from './slip.js';
export * from './tempo.js';
