import { claveBeats, GROOVES } from '../band/index.js';

/** The modes that the Tap Trainer offers. Lessons have three more. */
export const TRAINER_MODES = [
  'on1',
  'on2',
  'contratiempo',
  'sonTiming',
  'claveHits',
  'silent',
];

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

export const hasClave = (dance) => Boolean(GROOVES[dance].claveDirection);

/** The counts to tap on. 2.5 is the "and" of 2. */
export const targetCounts = ({ mode, clave, counts }) => {
  if (mode === 'chosenCounts') return counts;
  return mode === 'claveHits'
    ? claveBeats(clave ?? {}).map((beat) => beat + 1)
    : FIXED_COUNTS[mode];
};
