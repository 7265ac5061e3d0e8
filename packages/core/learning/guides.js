import {
  BREAK_ON_FIVE,
  calling,
  COUNTED,
  COUNTED_IN,
  exampleOf,
  tuneOver,
} from './examples.js';

export const TOPICS = ['musicality', 'instruments', 'history'];

// A little under the dance floor's tempo, so that the eye can follow.
const band = (dance, bpm) => (fields) => exampleOf({ dance, bpm, ...fields });
const salsa = band('salsa', 156);
const bachata = band('bachata', 120);
const merengue = band('merengue', 124);
const kizomba = band('kizomba', 88);
const rumba = band('rumba', 164);

/** The first section of that name in a catalogue song. */
const excerpt = (songId, section) => ({ songId, section });

const BELLS = { variant: 'bells' };
const CLAVE = { parts: ['clave'], ...COUNTED_IN, click: true };
const CONGA_AND_PIANO = { shows: ['conga', 'piano'] };
const THREE_TWO = { claveDirection: '3-2' };

/** A guide's Markdown calls for an example by name: `![caption](name)`. */
export const GUIDES = [
  {
    id: 'counting',
    topic: 'musicality',
    examples: {
      pulse: salsa({
        ...BELLS,
        ...COUNTED,
        shows: ['bongo'],
        marks: [1, 3, 5, 7],
      }),
      bar: salsa({ parts: ['conga'], ...calling('oneFive') }),
      eight: salsa({
        ...tuneOver('salsa'),
        ...calling('one'),
        shows: ['conga', 'trumpet'],
      }),
      song: excerpt('calle-ocho', 'cuerpo'),
    },
  },
  {
    id: 'timings',
    topic: 'musicality',
    examples: {
      on1: salsa({ ...calling('steps'), shows: ['conga'], marks: [1, 5] }),
      on2: salsa({ ...calling('twoSix'), shows: ['clave', 'conga'] }),
      son: salsa({
        ...COUNTED_IN,
        shows: ['conga', 'bass'],
        marks: [2, 3, 4, 6, 7, 8],
      }),
    },
  },
  {
    id: 'structure',
    topic: 'musicality',
    examples: {
      cuerpo: excerpt('calle-ocho', 'cuerpo'),
      lift: salsa({
        eights: [{}, {}, BELLS, BELLS],
        shows: ['bongo', 'timbales'],
      }),
      coro: excerpt('calle-ocho', 'coro'),
      mambo: excerpt('calle-ocho', 'mambo'),
    },
  },
  {
    id: 'breaks',
    topic: 'musicality',
    premium: true,
    examples: {
      stop: salsa({
        ...COUNTED,
        ...CONGA_AND_PIANO,
        eights: [{}, BREAK_ON_FIVE, {}],
        marks: [5],
      }),
      figure: salsa({
        ...calling('one'),
        ...CONGA_AND_PIANO,
        eights: [{}, { break: '======== X..X..X.' }, BELLS, BELLS],
      }),
      song: excerpt('calle-ocho', 'intro'),
    },
  },
  {
    id: 'phrasing',
    topic: 'musicality',
    premium: true,
    examples: {
      phrase: salsa({
        ...calling('one'),
        ...CONGA_AND_PIANO,
        eights: [{}, {}, {}, BREAK_ON_FIVE, BELLS],
      }),
      answer: excerpt('calle-ocho', 'coro'),
      short: excerpt('cuatro-de-mas', 'break'),
    },
  },
  {
    id: 'clave',
    topic: 'instruments',
    examples: {
      'three-two': salsa({ ...CLAVE, ...THREE_TWO }),
      'two-three': salsa(CLAVE),
      rumba: rumba(CLAVE),
      band: salsa({ ...calling('one'), shows: ['clave', 'timbales', 'piano'] }),
    },
  },
  {
    id: 'tumbao',
    topic: 'instruments',
    examples: {
      conga: salsa({ parts: ['conga'], ...calling('oneFive') }),
      'two-drums': salsa({
        ...BELLS,
        ...COUNTED_IN,
        parts: ['clave', 'conga'],
      }),
      bass: salsa({ parts: ['conga', 'bass'], ...calling('oneFive') }),
    },
  },
  {
    id: 'montuno',
    topic: 'instruments',
    examples: {
      piano: salsa({ parts: ['piano'], ...calling('oneFive') }),
      'two-three': salsa({ parts: ['clave', 'piano'], ...calling('one') }),
      'three-two': salsa({
        ...THREE_TWO,
        parts: ['clave', 'piano'],
        ...calling('one'),
      }),
      sixteen: salsa({
        ...tuneOver('salsa'),
        parts: ['conga', 'piano'],
        ...calling('one'),
      }),
    },
  },
  {
    id: 'bells',
    topic: 'instruments',
    premium: true,
    examples: {
      martillo: salsa({ ...COUNTED_IN, parts: ['bongo'], marks: [4, 8] }),
      cascara: salsa({ ...COUNTED_IN, parts: ['clave', 'timbales'] }),
      bell: salsa({
        ...BELLS,
        ...COUNTED_IN,
        parts: ['bongo'],
        marks: [1, 3, 5, 7],
      }),
      change: salsa({
        parts: ['conga', 'bongo', 'timbales'],
        eights: [{}, {}, BELLS, BELLS],
      }),
    },
  },
  {
    id: 'salsa',
    topic: 'history',
    examples: {
      roots: salsa({ ...COUNTED_IN, parts: ['clave', 'bongo', 'bass'] }),
      band: salsa({ ...BELLS, ...COUNTED_IN }),
      song: excerpt('calle-ocho', 'mambo'),
    },
  },
  {
    id: 'bachata',
    topic: 'history',
    examples: {
      derecho: bachata({ ...COUNTED_IN, marks: [4, 8] }),
      majao: bachata({
        ...COUNTED_IN,
        variant: 'majao',
        shows: ['bongo', 'guira'],
      }),
      song: excerpt('cuatro-de-mas', 'majao'),
    },
  },
  {
    id: 'merengue',
    topic: 'history',
    examples: {
      percussion: merengue({
        parts: ['tambora', 'guira'],
        ...calling('oneFive'),
      }),
      maco: merengue({
        variant: 'maco',
        parts: ['tambora', 'guira'],
        ...calling('oneFive'),
      }),
      band: merengue({ ...COUNTED, shows: ['tambora', 'kick', 'bass'] }),
      song: excerpt('tambora-en-la-acera', 'jaleo'),
    },
  },
  {
    id: 'kizomba',
    topic: 'history',
    examples: {
      straight: kizomba({ ...COUNTED, shows: ['kick', 'rim'] }),
      syncopated: kizomba({
        ...COUNTED,
        variant: 'syncopated',
        shows: ['kick'],
      }),
      song: excerpt('mare-de-veludo', 'cuerpo'),
    },
  },
  {
    id: 'rumba',
    topic: 'history',
    examples: {
      entries: rumba({
        eights: [
          { parts: ['clave'] },
          { parts: ['clave', 'salidor'] },
          { parts: ['clave', 'salidor', 'tresDos'] },
          {},
          {},
        ],
      }),
      tune: rumba({
        parts: ['clave', 'salidor', 'tresDos'],
        ...calling('one'),
      }),
      song: excerpt('se-calienta-el-solar', 'coro'),
    },
  },
];

export const guideById = (id) => GUIDES.find((guide) => guide.id === id);
