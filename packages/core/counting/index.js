export * from './beatCounter.js';
export * from './captions.js';
export * from './loops.js';
export * from './places.js';
export * from './session.js';
export * from './voiceClip.js';
