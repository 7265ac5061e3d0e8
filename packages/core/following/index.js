export { finish } from './finish.js';
export { followBeats } from './follow.js';
export { fitLine } from './line.js';
export { fitOnes } from './ones.js';
export { ANALYSIS_RATE, measureOnsets } from './onsets.js';
export { readTaps } from './taps.js';
