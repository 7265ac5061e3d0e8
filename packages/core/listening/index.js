export { measureFeatures } from './features.js';
export { followTaps } from './followTaps.js';
export { proposeMap } from './proposal.js';
export { suggestSections } from './sections.js';
