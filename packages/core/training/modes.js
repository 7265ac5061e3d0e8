import { claveBeats } from '../band/index.js';

export const MAIN_MODES = ['on1', 'on2', 'contratiempo', 'claveHits', 'silent'];

// Musicians mean the first by contratiempo, and dancers the second.
export const CONTRATIEMPO_MODES = ['contratiempo', 'sonTiming'];

/** The modes that the Tap Trainer offers. Lessons have more. */
export const TRAINER_MODES = [...MAIN_MODES, 'sonTiming'];

const EVERY_COUNT = [1, 2, 3, 4, 5, 6, 7, 8];

const FIXED_COUNTS = {
  on1: [1, 5],
  on2: [2, 6],
  contratiempo: EVERY_COUNT.map((count) => count + 0.5),
  sonTiming: [2, 3, 4, 6, 7, 8],
  silent: EVERY_COUNT,
  everyBeat: EVERY_COUNT,
  onlyOne: [1],
};

/** The counts to tap on. 2.5 is the "and" of 2. */
export const targetCounts = ({ mode, clave = {} }) =>
  mode === 'claveHits'
    ? claveBeats(clave).map((beat) => beat + 1)
    : FIXED_COUNTS[mode];

/** What to listen for: the dance's cue for 1 and 5, or advice for the mode. */
export const tipFor = ({ mode, song, piece }) => {
  const { dance } = song ?? piece;
  if (mode === 'on2' && dance === 'salsa') return 'slap';
  return mode === 'on1' || mode === 'on2' ? dance : mode;
};
