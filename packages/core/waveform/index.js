export * from './outline.js';
export * from './peaks.js';
