import { SALSA } from './lineups.js';

const INTRO = [
  ['Am Dm', 'e-.ce-.f --.d.f..'],
  ['G7 C', 'd-.Bd-.e --.c.e..'],
  ['F Bm7b5', 'c-.Ac-.d --.B.d..'],
  ['E7', 'e-d-B-.. G..B..e.'],
];

const VERSE = [
  ['Am', 'A-.EA-Bc --B.A-..'],
  ['Dm', 'A-.FA-cd --c.A-..'],
  ['G7', 'B-.GB-cd --f.e.d.'],
  ['C E7', 'e-----dc B---....'],
  ['Am A7', 'A-.EA-Bc --e.g-..'],
  ['Dm', 'f---e-d- -A.d.f..'],
  ['Am E7', 'e-.c.A.B --.G.B.d'],
  ['Am', 'c-B-A-.. A..A..A.'],
];

const CORO = [
  ['Am Dm', 'e-e.c.ef --f.e.d.'],
  ['E7 Am', 'B-d.c.BA ----....'],
  ['Am Dm', '..a.gea- .f.d.f.e', { lead: 'trumpet' }],
  ['E7 Am', '--dBG.Bc -A......', { lead: 'trumpet' }],
  ['Am Dm', 'e-e.c.ef --f.e.d.'],
  ['E7 Am', 'B-d.c.BA ----....'],
  ['Am Dm', '.Aceag.f -ed.A.d.', { lead: 'trumpet' }],
  ['E7 Am', 'e.e.dBd. c..A..A.', { lead: 'trumpet' }],
];

const MAMBO = [
  ['Am G', 'A.ce.a.g -.d.B.d.'],
  ['F E7', 'F.Ac.f.e -.B.G.B.'],
  ['Am G', 'a.a.e.ag --.g.d.g'],
  ['F E7', 'f.f.c.f. e..e..e.'],
];

const ENDING = [
  ['Dm E7', '..f.f... e..e..g.'],
  ['Am', 'a------- ........'],
];

/** An unhurried salsa in G minor, whose phrases start squarely on 1. */
export const calleOcho = {
  id: 'calle-ocho',
  title: 'Calle Ocho',
  dance: 'salsa',
  premium: false,
  bpm: 160,
  transpose: -2,
  form: [
    {
      name: 'intro',
      ...SALSA.verse,
      tune: INTRO,
      lead: 'horns',
      crash: true,
      close: 'break',
    },
    { name: 'cuerpo', ...SALSA.verse, tune: VERSE, lead: 'flute' },
    {
      name: 'cuerpo',
      ...SALSA.verse,
      tune: VERSE,
      lead: 'trombones',
      close: 'break',
    },
    { name: 'coro', ...SALSA.coro, tune: CORO, lead: 'choir', close: 'fill' },
    {
      name: 'mambo',
      ...SALSA.mambo,
      tune: [...MAMBO, ...MAMBO],
      lead: 'horns',
      close: 'break',
    },
    { name: 'coro', ...SALSA.coro, tune: CORO, lead: 'choir', close: 'fill' },
    {
      name: 'outro',
      ...SALSA.mambo,
      tune: [...INTRO, ...ENDING],
      lead: 'horns',
      close: 'ending',
    },
  ],
};
