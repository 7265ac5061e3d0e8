import { MERENGUE } from './lineups.js';

const PASEO = [
  ['C G7', 'G-c- e-g- --e- g-.. f-d- B-G- --B- d-..'],
  ['G7 C', 'G-B- d-f- --d- f-.. e-c- G-E- --G- c-..'],
  ['F C', 'a.a. .af- a-g- f-.. g.g. .ge- g-f- e-..'],
  ['G7 C', 'd-ef .ed- B-G- B-d- c-.. ..c. c-.. ....'],
];

const VERSE = [
  ['C', 'G.GGc-cc e-dc--..'],
  ['C G7', 'c.cce-dc d-B---..'],
  ['G7', 'G.GGB-BB d-cB--..'],
  ['G7 C', 'd.def-ed e-c---..'],
  ['C7 F', 'c.cce-ge f-a---..'],
  ['F C', 'a.agf-ef g-e---..'],
  ['Dm G7', 'f.fed-cd B-G-B-d-'],
  ['C', 'c---.... c..cc...'],
];

const CORO = [
  ['C G7', 'g-ge-ce- f-d-....'],
  ['G7 C', '.... dfgf d-B- G-B- c-eg .ec- .... ....', { lead: 'trumpet' }],
  ['C G7', 'g-ge-ce- f-d-....'],
  ['G7 C', 'f-fd-Bd- e-c-....'],
];

const JALEO = [
  ['C G7', '.ceg ece. .ceg age. .Bdf dBd. .Bdf gfd.'],
  ['G7 C', '.Bdf dBd. .Bdf gfd. .ceg ece. g-e- c-..'],
  ['C G7', 'g-.. ..g- .g.e g-.. f--- ..d- .d.B d-..', { lead: 'horns' }],
  ['G7 C', 'f-.. ..f- .f.d f-.. e-.. ..g- g-.. ....', { lead: 'horns' }],
];

const ENDING = [
  ['F G7', 'a.a..af. g.g..fd.'],
  ['C', 'c..cc--- ........'],
];

/** A big-band merengue in B flat, at a walking pace. */
export const tamboraEnLaAcera = {
  id: 'tambora-en-la-acera',
  title: 'Tambora en la Acera',
  dance: 'merengue',
  premium: false,
  bpm: 128,
  transpose: -2,
  form: [
    {
      name: 'paseo',
      ...MERENGUE.verse,
      tune: PASEO,
      lead: 'horns',
      crash: true,
      close: 'break',
    },
    {
      name: 'cuerpo',
      ...MERENGUE.verse,
      tune: VERSE,
      lead: 'trumpet',
      close: 'break',
    },
    {
      name: 'coro',
      ...MERENGUE.coro,
      tune: CORO,
      lead: 'choir',
      close: 'fill',
    },
    {
      name: 'cuerpo',
      ...MERENGUE.verse,
      tune: VERSE,
      lead: 'saxes',
      close: 'break',
    },
    {
      name: 'jaleo',
      ...MERENGUE.jaleo,
      tune: [...JALEO, ...JALEO],
      lead: 'saxes',
      close: 'break',
    },
    {
      name: 'coro',
      ...MERENGUE.coro,
      tune: CORO,
      lead: 'choir',
      close: 'fill',
    },
    {
      name: 'outro',
      ...MERENGUE.jaleo,
      tune: [...PASEO, ...ENDING],
      lead: 'horns',
      close: 'ending',
    },
  ],
};
