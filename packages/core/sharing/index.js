export * from './merge.js';
export * from './read.js';
export { MAX_SHARED_BYTES, SharedSongSchema } from './schema.js';
export * from './write.js';
