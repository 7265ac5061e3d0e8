export { followBeats } from './follow.js';
export { fitLine } from './line.js';
export { fitOnes } from './ones.js';
export { measureOnsets } from './onsets.js';
export { readTaps } from './taps.js';
