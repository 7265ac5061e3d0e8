import { RUMBA, rumbaEntries } from './lineups.js';

const DIANA = [
  ['Am G', 'A--e--ag ------..'],
  ['F E7', 'f--c--fe ------..'],
  ['Dm Am', 'd--f--ae --c-A-..'],
  ['E7 Am', 'B--d--B. ..A.A...'],
];

const CANTO = [
  ['Am', 'e..e.c.A --B-c-..'],
  ['G', 'd..d.B.G --A-B-..'],
  ['F', 'c..c.A.F --A-c-f-'],
  ['E7', 'e------- ........'],
  ['Dm', 'f..f.d.A --d-f-..'],
  ['Am', 'e..e.c.A --c-e-..'],
  ['B7 E7', 'f--d--BB --d-B-G-'],
  ['Am', 'A------. ..A.A...'],
];

const CORO = [
  ['Am Dm', 'a--a--ef --f-d-..'],
  ['E7 Am', 'e--d--Bc --A-....'],
  ['Am Dm', '.e.aea.f -.d.fed.', { lead: 'trumpet' }],
  ['E7 Am', 'B..e..dc -.A.A...', { lead: 'trumpet' }],
];

const MAMBO = [
  ['Am G', '.A.c.e.d -.B.G.B.'],
  ['F E7', '.A.c.f.e -.d.B...'],
  ['Am G', 'a..a..ag -.g.d.g.'],
  ['F E7', 'f..f..f. ..e.e...'],
];

const ENDING = [
  ['F E7', 'f..f...f ..e.g...'],
  ['Am', 'a------- ----....'],
];

/** A guaguancó in G minor, where a tres, a bass and horns join the drums. */
export const farolDelCallejon = {
  id: 'farol-del-callejon',
  title: 'Farol del Callejón',
  dance: 'rumba',
  premium: true,
  bpm: 188,
  transpose: -2,
  form: [
    { name: 'intro', ...RUMBA.drums, tune: rumbaEntries('Am') },
    {
      name: 'diana',
      ...RUMBA.drums,
      tune: DIANA,
      lead: 'trumpet',
      close: 'break',
    },
    { name: 'canto', ...RUMBA.strings, tune: CANTO, lead: 'flute' },
    {
      name: 'canto',
      ...RUMBA.strings,
      tune: CANTO,
      lead: 'trombones',
      close: 'break',
    },
    {
      name: 'coro',
      ...RUMBA.everyone,
      tune: [...CORO, ...CORO],
      lead: 'choir',
      close: 'fill',
    },
    {
      name: 'mambo',
      ...RUMBA.everyone,
      tune: [...MAMBO, ...MAMBO],
      lead: 'horns',
      close: 'break',
    },
    {
      name: 'coro',
      ...RUMBA.everyone,
      tune: [...CORO, ...CORO],
      lead: 'choir',
      close: 'fill',
    },
    {
      name: 'outro',
      ...RUMBA.everyone,
      tune: [...DIANA, ...ENDING],
      lead: 'horns',
      close: 'ending',
    },
  ],
};
