/*
 * Unocho cannot hear a music app, so the dancer joins a link song with a tap
 * that stands for one beat of its map. If that beat was only guessed, the rest
 * of the song is counted from the wrong place. These rules keep that from
 * happening.
 */

export * from './countIn.js';
export * from './joinPlaces.js';
export * from './opening.js';
