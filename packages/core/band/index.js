export { chordAtBeat, NATURALS } from './chords.js';
export * from './clave.js';
export { BAND_TEMPO, GROOVES, partsOf } from './grooves.js';
export { lettersOf, slotsOfEight, strikesIn } from './notation.js';
export { notesOf } from './notes.js';
export { eightsOf, isInMutedBar, layoutOf } from './piece.js';
export * from './render.js';
export * from './rows.js';
export * from './tunes.js';
