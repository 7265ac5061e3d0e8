export { audioPathOf, EntrySchema } from './entry.js';
export * from './manifest.js';
export * from './shelf.js';
