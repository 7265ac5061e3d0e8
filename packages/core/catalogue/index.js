export * from './entry.js';
export * from './manifest.js';
export * from './shelf.js';
