import { BACHATA } from './lineups.js';

const INTRO = [
  ['C Em', 'g-e- ceg- e-c- G-c- g-e- Beg- e-B- G-B-'],
  ['F G', 'a-f- cfa- f-c- A-c- g-d- Bdg- f-e- d-B-'],
  ['C Am', 'g-e- ceg- e-c- G-c- a-e- cea- e-c- A-c-'],
  ['Dm7 G7', 'f-d- Adf- a-f- d-c- B--- ..d- g--- ....'],
];

const VERSE = [
  ['C', 'G-EGc--B c-G---..'],
  ['Em', 'G-EGB--A B-G---..'],
  ['F', 'A-FAc--d c-A-F-A-'],
  ['G G7', 'G------- ........'],
  ['Am', 'c-Ace--d e-c---..'],
  ['F Fm', 'c-Acf--e f-c-A---'],
  ['C G7', 'G-c-e--d --B-G-B-'],
  ['C', 'c------- ........'],
];

const CORO = [
  ['F G', 'a--a-gf- g--d--..'],
  ['Em Am', 'g--g-fe- e--c--..'],
  ['Dm7 G7', 'f--f-ed- d-e-f-d-'],
  ['C', 'e--c---. c..cc...'],
];

const MAMBO = [
  ['Am F', 'e.ee .ec. e.a. g.e. f.ff .fc. f.a. g.f.'],
  ['C G', 'e.ee .ec. e.g. f.e. d.dd .dB. d.g. d.B.'],
];

const ENDING = [
  ['F G7', 'a..a..f. g..f..d.'],
  ['C', 'c------- ........'],
];

/** A bright bachata in A major. */
export const cartaSinSello = {
  id: 'carta-sin-sello',
  title: 'Carta sin Sello',
  dance: 'bachata',
  premium: true,
  bpm: 136,
  transpose: -3,
  form: [
    {
      name: 'intro',
      ...BACHATA.derecho,
      tune: INTRO,
      lead: 'guitar',
      close: 'break',
    },
    {
      name: 'derecho',
      ...BACHATA.derecho,
      tune: VERSE,
      lead: 'sax',
      close: 'fill',
    },
    {
      name: 'majao',
      ...BACHATA.majao,
      tune: CORO,
      lead: 'choir',
      close: 'break',
    },
    {
      name: 'derecho',
      ...BACHATA.derecho,
      tune: VERSE,
      lead: 'flute',
      close: 'fill',
    },
    {
      name: 'majao',
      ...BACHATA.majao,
      tune: CORO,
      lead: 'choir',
      close: 'break',
    },
    {
      name: 'mambo',
      ...BACHATA.mambo,
      tune: [...MAMBO, ...MAMBO],
      lead: 'guitars',
      close: 'fill',
    },
    {
      name: 'majao',
      ...BACHATA.majao,
      tune: CORO,
      lead: 'choir',
      close: 'fill',
    },
    {
      name: 'outro',
      ...BACHATA.mambo,
      tune: [...MAMBO, ...ENDING],
      lead: 'guitars',
      close: 'ending',
    },
  ],
};
