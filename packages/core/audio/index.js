export * from './chunks.js';
export * from './click.js';
export * from './mixer.js';
export { framesIn, readInstrument, SAMPLE_RATE } from './sound.js';
export * from './voice.js';
export { createWav, encodeWav, encodeWavInSteps, readWav } from './wav.js';
