export * from './merge.js';
export * from './savedFile.js';
export { SET_ASIDE_FOLDER } from './setAside.js';
