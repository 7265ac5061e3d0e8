export { findMapsFor } from './classSet.js';
export { isUsable, lineUp, misfitOf, replaceOnAudio } from './lineUp.js';
export { makeSignature } from './signature.js';
