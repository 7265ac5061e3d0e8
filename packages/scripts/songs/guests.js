import { GROOVES } from '@unocho/core/band';
import { RECIPES } from '../sounds/recipes.js';

// The players who join the band for the songs. None of them ships in the app.

const { bass, bongo, piano, timbales } = GROOVES.salsa.parts;
const { sax, tambora } = GROOVES.merengue.parts;
const { keys, rim } = GROOVES.kizomba.parts;

const playing = (player, always) => ({ ...player, patterns: { always } });

const percussion = (instrument, level, letters, always) =>
  playing({ instrument, level, letters, hit: Object.keys(letters)[0] }, always);

export const GUESTS = {
  guiro: percussion(
    'guiro',
    0.11,
    { s: ['short', 0.8], L: ['long', 1] },
    'L-ssL-ss L-ssL-ss',
  ),
  maracas: percussion(
    'maracas',
    0.16,
    { X: ['shake', 1], x: ['shake', 0.6] },
    'XxxxXxxx XxxxXxxx',
  ),
  cymbal: percussion('cymbal', 0.14, { X: ['crash', 1] }, 'X....... ........'),
  quinto: percussion(
    'quinto',
    0.32,
    { S: ['slap', 1], o: ['open', 0.75] },
    '........ ........',
  ),
  tumbao: bass,
  // Written in 3-2, like the rumba that it joins.
  tres: playing(
    { ...piano, instrument: 'tres', lowestNote: 52 },
    '-P-O-P-O O-PO-P-O',
  ),
  riff: playing({ ...sax, lowestNote: 52 }, '1.23.4.3 .2.1.2.3'),
  strings: playing(
    { ...keys, instrument: 'strings', level: 0.13 },
    'C------- C-------',
  ),
};

/** The roll that announces a new section. */
export const FILLS = {
  salsa: playing({ ...timbales, level: 0.28 }, '........ .HH.HHLL'),
  bachata: playing(bongo, '.... .... .... .... .... .mmm .mmM .MHH'),
  merengue: playing(tambora, '.... .... .... .... .SS. .S.. .S.S ....'),
  kizomba: playing(rim, '.... .... .... .... .... .... RR.. RR.R'),
  rumba: playing(GUESTS.quinto, '.... .... .... .... .... .... .oSo So..'),
};

/** The quinto never plays the same eight twice running. */
export const QUINTO_LICKS = [
  '.o..S... ........',
  '.o..S... .S...oo.',
  '........ ..S.oo..',
  '.S.oS.o. ........',
  '.o...... SS.o.o..',
  '........ ........',
  'S..S..S. .oo.S...',
];

// A song holds notes for up to two bars, so its samples are longer.
const HELD = { lengthMs: 4500 };

export const SONG_RECIPES = {
  ...RECIPES,
  guiro: { drums: { long: [74, 300], short: [73, 100] } },
  maracas: { drums: { shake: [70, 85] } },
  cymbal: { drums: { crash: [49, 2200] } },
  quinto: {
    drums: { slap: [62, 120, 'speed 300c'], open: [63, 220, 'speed 500c'] },
  },
  bass: {
    ...HELD,
    program: 32,
    effects: 'overdrive 20 gain -12 equalizer 650 1.6o 8 lowpass 2000',
  },
  piano: { ...RECIPES.piano, ...HELD },
  keys: { ...RECIPES.keys, ...HELD },
  sax: { ...RECIPES.sax, ...HELD },
  segunda: { ...RECIPES.segunda, ...HELD },
  requinto: { ...RECIPES.requinto, ...HELD },
  accordion: { ...HELD, program: 21 },
  choir: { ...HELD, program: 53 },
  flute: { ...HELD, program: 73 },
  nylon: { ...HELD, program: 24 },
  strings: { ...HELD, program: 48 },
  tres: { ...HELD, program: 25, doubledAt: 12 },
  trombone: { ...HELD, program: 57, velocity: 118 },
  trumpet: { ...HELD, program: 56, velocity: 112 },
  vibes: { ...HELD, program: 11 },
};
