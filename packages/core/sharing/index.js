export { planImport } from './plan.js';
export * from './read.js';
export { BASIC_FIELDS, MAX_SHARED_BYTES, SharedSongSchema } from './schema.js';
export * from './settle.js';
export { songFromShared } from './sharedSong.js';
export * from './write.js';
