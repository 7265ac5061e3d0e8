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

const BELLS = { variant: 'bells' };
const CLAVE = { parts: ['clave'] };
const CLAVE_AND_TUNE = { shows: ['clave', 'trumpet'] };
const CONGA = { parts: ['conga'] };
const DRUMS = { parts: ['conga', 'bongo'] };
const THREE_TWO = { claveDirection: '3-2' };
const TRIO = {
  parts: ['conga', 'piano', 'trumpet'],
  shows: ['conga', 'trumpet'],
};
const VERSE = [{}, {}, {}, BREAK_ON_FIVE];

export const salsa = {
  bpm: { beginner: 140, improver: 164, advanced: 188 },
  opensAt: { beginner: 1, improver: 3, advanced: 9 },
  freeLessons: 8,
  lessons: [
    {
      name: 'pulse',
      skill: 'pulse',
      help: 'voice',
      cards: [
        { ...DRUMS, ...COUNTED },
        { parts: ['bongo'], ...COUNTED_IN },
      ],
      task: { mode: 'everyBeat', piece: DRUMS },
    },
    {
      name: 'full-band',
      skill: 'pulse',
      help: 'voice',
      cards: [
        { ...BELLS, ...COUNTED, parts: ['bongo'], marks: [1, 3, 5, 7] },
        { ...BELLS, ...calling('oneFive'), shows: ['bongo', 'piano', 'bass'] },
      ],
      task: { mode: 'everyBeat', piece: BELLS, voice: 'oneFive' },
    },
    {
      name: 'beat-one',
      skill: 'beat1',
      help: 'guide',
      cards: [
        { ...CONGA, ...COUNTED_IN, marks: [4, 8] },
        { ...CONGA, ...calling('oneFive') },
      ],
      task: { mode: 'on1', piece: CONGA, eights: 6 },
    },
    {
      name: 'one-or-five',
      skill: 'beat1',
      help: 'guide',
      cards: [
        { ...tuneOver('salsa'), ...TRIO, ...calling('oneFive') },
        { ...tuneRestingOnFive('salsa'), ...TRIO, ...stoppingOn('one') },
        { ...tuneRestingOnFive('salsa'), ...TRIO, ...stoppingOn('five') },
      ],
      task: {
        quiz: 'stop',
        answers: ['one', 'five'],
        hasTune: true,
        piece: TRIO,
      },
    },
    {
      name: 'bass',
      skill: 'beat1',
      help: 'band',
      cards: [
        { parts: ['conga', 'bass'], ...calling('oneFive') },
        {
          ...tuneOver('salsa'),
          ...calling('one'),
          shows: ['conga', 'bass', 'trumpet'],
        },
      ],
      task: { mode: 'onlyOne', piece: tuneOver('salsa') },
    },
    {
      name: 'mid-song',
      skill: 'beat1',
      help: 'arrangement',
      cards: [
        {
          ...tuneOver('salsa'),
          ...calling('one'),
          enterAtBeat: 2,
          shows: TRIO.shows,
        },
        {
          ...tuneOver('salsa', [{}, BREAK_ON_FIVE, BELLS, BELLS]),
          ...calling('one'),
          shows: ['bongo', 'timbales'],
        },
      ],
      task: {
        mode: 'onlyOne',
        piece: tuneOver('salsa', [...VERSE, BELLS, BELLS, BELLS, BELLS]),
      },
    },
    {
      name: 'son-clave',
      alsoOpenedBy: 'salsa-one-or-five',
      skill: 'clave',
      help: 'guide',
      cards: [
        { ...CLAVE, ...COUNTED },
        { ...CLAVE, ...COUNTED_IN, click: true },
      ],
      task: { mode: 'claveHits', piece: CLAVE },
    },
    {
      name: 'direction',
      skill: 'claveDirection',
      help: 'guide',
      cards: [
        { ...CLAVE, ...COUNTED_IN, marks: [1] },
        { ...CLAVE, ...COUNTED_IN, ...THREE_TWO, marks: [1] },
      ],
      task: { quiz: 'claveDirection', answers: ['2-3', '3-2'], piece: CLAVE },
    },
    {
      name: 'on-two',
      alsoOpenedBy: 'salsa-bass',
      skill: 'pulse',
      help: 'band',
      cards: [
        { ...CONGA, ...calling('twoSix') },
        { ...calling('twoSix'), shows: ['clave', 'conga'] },
      ],
      task: { mode: 'on2', eights: 6 },
    },
    {
      name: 'band-clave',
      skill: 'clave',
      help: 'band',
      cards: [
        { ...THREE_TWO, ...COUNTED_IN, parts: ['clave', 'piano'] },
        { ...THREE_TWO, ...COUNTED_IN, shows: ['clave', 'timbales', 'piano'] },
      ],
      task: { mode: 'claveHits', piece: THREE_TWO },
    },
    {
      name: 'silence',
      skill: 'silence',
      help: 'band',
      cards: [
        {
          ...COUNTED,
          eights: [{}, BREAK_ON_FIVE, {}],
          shows: ['conga', 'piano'],
          marks: [5],
        },
        { ...WITH_SILENCES, shows: ['conga', 'bongo'] },
      ],
      task: { mode: 'silent' },
    },
    {
      name: 'direction-by-ear',
      skill: 'claveDirection',
      help: 'arrangement',
      cards: [
        { ...tuneOver('salsa'), ...calling('one'), ...CLAVE_AND_TUNE },
        {
          ...tuneOver('salsa'),
          ...calling('one'),
          ...CLAVE_AND_TUNE,
          ...THREE_TWO,
        },
      ],
      task: {
        quiz: 'claveDirection',
        answers: ['2-3', '3-2'],
        hasTune: true,
        piece: CLAVE_AND_TUNE,
      },
    },
  ],
};
