export { findMapsFor } from './classSet.js';
export { isUsable, lineUp } from './lineUp.js';
export { makeSignature } from './signature.js';
