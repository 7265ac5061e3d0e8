import { KIZOMBA } from './lineups.js';

const INTRO = [
  ['Am F', 'e--c --A- e--c --g- f--c --A- ---- ....'],
  ['Dm E7', 'f--d --A- f--d --c- B--G --E- ---- ....'],
];

const VERSE = [
  ['Am F', 'A-E- A-c- B--A --G- A--- ---- .... ....'],
  ['C G', 'G-E- G-c- e--d --c- d--- B--- .... ....'],
  ['Dm7 Am', 'A-F- A-d- f--e --d- e--c --A- ---- ....'],
  ['Fmaj7 E7', 'c-A- c-e- c--A --c- B--- ---- .... ....'],
];

const CORO = [
  ['Fmaj7 G', 'a--a --g- e--- c-e- g--d --B- d--- ....'],
  ['Em7 Am7', 'g--g --e- d--- B-d- e--c --A- c--- ....'],
  ['Dm7 E7', 'f--f --e- d--- A-c- d--B --d- e--- e-d-'],
  ['Am', 'e--- --c- B--c --B- A--A --A- .... ....'],
];

const BRIDGE = [
  ['Dm7 Em7', 'd--- f--- a--- f--- e--- g--- b--- g---'],
  ['Fmaj7 E7', 'a--- ---- e--- c--- B--e --g- ---- ....'],
];

const ENDING = [
  ['Dm7 E7', 'f--f --d- ---- .... e--e --B- ---- ....'],
  ['Am', 'A------- ........'],
];

/** A slow kizomba in F sharp minor. The kick rests in the intro and the bridge. */
export const mareDeVeludo = {
  id: 'mare-de-veludo',
  title: 'Maré de Veludo',
  dance: 'kizomba',
  premium: false,
  bpm: 88,
  transpose: -3,
  form: [
    {
      name: 'intro',
      ...KIZOMBA.floating,
      tune: INTRO,
      lead: 'nylon',
      close: 'fill',
    },
    {
      name: 'cuerpo',
      ...KIZOMBA.verse,
      tune: VERSE,
      lead: 'sax',
      close: 'fill',
    },
    {
      name: 'coro',
      ...KIZOMBA.coro,
      tune: CORO,
      lead: 'choir',
      close: 'break',
    },
    {
      name: 'cuerpo',
      ...KIZOMBA.verse,
      tune: VERSE,
      lead: 'nylon',
      close: 'fill',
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
    { name: 'coro', ...KIZOMBA.coro, tune: CORO, lead: 'saxes', close: 'fill' },
    {
      name: 'outro',
      ...KIZOMBA.verse,
      tune: [...INTRO, ...ENDING],
      lead: 'nylon',
      close: 'ending',
    },
  ],
};
