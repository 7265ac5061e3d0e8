import * as en from './en/index.js';
import * as es from './es/index.js';

/** Each guide as a bundled asset, by language and id. Only Metro can load it. */
export const GUIDE_FILES = { en, es };
