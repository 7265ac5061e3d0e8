import { partsOf } from './grooves.js';
import { REQUINTO, SAX, TRUMPET } from './instruments.js';

// A soloist is about as loud as the rest of the band together.
const solo = (player, level, always) => ({
  ...player,
  level,
  patterns: { always },
});

/*
 * A groove always has its home chord on 1, and real songs do not. A tune marks
 * the 1 as a singer does: its line sets off there, runs through the 5, and
 * takes a breath on 7 and 8.
 *
 *   line    the settings that add the line to a piece
 *   home    the restful chord
 *   away    two tense chords, in the order in which songs visit them
 */
export const TUNES = {
  salsa: {
    line: {
      guests: {
        trumpet: solo(TRUMPET, 0.7, '4-4-3-23 -21-....'),
      },
      parts: [...partsOf('salsa'), 'trumpet'],
    },
    home: 'Am',
    away: ['Dm', 'E7'],
  },
  bachata: {
    line: { guests: { requinto: solo(REQUINTO, 0.7, '4-434-32 321-....') } },
    home: 'Em',
    away: ['Am', 'B7'],
  },
  merengue: {
    line: {
      guests: {
        sax: solo(SAX, 0.75, '4-.4 4-3- 4-.3 2-3- .2-2 1-.. .... ....'),
      },
    },
    home: 'C',
    away: ['F', 'G7'],
  },
};
