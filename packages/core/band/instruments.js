/*
 * What each letter of a pattern plays: [sound, gain]. `level` is the place of
 * the instrument in the mix, and `hit` is the letter that it plays in a break.
 *
 * An instrument with a `lowestNote` follows the chords. Its letters play the
 * root, the fifth, or chord tones counted upwards from that MIDI note.
 */

export const CLAVE = {
  instrument: 'clave',
  level: 0.5,
  hit: 'x',
  letters: { x: ['strike', 1] },
};

export const CONGA = {
  instrument: 'conga',
  level: 0.4,
  hit: 'O',
  letters: {
    h: ['heel', 0.25],
    t: ['toe', 0.2],
    b: ['heel', 0.5],
    S: ['slap', 1],
    O: ['open', 1],
    L: ['low', 1],
  },
};

export const BONGO = {
  instrument: 'bongo',
  level: 0.28,
  hit: 'M',
  letters: {
    M: ['high', 1],
    m: ['high', 0.5],
    g: ['ghost', 0.3],
    H: ['low', 1],
    B: ['bellMouth', 1.6],
    n: ['bellNeck', 0.8],
  },
};

export const TIMBALES = {
  instrument: 'timbales',
  level: 0.36,
  hit: 'H',
  letters: {
    X: ['shell', 1],
    x: ['shell', 0.6],
    B: ['bell', 0.9],
    b: ['bellTip', 0.65],
    H: ['high', 1],
    L: ['low', 1],
  },
};

export const CATA = {
  instrument: 'cata',
  level: 0.4,
  hit: 'X',
  letters: { X: ['strike', 1], x: ['strike', 0.5] },
};

export const GUIRA = {
  instrument: 'guira',
  level: 0.18,
  hit: 'X',
  letters: { X: ['long', 1], x: ['short', 0.8] },
};

export const TAMBORA = {
  instrument: 'tambora',
  level: 0.25,
  hit: 'O',
  letters: { O: ['open', 1], S: ['slap', 0.9], r: ['rim', 0.5] },
};

export const KIT = {
  instrument: 'kit',
  level: 0.42,
  hit: 'X',
  letters: {
    X: ['kick', 1],
    x: ['kick', 0.75],
    R: ['rim', 0.8],
    h: ['hat', 0.3],
  },
};

export const BASS = {
  instrument: 'bass',
  level: 0.75,
  lowestNote: 36,
  hit: 'R',
  letters: { R: ['root', 1], r: ['root', 0.8], F: ['fifth', 0.9] },
};

// Each piano sound is both hands, an octave apart.
export const PIANO = {
  instrument: 'piano',
  level: 0.34,
  lowestNote: 56,
  hit: 'C',
  letters: { O: [[0, 3], 0.9], P: [[1, 2], 0.75], C: [[0, 1, 2], 0.7] },
};

export const SEGUNDA = {
  instrument: 'segunda',
  level: 0.45,
  lowestNote: 48,
  hit: 'c',
  letters: { B: ['root', 1], c: [[2, 3, 4], 0.5] },
};

const ARPEGGIO = { 1: [[0], 1], 2: [[1], 0.8], 3: [[2], 0.85], 4: [[3], 1] };

export const REQUINTO = {
  instrument: 'requinto',
  level: 0.46,
  lowestNote: 63,
  hit: '4',
  letters: ARPEGGIO,
};

export const SAX = {
  instrument: 'sax',
  level: 0.4,
  lowestNote: 59,
  hit: '4',
  letters: ARPEGGIO,
};

export const TRUMPET = {
  instrument: 'trumpet',
  level: 0.7,
  lowestNote: 64,
  hit: '4',
  letters: ARPEGGIO,
};

export const KEYS = {
  instrument: 'keys',
  level: 0.55,
  lowestNote: 60,
  hit: 'C',
  letters: { C: [[0, 1, 2], 0.7], c: [[0, 1, 2], 0.5] },
};
