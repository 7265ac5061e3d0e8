export * from './chunks.js';
export * from './click.js';
export * from './mixer.js';
export * from './mp3.js';
export * from './mp3Frames.js';
export * from './readers.js';
export { cutChannels, framesIn, readInstrument, SAMPLE_RATE } from './sound.js';
export * from './voice.js';
export {
  createWav,
  encodeWav,
  encodeWavInSteps,
  readWav,
  WAV_HEADER_BYTES,
} from './wav.js';
