export * from './beatCounter.js';
export * from './places.js';
