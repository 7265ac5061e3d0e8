export { mixRound } from './audio.js';
export * from './choices.js';
export { markTaps, ON_TIME_MS } from './marks.js';
export * from './modes.js';
export { planRound, stageAt } from './plan.js';
export * from './score.js';
export * from './session.js';
export * from './setup.js';
