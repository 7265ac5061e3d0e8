export * from './click.js';
export * from './mixer.js';
export { readInstrument, SAMPLE_RATE } from './sound.js';
export * from './voice.js';
export { encodeWav, encodeWavInTurns, readWav } from './wav.js';
