export * from './log.js';
export * from './problem.js';
