import {
  calling,
  COUNTED,
  COUNTED_IN,
  stoppingOn,
  tuneOver,
  tuneRestingOnFive,
  WITH_SILENCES,
} from '../examples.js';

const MARCH = { parts: ['guira', 'kick', 'bass'] };
const TAMBORA = { parts: ['tambora'] };
const SAX = { shows: ['tambora', 'sax'] };
const COMBO = { parts: ['tambora', 'guira', 'bass', 'piano'] };
const TRIO = { parts: ['tambora', 'guira', 'bass'] };
const NO_PIANO = { parts: [...TRIO.parts, 'sax'] };

export const merengue = {
  bpm: { beginner: 112, improver: 130, advanced: 150 },
  opensAt: { beginner: 1, improver: 2, advanced: 5 },
  freeLessons: 4,
  lessons: [
    {
      name: 'pulse',
      skill: 'pulse',
      help: 'voice',
      cards: [
        { parts: ['kick', 'bass'], ...COUNTED },
        { ...MARCH, ...COUNTED },
      ],
      task: { mode: 'everyBeat', piece: MARCH },
    },
    {
      name: 'tambora',
      skill: 'beat1',
      help: 'guide',
      cards: [
        { ...TAMBORA, ...COUNTED_IN, marks: [4, 8] },
        { ...TAMBORA, ...calling('oneFive') },
        { ...TAMBORA, ...calling('oneFive'), variant: 'maco' },
      ],
      task: { mode: 'on1', piece: TAMBORA, eights: 6 },
    },
    {
      name: 'one-or-five',
      skill: 'beat1',
      help: 'band',
      cards: [
        {
          ...tuneOver('merengue'),
          ...SAX,
          ...calling('oneFive'),
          parts: ['tambora', 'bass', 'sax'],
        },
        { ...tuneRestingOnFive('merengue'), ...SAX, ...stoppingOn('one') },
        { ...tuneRestingOnFive('merengue'), ...SAX, ...stoppingOn('five') },
      ],
      task: {
        quiz: 'stop',
        answers: ['one', 'five'],
        hasTune: true,
        piece: SAX,
      },
    },
    {
      name: 'mid-song',
      skill: 'beat1',
      help: 'arrangement',
      cards: [
        {
          ...tuneOver('merengue', [TRIO, COMBO, {}, {}]),
          ...calling('one'),
          shows: ['tambora', 'piano', 'sax'],
        },
        { ...tuneOver('merengue'), ...SAX, ...calling('one'), enterAtBeat: 2 },
      ],
      task: {
        mode: 'onlyOne',
        piece: tuneOver('merengue', [NO_PIANO, NO_PIANO, {}, {}, {}, {}]),
      },
    },
    {
      name: 'silence',
      alsoOpenedBy: 'merengue-one-or-five',
      skill: 'silence',
      help: 'band',
      cards: [{ ...WITH_SILENCES, shows: ['tambora', 'guira'] }],
      task: { mode: 'silent' },
    },
  ],
};
