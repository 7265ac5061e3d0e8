/*
 * `usualBpm` is in counts a minute, with room at both ends for slow and fast
 * songs. `sectionNames` are offered beside those that every dance has. White
 * text keeps a contrast of 4.5 on `color`.
 * `usualForm` names a song's opening, and then its parts as they first come in.
 * With a tumbao, the bass and the chords arrive ahead of the bar.
 */
const RECORDS = [
  {
    id: 'salsa',
    usualBpm: [140, 250],
    sectionNames: ['montuno', 'solo'],
    usualForm: ['intro', 'cuerpo', 'coro', 'mambo', 'montuno', 'solo'],
    hasTumbao: true,
    color: '#e11d48',
  },
  {
    id: 'bachata',
    usualBpm: [105, 160],
    sectionNames: ['derecho', 'majao'],
    usualForm: ['intro', 'derecho', 'majao', 'mambo'],
    hasTumbao: false,
    color: '#6d28d9',
  },
  {
    id: 'merengue',
    usualBpm: [110, 190],
    sectionNames: ['paseo', 'jaleo'],
    usualForm: ['paseo', 'cuerpo', 'coro', 'jaleo', 'mambo'],
    hasTumbao: false,
    color: '#b45309',
  },
  {
    id: 'kizomba',
    usualBpm: [72, 140],
    sectionNames: ['tarraxinha', 'ponte'],
    usualForm: ['intro', 'cuerpo', 'coro', 'ponte', 'tarraxinha'],
    hasTumbao: false,
    color: '#0f766e',
  },
  {
    id: 'rumba',
    usualBpm: [160, 260],
    sectionNames: ['diana', 'canto', 'montuno'],
    usualForm: ['intro', 'diana', 'canto', 'coro', 'montuno'],
    hasTumbao: true,
    color: '#0369a1',
  },
];

export const DANCES = RECORDS.map(({ id }) => id);

export const danceOf = (id) => RECORDS.find((dance) => dance.id === id);
