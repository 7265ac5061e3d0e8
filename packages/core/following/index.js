export { followBeats } from './follow.js';
export { fitLine } from './line.js';
export { BANDS, createOctaveMeter, frameSamplesAt } from './octaves.js';
export { fitOnes } from './ones.js';
export { measureOnsets } from './onsets.js';
export { readTaps } from './taps.js';
