import { SALSA } from './lineups.js';

const INTRO = [
  ['F G7', 'c..f..a- g-f-d-..'],
  ['Em7 Am', 'B..e..g- e-d-c-..'],
  ['Dm7 G7', 'A..d..f- d-B-G-B-'],
  ['C', 'c--e--g- ..c.c...'],
];

const VERSE = [
  ['C', '.G.c.d.e --d.e-G-'],
  ['Bm7b5 E7', '.F.A.B.d --c.B-..'],
  ['Am Am7', '.E.A.B.c --B.c-e-'],
  ['Gm C7', 'd--B--G- e---....'],
  ['F Fm', '.A.c.e.f --c.A-c-'],
  ['Em7 A7', 'B--e--g- e-c-A-..'],
  ['Dm7 G7', '.d.e.f.d --B.G-B-'],
  ['C', 'c------. ..G.c...'],
];

const CORO = [
  ['C F', 'e..e.g.f --c.A-..'],
  ['G7 C', 'd..d.f.e --c.c-..'],
  ['C F', '.G.EG.A- .cA.F.A.', { lead: 'flute' }],
  ['G7 C', '.dBG.B.c -eG.....', { lead: 'flute' }],
  ['C F', 'e..e.g.f --c.A-..'],
  ['G7 C', 'd..d.f.e --c.c-..'],
  ['C F', '.EGcec.A -c.f.c..', { lead: 'flute' }],
  ['G7 C', 'B.df.d.B ..c.c...', { lead: 'flute' }],
];

const MAMBO = [
  ['Dm7 G7', '.d.fa-.g -.g.f.d.'],
  ['Em7 A7', '.B.eg-.a -.a.g.e.'],
  ['Dm7 G7', 'f..f..fd -.B.d.f.'],
  ['C', 'e--c--G- ..c.c...'],
];

const SOLO = [
  ['C F', 'c....... ........'],
  ['G7 C', '........ ........'],
  ['C F', '........ ........'],
  ['G7 C', '........ ..G.c...'],
];

const ENDING = [
  ['F G7', 'a..a..a. ..g.g...'],
  ['C', 'g------- ----....'],
];

/** A fast trombone salsa in B flat, in 3-2 clave, with a drum solo. */
export const campanaDeMedianoche = {
  id: 'campana-de-medianoche',
  title: 'Campana de Medianoche',
  dance: 'salsa',
  premium: true,
  bpm: 192,
  transpose: -2,
  claveDirection: '3-2',
  form: [
    {
      name: 'intro',
      ...SALSA.verse,
      tune: [...INTRO, ...INTRO],
      lead: 'trombones',
      crash: true,
      close: 'break',
    },
    {
      name: 'cuerpo',
      ...SALSA.verse,
      tune: [...VERSE, ...VERSE],
      lead: 'sax',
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
    { name: 'solo', ...SALSA.drums, tune: SOLO, lead: 'horns', close: 'fill' },
    { name: 'coro', ...SALSA.coro, tune: CORO, lead: 'choir', close: 'fill' },
    {
      name: 'outro',
      ...SALSA.mambo,
      tune: [...MAMBO, ...ENDING],
      lead: 'horns',
      close: 'ending',
    },
  ],
};
