import { BACHATA } from './lineups.js';

const INTRO = [
  ['Am F', 'e-ae c-ec A-ce a-g- f-af c-fc A-cf a---'],
  ['C G', 'e-ge c-ec G-ce g-f- d-gd B-dB G-Bd g---'],
  ['Dm Am', 'f-af d-fd A-df a-f- e-ae c-ec A-ce a---'],
  ['E7', 'g-e- d-B- dcBA G-B- e--- ..e- e--- ....'],
];

const VERSE = [
  ['Am', 'c-.cc-BA c---....'],
  ['F', 'A-.AA-GF A---....'],
  ['C', 'G-.Gc-de --d-c-..'],
  ['G', 'd--cB--- ........'],
  ['Dm', 'd-.df-ed A---....'],
  ['Am', 'c-.ce-dc A---....'],
  ['F E7', 'A-c-f--e --d-B-G-'],
  ['Am', 'A------- ........'],
];

const CORO = [
  ['F G', 'f-f-f-ef g-d---..'],
  ['C Am', 'e-e-e-de e-c---..'],
  ['Dm E7', 'd-d-f-ed e-B-d---'],
  ['Am', 'c-B-A--- ........'],
];

const TURN = [['E7', 'e..e..e. ........']];

const MAMBO = [
  ['Am G', 'aeea eeae a-g- e-c- gddg ddgd g-f- d-B-'],
  ['F E7', 'fccf ccfc f-e- c-A- eBBe BBeB e-d- B-G-'],
  ['Am G', 'a-.a -.a- e-a- e-c- g-.g -.g- d-g- d-B-'],
  ['F E7', 'f-.f -.f- c-f- c-A- e--- ..e- e--- ....'],
];

const ENDING = [
  ['Dm E7', 'f..f..d. e..e..g.'],
  ['Am', 'a------- ........'],
];

/** A bachata in B minor. Its break is four beats long, so the count restarts. */
export const cuatroDeMas = {
  id: 'cuatro-de-mas',
  title: 'Cuatro de Más',
  dance: 'bachata',
  premium: false,
  bpm: 124,
  transpose: 2,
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
      lead: 'flute',
      close: 'fill',
    },
    { name: 'majao', ...BACHATA.majao, tune: CORO, lead: 'choir' },
    {
      name: 'break',
      ...BACHATA.majao,
      tune: TURN,
      lead: 'guitars',
      counts: 4,
      close: 'ending',
    },
    {
      name: 'mambo',
      ...BACHATA.mambo,
      tune: MAMBO,
      lead: 'guitars',
      close: 'break',
    },
    {
      name: 'derecho',
      ...BACHATA.derecho,
      tune: VERSE,
      lead: 'nylon',
      close: 'fill',
    },
    {
      name: 'majao',
      ...BACHATA.majao,
      tune: [...CORO, ...CORO],
      lead: 'choir',
      close: 'fill',
    },
    {
      name: 'outro',
      ...BACHATA.mambo,
      tune: ENDING,
      lead: 'guitars',
      close: 'ending',
    },
  ],
};
