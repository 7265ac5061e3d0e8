import { MERENGUE } from './lineups.js';

const PASEO = [
  ['Am E7', 'Acea ecAc e-e- c-A- GBde dBGB d-d- B-G-'],
  ['E7 Am', 'GBde dBGB e-d- c-B- Acea ecAc A-.. ....'],
  ['Dm Am', 'dfaf dfaf a-g- f-d- ceae ceae a-e- c-A-'],
  ['E7 Am', 'Bded Bded e-d- c-B- A-.. ..A. A-.. ....'],
];

const VERSE = [
  ['Am Dm', 'e-ee-dc- d-f---..'],
  ['G7 C', 'd-dd-cB- c-e---..'],
  ['F Dm', 'c-cc-BA- A-d-f-d-'],
  ['E7 Am', 'e-dB-GB- A..AA...'],
];

const CORO = [
  ['Dm Am', 'f-f-.def e-c-....'],
  ['E7 Am', '.ede Bded .ede g-e- a-ec Acec A-.. ....', { lead: 'accordion' }],
  ['Dm Am', 'f-f-.def e-c-....'],
  ['E7 Am', 'd-d-.Bcd c-A-....'],
];

const JALEO = [
  ['Am E7', 'a-ea .ec- a-ea .ec- g-eg .eB- g-eg .eB-'],
  ['E7 Am', 'd-Bd .BG- d-Bd .ed- c-Ac .AE- A-c- e-..'],
  ['Am E7', '.Ace cAc. .Ace aec. .GBd BGB. .GBd edB.', { lead: 'saxes' }],
  ['E7 Am', '.GBd BGB. .GBd edB. c-.. ..A. A-.. ....', { lead: 'saxes' }],
];

const ENDING = [
  ['Dm E7', 'f.f..fd. e.e..eg.'],
  ['Am', 'a..aa--- ........'],
];

/** A quick country merengue in A minor, led by the accordion. */
export const acordeonConPrisa = {
  id: 'acordeon-con-prisa',
  title: 'Acordeón con Prisa',
  dance: 'merengue',
  premium: true,
  bpm: 152,
  form: [
    {
      name: 'paseo',
      ...MERENGUE.trio,
      tune: PASEO,
      lead: 'accordion',
      close: 'break',
    },
    {
      name: 'cuerpo',
      ...MERENGUE.verse,
      tune: [...VERSE, ...VERSE],
      lead: 'sax',
      close: 'fill',
    },
    {
      name: 'paseo',
      ...MERENGUE.trio,
      tune: PASEO,
      lead: 'accordion',
      close: 'break',
    },
    {
      name: 'coro',
      ...MERENGUE.coro,
      tune: [...CORO, ...CORO],
      lead: 'choir',
      close: 'fill',
    },
    {
      name: 'jaleo',
      ...MERENGUE.jaleo,
      tune: [...JALEO, ...JALEO],
      lead: 'accordion',
      close: 'break',
    },
    {
      name: 'coro',
      ...MERENGUE.coro,
      tune: [...CORO, ...CORO],
      lead: 'choir',
      close: 'fill',
    },
    {
      name: 'outro',
      ...MERENGUE.jaleo,
      tune: [...PASEO, ...ENDING],
      lead: 'accordion',
      close: 'ending',
    },
  ],
};
