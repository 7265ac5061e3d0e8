import { MAX_BPM } from '../beats/index.js';
import {
  BASS,
  BONGO,
  CATA,
  CLAVE,
  CONGA,
  GUIRA,
  KEYS,
  KIT,
  PIANO,
  REQUINTO,
  SAX,
  SEGUNDA,
  TAMBORA,
  TIMBALES,
} from './instruments.js';

/*
 * A part has a pattern for each variant, for each clave type, or `always`.
 * notation.js tells how to read one, and instruments.js what its letters play.
 * A part with `leadBeats` reaches each chord that long before the others.
 */

const salsa = {
  bpm: 180,
  chords: 'Am E7',
  variants: ['verse', 'bells'],
  claveDirection: '2-3',
  claveType: 'son',
  parts: {
    clave: {
      ...CLAVE,
      patterns: {
        son: '..x.x... x..x..x.',
        rumba: '..x.x... x..x...x',
      },
    },
    conga: {
      ...CONGA,
      patterns: {
        verse: 'htSthtOO htSthtOO',
        bells: 'htSthtOO htSLLtOO',
      },
    },
    bongo: {
      ...BONGO,
      patterns: {
        verse: 'MgmgMgHg MgmgMgHg',
        bells: 'B.n.B.nn B.nnB.nn',
      },
    },
    timbales: {
      ...TIMBALES,
      patterns: {
        verse: 'X.X.xX.x X.xX.X.x',
        bells: 'B.B.bbbB .bbbB.bb',
      },
    },
    piano: {
      ...PIANO,
      leadBeats: 0.5,
      patterns: { always: 'O-PO-P-O -P-O-P-O' },
    },
    bass: {
      ...BASS,
      leadBeats: 1,
      patterns: { always: '---F--R- ---F--R-' },
    },
  },
};

const bachata = {
  bpm: 128,
  chords: 'Em B7',
  variants: ['derecho', 'majao', 'mambo'],
  parts: {
    bongo: {
      ...BONGO,
      level: 0.42,
      patterns: {
        derecho: 'MgggMgHg MgggMgHg',
        majao: 'M.M.M.H. M.M.M.H.',
        mambo: 'M.M.M.H. M.M.M.H.',
      },
    },
    guira: {
      ...GUIRA,
      patterns: {
        derecho: 'xxxxxxxx xxxxxxxx',
        majao: 'X.X.X.X. X.X.X.X.',
        mambo: 'X.xx X.xx X.xx X.xx X.xx X.xx X.xx X.xx',
      },
    },
    bass: {
      ...BASS,
      patterns: {
        derecho: 'R-.rF-F- R-.rF-F-',
        majao: 'R--F--r- R--F--r-',
        mambo: 'R-.rF-r- R-.rF-r-',
      },
    },
    segunda: { ...SEGUNDA, patterns: { always: 'BcccBcBc BcccBcBc' } },
    requinto: {
      ...REQUINTO,
      patterns: {
        derecho: '12343232 12343232',
        majao: '43214321 43214321',
        mambo: '42342343 42342343',
      },
    },
  },
};

const merengue = {
  bpm: 132,
  chords: 'C G7',
  variants: ['derecho', 'maco'],
  parts: {
    tambora: {
      ...TAMBORA,
      patterns: {
        derecho: 'O..r S.rr O.r. OOOO O..r S.rr O.r. OOOO',
        maco: 'r..S r.O. r..S r.O. r..S r.O. r..S r.O.',
      },
    },
    guira: {
      ...GUIRA,
      patterns: { always: 'X.xx X.xx X.xx X.xx X.xx X.xx X.xx X.xx' },
    },
    kick: {
      ...KIT,
      patterns: { always: 'x... x... x... x... x... x... x... x...' },
    },
    bass: {
      ...BASS,
      patterns: { always: 'R--- F--- R--- F--- R--- F--- R--- F---' },
    },
    piano: {
      ...PIANO,
      patterns: { always: 'OP.. O.P. O.P. O.P. OP.. O.P. O.P. O.P.' },
    },
    sax: {
      ...SAX,
      patterns: { always: '.123 432. .123 432. .123 432. .123 432.' },
    },
  },
};

const kizomba = {
  bpm: 92,
  chords: 'Dm Dm Bb A7',
  variants: ['straight', 'syncopated'],
  parts: {
    kick: {
      ...KIT,
      patterns: {
        straight: 'X... x... X... x... X... x... X... x...',
        syncopated: 'X..x ..x. X..x ..x. X..x ..x. X..x ..x.',
      },
    },
    rim: {
      ...KIT,
      hit: 'R',
      patterns: { always: '...R ..R. ...R ..R. ...R ..R. ...R ..R.' },
    },
    hats: {
      ...KIT,
      hit: 'h',
      patterns: { always: 'h.h. h.h. h.h. h.h. h.h. h.h. h.h. h.h.' },
    },
    bass: {
      ...BASS,
      patterns: { always: 'R--r --F- R--r --F- R--r --F- R--r --F-' },
    },
    keys: {
      ...KEYS,
      patterns: { always: 'C--- -.c- ---. c--. C--- ---. C--- -.c.' },
    },
  },
};

const rumba = {
  bpm: 190,
  variants: ['guaguanco'],
  claveDirection: '3-2',
  claveType: 'rumba',
  parts: {
    clave: {
      ...CLAVE,
      patterns: {
        son: 'x..x..x. ..x.x...',
        rumba: 'x..x...x ..x.x...',
      },
    },
    cata: { ...CATA, patterns: { always: 'X.xX.x.X x.X.Xx.x' } },
    salidor: {
      ...CONGA,
      level: 0.55,
      hit: 'L',
      patterns: { always: '...b..L. ......L.' },
    },
    tresDos: {
      ...CONGA,
      level: 0.55,
      patterns: { always: '........ O..O....' },
    },
  },
};

/** The tempos that a dancer can ask of the band. */
export const BAND_TEMPO = { minBpm: 70, maxBpm: MAX_BPM };

export const GROOVES = { salsa, bachata, merengue, kizomba, rumba };

export const partsOf = (dance) => Object.keys(GROOVES[dance].parts);
