export * from './decoding.js';
export * from './outline.js';
export * from './peaks.js';
