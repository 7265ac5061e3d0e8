export { drawingsOf, pieceOfExample, placeInExample } from './examples.js';
export * from './excerpts.js';
export * from './guides.js';
export * from './lessons.js';
export * from './quiz.js';
export * from './results.js';
export * from './standing.js';
export * from './tapTask.js';
