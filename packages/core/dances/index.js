/*
 * `usualBpm` is in counts a minute, with room at both ends for slow and fast
 * songs. `sectionNames` are offered beside those that every dance has. White
 * text keeps a contrast of 4.5 on `color`.
 */
const RECORDS = [
  {
    id: 'salsa',
    usualBpm: [140, 250],
    sectionNames: ['montuno', 'solo'],
    color: '#e11d48',
  },
  {
    id: 'bachata',
    usualBpm: [105, 160],
    sectionNames: ['derecho', 'majao'],
    color: '#6d28d9',
  },
  {
    id: 'merengue',
    usualBpm: [110, 190],
    sectionNames: ['paseo', 'jaleo'],
    color: '#b45309',
  },
  {
    id: 'kizomba',
    usualBpm: [72, 140],
    sectionNames: ['tarraxinha', 'ponte'],
    color: '#0f766e',
  },
  {
    id: 'rumba',
    usualBpm: [160, 260],
    sectionNames: ['diana', 'canto', 'montuno'],
    color: '#0369a1',
  },
];

export const DANCES = RECORDS.map(({ id }) => id);

export const danceOf = (id) => RECORDS.find((dance) => dance.id === id);
