export { chordAtBeat, NATURALS } from './chords.js';
export { GROOVES, partsOf } from './grooves.js';
export { lettersOf, slotsOfEight, strikesIn } from './notation.js';
export { notesOf } from './notes.js';
export { eightsOf, layoutOf } from './piece.js';
export * from './render.js';
export * from './rows.js';
