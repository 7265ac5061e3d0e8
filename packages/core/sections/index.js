export * from './colors.js';
export * from './edits.js';
export * from './extent.js';
export * from './format.js';
export * from './names.js';
export * from './openEnded.js';
export * from './overlaps.js';
export * from './suggestions.js';
