import { RUMBA, rumbaEntries } from './lineups.js';

const DIANA = [
  ['C', 'g------- e-g-e-c-'],
  ['G7', 'd------- ........'],
  ['G7', 'f------- d-f-d-B-'],
  ['C', 'c------- ........'],
];

const CANTO = [
  ['C', 'G..c.e.e --e-d-c-'],
  ['F C', 'f--f-e.e ----....'],
  ['C G7', 'G..c.e.d --d-c.B-'],
  ['G7 C', 'd--f-d.c ----....'],
  ['C7 F', 'c..e.g.a --a-g-f-'],
  ['F C', 'a--f-a.g ----....'],
  ['Dm G7', 'f..f.e.d --B-G-B-'],
  ['C', 'c------. ..c.c...'],
];

const CORO = [
  ['C G7', 'g--e--cd --d-B-..'],
  ['G7 C', 'f--d--Bc ----....'],
  ['C G7', '.gg.a.gf -d.f.d..', { lead: 'singer' }],
  ['G7 C', '.B.d.fde -c......', { lead: 'singer' }],
  ['C G7', 'g--e--cd --d-B-..'],
  ['G7 C', 'f--d--Bc ----....'],
  ['C G7', '.c.e.g.g --f.d.B.', { lead: 'singer' }],
  ['G7 C', 'd..f..g. ..e.c...', { lead: 'singer' }],
];

const SOLO = [
  ['C', '........ ........'],
  ['C', '........ ........'],
  ['C', '........ ........'],
  ['G7', '........ ..g.g...'],
];

const ENDING = [
  ['C G7', 'g..g...g ..f.d...'],
  ['C', 'c------- ----....'],
];

/** A guaguancó in G for drums and voices. It speeds up once the coro comes in. */
export const seCalientaElSolar = {
  id: 'se-calienta-el-solar',
  title: 'Se Calienta el Solar',
  dance: 'rumba',
  premium: false,
  bpm: 176,
  transpose: -5,
  form: [
    { name: 'intro', ...RUMBA.drums, tune: rumbaEntries('C') },
    { name: 'diana', ...RUMBA.drums, tune: DIANA, lead: 'singer' },
    { name: 'canto', ...RUMBA.drums, tune: CANTO, lead: 'singer' },
    {
      name: 'canto',
      ...RUMBA.drums,
      tune: CANTO,
      lead: 'choir',
      close: 'break',
    },
    {
      name: 'coro',
      ...RUMBA.dancing,
      tune: [...CORO, ...CORO],
      lead: 'choir',
      toBpm: 200,
      close: 'fill',
    },
    {
      name: 'solo',
      ...RUMBA.dancing,
      tune: SOLO,
      lead: 'choir',
      bpm: 200,
      toBpm: 208,
      close: 'break',
    },
    {
      name: 'coro',
      ...RUMBA.dancing,
      tune: [...CORO, ...CORO],
      lead: 'choir',
      bpm: 208,
      close: 'fill',
    },
    {
      name: 'outro',
      ...RUMBA.dancing,
      tune: ENDING,
      lead: 'choir',
      bpm: 208,
      close: 'ending',
    },
  ],
};
