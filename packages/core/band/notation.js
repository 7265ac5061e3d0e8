import { COUNTS } from '../beats/index.js';

/*
 * A pattern is one eight, a character to a slot: 16 slots are "1 & 2 & …", and
 * 32 are "1 e & a …". A letter strikes, `-` holds, and `.` rests. Spaces are
 * only for the eye.
 */

export const REST = '.';
const HOLD = '-';

export const lettersOf = (pattern) => [...pattern.replaceAll(' ', '')];

/** The same rhythm on the other side of the clave. */
export const swapBars = (letters) => [
  ...letters.slice(letters.length / 2),
  ...letters.slice(0, letters.length / 2),
];

/** Gives each letter its beat in an eight. A short eight drops the last ones. */
export const slotsOfEight = (letters, { firstBeat, counts }) => {
  const beats = COUNTS / letters.length;
  return letters.slice(0, Math.ceil(counts / beats)).map((letter, index) => ({
    letter,
    beat: firstBeat + index * beats,
    beats,
  }));
};

/** The slots that strike, each lengthened by the holds that follow it. */
export const strikesIn = (slots) => {
  const runs = [];
  for (const slot of slots) {
    if (slot.letter !== HOLD) runs.push({ ...slot });
    else if (runs.length) runs.at(-1).beats += slot.beats;
  }
  return runs.filter(({ letter }) => letter !== REST);
};
