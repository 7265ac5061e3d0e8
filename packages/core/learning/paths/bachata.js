import {
  BREAK_ON_FIVE,
  calling,
  COUNTED,
  COUNTED_IN,
  stoppingOn,
  tuneOver,
  tuneRestingOnFive,
  WITH_SILENCES,
} from '../examples.js';

const BONGO = { parts: ['bongo'] };
const GUITARS = { parts: ['segunda', 'requinto'] };
const MAJAO = { variant: 'majao' };
const PERCUSSION = ['bongo', 'guira'];
const RHYTHM = { parts: [...PERCUSSION, 'bass'] };
const VERSE = [{}, {}, {}, BREAK_ON_FIVE];

export const bachata = {
  bpm: { beginner: 108, improver: 122, advanced: 136 },
  opensAt: { beginner: 1, improver: 2, advanced: 5 },
  freeLessons: 4,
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
        { ...tuneOver('bachata'), ...GUITARS, ...calling('oneFive') },
        { ...tuneRestingOnFive('bachata'), ...GUITARS, ...stoppingOn('five') },
        { ...tuneRestingOnFive('bachata'), ...GUITARS, ...stoppingOn('one') },
      ],
      task: {
        quiz: 'stop',
        answers: ['one', 'five'],
        hasTune: true,
        piece: GUITARS,
      },
    },
    {
      name: 'mid-song',
      skill: 'beat1',
      help: 'arrangement',
      cards: [
        {
          ...tuneOver('bachata'),
          ...calling('one'),
          enterAtBeat: 3,
          shows: ['bongo', 'requinto'],
        },
        {
          ...tuneOver('bachata', [{}, BREAK_ON_FIVE, MAJAO, MAJAO]),
          ...calling('one'),
          shows: PERCUSSION,
        },
      ],
      task: {
        mode: 'onlyOne',
        piece: tuneOver('bachata', [...VERSE, MAJAO, MAJAO, MAJAO, MAJAO]),
      },
    },
    {
      name: 'majao',
      alsoOpenedBy: 'bachata-one-or-five',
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
  ],
};
