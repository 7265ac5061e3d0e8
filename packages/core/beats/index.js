export * from './beatMap.js';
export * from './bounces.js';
export * from './eights.js';
export * from './position.js';
export * from './schema.js';
export * from './tempo.js';
