import { BAR_BEATS, COUNTS } from '../beats/index.js';

// Listening works in half beats, since at first a beat and its "and" look alike.
export const BEAT = 2;
export const BAR = BAR_BEATS * BEAT;
export const EIGHT = COUNTS * BEAT;
