export * from './colors.js';
export * from './overlaps.js';
