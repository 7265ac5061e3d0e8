export * from './audioFile.js';
export * from './dances.js';
export * from './fileSize.js';
export * from './format.js';
export * from './links.js';
export * from './schema.js';
export * from './search.js';
export * from './song.js';
