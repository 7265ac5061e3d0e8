import {
  calling,
  COUNTED,
  COUNTED_IN,
  stoppingOn,
  WITH_SILENCES,
} from '../examples.js';

const MARCH = { parts: ['guira', 'kick', 'bass'] };
const TAMBORA = { parts: ['tambora'] };
const HARMONY = { shows: ['bass', 'piano'] };
const COMBO = { parts: ['tambora', 'guira', 'bass', 'piano'] };
const TRIO = { parts: ['tambora', 'guira', 'bass'] };

export const merengue = {
  bpm: { beginner: 112, improver: 130, advanced: 150 },
  opensAt: { beginner: 1, improver: 2, advanced: 4 },
  freeLessons: 3,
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
      ],
      task: { mode: 'on1', piece: TAMBORA, eights: 6 },
    },
    {
      name: 'one-or-five',
      skill: 'beat1',
      help: 'band',
      cards: [
        { parts: HARMONY.shows, ...calling('oneFive') },
        { ...HARMONY, ...stoppingOn('one') },
        { ...HARMONY, ...stoppingOn('five') },
      ],
      task: { quiz: 'stop', answers: ['one', 'five'], piece: HARMONY },
    },
    {
      name: 'silence',
      skill: 'silence',
      help: 'band',
      cards: [{ ...WITH_SILENCES, shows: ['tambora', 'guira'] }],
      task: { mode: 'silent' },
    },
    {
      name: 'mid-song',
      skill: 'beat1',
      help: 'arrangement',
      cards: [
        {
          ...calling('one'),
          eights: [TRIO, COMBO, {}, {}],
          shows: ['tambora', 'piano', 'sax'],
        },
        { ...calling('one'), enterAtBeat: 2, shows: ['tambora', 'piano'] },
      ],
      task: {
        mode: 'onlyOne',
        piece: { eights: [COMBO, COMBO, COMBO, COMBO, {}, {}, {}, {}] },
      },
    },
  ],
};
