import {
  BREAK_ON_FIVE,
  calling,
  COUNTED,
  COUNTED_IN,
  stoppingOn,
  WITH_SILENCES,
} from '../examples.js';

const BONGO = { parts: ['bongo'] };
const MAJAO = { variant: 'majao' };
const PERCUSSION = ['bongo', 'guira'];
const RHYTHM = { parts: [...PERCUSSION, 'bass'] };
const SEGUNDA = { parts: ['segunda'] };

export const bachata = {
  bpm: { beginner: 108, improver: 122, advanced: 136 },
  opensAt: { beginner: 1, improver: 2, advanced: 4 },
  freeLessons: 3,
  lessons: [
    {
      name: 'pulse',
      skill: 'pulse',
      help: 'voice',
      cards: [
        { parts: ['guira'], ...COUNTED },
        { ...RHYTHM, ...COUNTED, marks: [4, 8] },
      ],
      task: { mode: 'everyBeat', piece: RHYTHM },
    },
    {
      name: 'bongo',
      skill: 'beat1',
      help: 'guide',
      cards: [
        { ...BONGO, ...COUNTED_IN, marks: [4, 8] },
        { parts: ['bongo', 'bass'], ...calling('oneFive') },
      ],
      task: { mode: 'on1', piece: BONGO, eights: 6 },
    },
    {
      name: 'one-or-five',
      skill: 'beat1',
      help: 'guide',
      cards: [
        { ...SEGUNDA, ...calling('oneFive') },
        { ...SEGUNDA, ...stoppingOn('five') },
        { ...SEGUNDA, ...stoppingOn('one') },
      ],
      task: { quiz: 'stop', answers: ['one', 'five'], piece: SEGUNDA },
    },
    {
      name: 'majao',
      skill: 'pulse',
      help: 'band',
      cards: [
        { ...COUNTED_IN, parts: PERCUSSION },
        { ...COUNTED_IN, ...MAJAO, parts: PERCUSSION },
        { eights: [{}, {}, MAJAO, MAJAO], shows: PERCUSSION },
      ],
      task: {
        quiz: 'variant',
        answers: ['derecho', 'majao'],
        piece: { shows: PERCUSSION },
      },
    },
    {
      name: 'silence',
      skill: 'silence',
      help: 'band',
      cards: [{ ...WITH_SILENCES, shows: PERCUSSION, marks: [4, 8] }],
      task: { mode: 'silent' },
    },
    {
      name: 'mid-song',
      skill: 'beat1',
      help: 'arrangement',
      cards: [
        { ...calling('one'), enterAtBeat: 3, shows: ['bongo', 'segunda'] },
        {
          ...calling('one'),
          eights: [{}, BREAK_ON_FIVE, MAJAO, MAJAO],
          shows: PERCUSSION,
        },
      ],
      task: {
        mode: 'onlyOne',
        piece: {
          eights: [{}, {}, {}, BREAK_ON_FIVE, MAJAO, MAJAO, MAJAO, MAJAO],
        },
      },
    },
  ],
};
