import { calling, COUNTED, COUNTED_IN, WITH_SILENCES } from '../examples.js';

// The bass shares the syncopated kick's rhythm, and would hide which one plays.
const NO_BASS = { parts: ['kick', 'rim', 'hats', 'keys'] };
const NO_DRUMS = { parts: ['bass', 'keys'] };
const KEYS = { parts: ['keys'] };
const SYNCOPATED = { variant: 'syncopated' };

export const kizomba = {
  bpm: { beginner: 80, improver: 90, advanced: 102 },
  opensAt: { beginner: 1, improver: 2, advanced: 5 },
  freeLessons: 4,
  lessons: [
    {
      name: 'pulse',
      skill: 'pulse',
      help: 'voice',
      cards: [
        { parts: ['kick', 'keys'], ...COUNTED, shows: ['kick'] },
        { parts: ['kick', 'rim'], ...COUNTED },
      ],
      task: { mode: 'everyBeat', piece: NO_BASS },
    },
    {
      name: 'chords',
      skill: 'beat1',
      help: 'guide',
      cards: [
        { parts: ['kick', 'rim'], ...COUNTED_IN, marks: [1, 3, 5, 7] },
        { ...KEYS, ...calling('oneFive') },
      ],
      task: { mode: 'onlyOne', piece: KEYS },
    },
    {
      name: 'kick',
      skill: 'pulse',
      help: 'band',
      cards: [
        { ...NO_BASS, ...COUNTED_IN, shows: ['kick'] },
        { ...NO_BASS, ...COUNTED_IN, ...SYNCOPATED, shows: ['kick'] },
      ],
      task: {
        quiz: 'variant',
        answers: ['straight', 'syncopated'],
        piece: NO_BASS,
      },
    },
    {
      name: 'mid-song',
      skill: 'beat1',
      help: 'arrangement',
      cards: [
        {
          ...calling('one'),
          enterAtBeat: 2,
          eights: [NO_DRUMS, NO_DRUMS, {}, {}],
          shows: ['kick', 'keys'],
        },
      ],
      task: {
        mode: 'onlyOne',
        piece: {
          eights: [{}, {}, {}, {}, NO_DRUMS, NO_DRUMS, SYNCOPATED, SYNCOPATED],
        },
      },
    },
    {
      name: 'syncopation',
      alsoOpenedBy: 'kizomba-kick',
      skill: 'pulse',
      help: 'band',
      cards: [
        { ...SYNCOPATED, ...COUNTED, shows: ['kick'], marks: [2, 4, 6, 8] },
      ],
      task: { mode: 'everyBeat', piece: SYNCOPATED },
    },
    {
      name: 'silence',
      skill: 'silence',
      help: 'band',
      cards: [
        { ...COUNTED, eights: [{}, KEYS, {}], shows: ['kick', 'keys'] },
        { ...WITH_SILENCES, shows: ['kick', 'keys'] },
      ],
      task: { mode: 'silent' },
    },
  ],
};
