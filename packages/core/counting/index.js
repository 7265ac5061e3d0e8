export * from './beatCounter.js';
export * from './loops.js';
export * from './places.js';
