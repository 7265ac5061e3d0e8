export * from './face.js';
export * from './feed.js';
