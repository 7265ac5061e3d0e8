import { KIZOMBA } from './lineups.js';

const INTRO = [
  ['C Am7', 'G-c- e--g --e- d-c- A-c- e--g --e- ....'],
  ['F G7', 'A-c- f--a --f- e-c- d--B --G- .... ....'],
];

const VERSE = [
  ['C Em7', 'e--- e-e- e--d --c- B--- G--- ---- ....'],
  ['Fmaj7 G', 'c--- c-c- c--A --c- d--- ---- .... ....'],
  ['Em7 A7', 'e--- e-e- g--e --d- c--- e--- A--- ....'],
  ['Dm7 G7', 'd--- d-e- f--d --A- B--d --G- .... ....'],
];

const CORO = [
  ['C G', 'e-g- --e- g--- e-c- d-g- --d- B--- ....'],
  ['Am F', 'c-e- --c- e--- c-A- A-c- --e- f--- ....'],
  ['C E7', 'e-g- --e- g--- e-c- B-e- --g- e--- d---'],
  ['F Fm C C', 'c--A --c- c--A --F- G--c --c- .... ....'],
];

const BRIDGE = [
  ['Am7 D7', 'e--- c--- A--- c-e- f--- d--- A--- ....'],
  ['Dm7 G7', 'f--- d--- A--- d-f- g--g --g- .... ....'],
];

const ENDING = [
  ['F Fm', 'a--a --f- ---- .... a--a --f- ---- ....'],
  ['C', 'e------- ........'],
];

/** A light kizomba in B major, with vibraphone and flute. */
export const luzDaVaranda = {
  id: 'luz-da-varanda',
  title: 'Luz da Varanda',
  dance: 'kizomba',
  premium: true,
  bpm: 100,
  transpose: -1,
  form: [
    {
      name: 'intro',
      ...KIZOMBA.floating,
      tune: INTRO,
      lead: 'vibes',
      close: 'fill',
    },
    {
      name: 'cuerpo',
      ...KIZOMBA.verse,
      tune: VERSE,
      lead: 'flute',
      close: 'break',
    },
    { name: 'coro', ...KIZOMBA.coro, tune: CORO, lead: 'choir', close: 'fill' },
    {
      name: 'cuerpo',
      ...KIZOMBA.verse,
      tune: VERSE,
      lead: 'vibes',
      close: 'break',
    },
    {
      name: 'coro',
      ...KIZOMBA.coro,
      tune: CORO,
      lead: 'choir',
      close: 'break',
    },
    {
      name: 'puente',
      ...KIZOMBA.floating,
      tune: BRIDGE,
      lead: 'nylon',
      close: 'fill',
    },
    {
      name: 'coro',
      ...KIZOMBA.coro,
      tune: [...CORO, ...CORO],
      lead: 'choir',
      close: 'fill',
    },
    {
      name: 'outro',
      ...KIZOMBA.verse,
      tune: [...INTRO, ...ENDING],
      lead: 'vibes',
      close: 'ending',
    },
  ],
};
