export * from './draft.js';
export * from './grid.js';
export {
  withOneFrom,
  withOnesMoved,
  withOneThroughout,
  withStartAt,
} from './ones.js';
export * from './sections.js';
export * from './slip.js';
export * from './tempo.js';
