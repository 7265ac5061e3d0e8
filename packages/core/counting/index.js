export * from './beatCounter.js';
export * from './places.js';
export * from './resync.js';
