import {
  calling,
  COUNTED,
  COUNTED_IN,
  stoppingOn,
  WITH_SILENCES,
} from '../examples.js';

const CLAVE = { parts: ['clave'] };
const DRUMS = ['salidor', 'tresDos'];
const NO_CATA = { parts: ['clave', ...DRUMS] };

export const rumba = {
  bpm: { beginner: 130, improver: 160, advanced: 190 },
  opensAt: { beginner: 1, improver: 2, advanced: 4 },
  freeLessons: 5,
  lessons: [
    {
      name: 'pulse',
      skill: 'pulse',
      help: 'voice',
      cards: [COUNTED, { parts: ['salidor'], ...COUNTED, marks: [4, 8] }],
      task: { mode: 'everyBeat' },
    },
    {
      name: 'clave',
      skill: 'clave',
      help: 'guide',
      cards: [
        { ...CLAVE, ...COUNTED },
        { ...CLAVE, ...COUNTED_IN, click: true },
      ],
      task: { mode: 'claveHits', piece: CLAVE },
    },
    {
      name: 'son-or-rumba',
      skill: 'clave',
      help: 'guide',
      cards: [
        { ...CLAVE, ...COUNTED_IN, click: true, claveType: 'son', marks: [4] },
        { ...CLAVE, ...COUNTED_IN, click: true, marks: [4] },
      ],
      task: {
        quiz: 'claveType',
        answers: ['son', 'rumba'],
        piece: { ...CLAVE, click: true },
      },
    },
    {
      name: 'one-or-five',
      skill: 'beat1',
      help: 'band',
      cards: [
        { parts: DRUMS, ...calling('oneFive') },
        { ...stoppingOn('one'), shows: DRUMS },
        { ...stoppingOn('five'), shows: DRUMS },
      ],
      task: { quiz: 'stop', answers: ['one', 'five'], piece: { shows: DRUMS } },
    },
    {
      name: 'mid-song',
      skill: 'beat1',
      help: 'arrangement',
      cards: [
        { ...calling('one'), enterAtBeat: 3, eights: 5, shows: NO_CATA.parts },
      ],
      task: {
        mode: 'onlyOne',
        piece: { eights: [{}, {}, {}, {}, NO_CATA, NO_CATA] },
      },
    },
    {
      name: 'silence',
      alsoOpenedBy: 'rumba-one-or-five',
      skill: 'silence',
      help: 'band',
      cards: [
        { parts: ['clave', 'cata'], ...COUNTED_IN },
        { ...WITH_SILENCES, shows: ['clave', 'cata'] },
      ],
      task: { mode: 'silent' },
    },
  ],
};
