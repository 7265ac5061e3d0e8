export * from './dances.js';
export * from './schema.js';
export * from './song.js';
