import { COUNTS } from '../beats/index.js';
import { wrap } from '../numbers/index.js';
import { msAfterAttack, msBeforeAttack } from './sound.js';

/** The counts that each pattern speaks. */
export const VOICE_PATTERNS = {
  one: [1],
  oneFive: [1, 5],
  steps: [1, 2, 3, 5, 6, 7],
  twoSix: [2, 6],
  all: [1, 2, 3, 4, 5, 6, 7, 8],
};

/** The name in a bank of a language's voice. */
export const voiceInstrument = (language) => `voice-${language}`;

/**
 * The words of a pattern on the beats, `{ ms, count }`, each with its vowel on
 * the beat. A word is said at ease where it has room before the next one, and
 * clipped where it has not. With `countTo: 4`, 5 to 8 are called 1 to 4.
 */
export const voiceStrokes = (
  beats,
  { language, pattern, countTo = COUNTS },
  bank,
) => {
  const clips = bank[voiceInstrument(language)];
  const clipOf = (pace, { count }) =>
    clips[`${pace}-${wrap(count - 1, countTo) + 1}`];

  return beats
    .filter(({ count }) => VOICE_PATTERNS[pattern].includes(count))
    .map((beat, index, spoken) => {
      const next = spoken[index + 1];
      const roomMs = (pace) =>
        next
          ? next.ms - beat.ms - msBeforeAttack(clipOf(pace, next))
          : Infinity;
      const fits = msAfterAttack(clipOf('long', beat)) <= roomMs('long');
      const sound = clipOf(fits ? 'long' : 'short', beat);
      return { sound, ms: beat.ms, holdMs: Math.max(0, roomMs('short')) };
    });
};
