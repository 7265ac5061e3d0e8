export * from './savedFile.js';
