// Who plays, and how hard, in each kind of section.

const RHYTHM_SECTION = ['conga', 'bongo', 'timbales', 'piano', 'bass'];

export const SALSA = {
  verse: { level: 0.8, parts: [...RHYTHM_SECTION, 'clave', 'maracas'] },
  drums: {
    level: 0.95,
    variant: 'bells',
    parts: ['clave', 'conga', 'bongo', 'bass', 'quinto'],
  },
  coro: {
    level: 0.92,
    variant: 'bells',
    crash: true,
    parts: [...RHYTHM_SECTION, 'clave', 'guiro'],
  },
  mambo: {
    level: 1,
    variant: 'bells',
    crash: true,
    parts: [...RHYTHM_SECTION, 'guiro', 'riff'],
  },
};

const QUARTET = ['bongo', 'guira', 'bass', 'segunda'];

export const BACHATA = {
  derecho: { level: 0.85, parts: QUARTET },
  majao: { level: 0.92, variant: 'majao', parts: [...QUARTET, 'requinto'] },
  mambo: { level: 1, variant: 'mambo', parts: QUARTET },
};

const COMBO = ['tambora', 'guira', 'bass'];

export const MERENGUE = {
  trio: { level: 0.85, parts: COMBO },
  verse: { level: 0.8, parts: [...COMBO, 'piano'] },
  coro: { level: 0.9, crash: true, parts: [...COMBO, 'piano', 'kick', 'sax'] },
  jaleo: {
    level: 1,
    variant: 'maco',
    crash: true,
    parts: [...COMBO, 'piano', 'kick'],
  },
};

const BEAT = ['kick', 'rim', 'hats', 'bass', 'keys'];

export const KIZOMBA = {
  floating: { level: 0.85, parts: ['hats', 'keys', 'strings'] },
  verse: { level: 0.85, parts: BEAT },
  coro: {
    level: 1,
    variant: 'syncopated',
    crash: true,
    parts: [...BEAT, 'strings', 'maracas'],
  },
};

const DRUMS = ['clave', 'salidor', 'tresDos', 'cata'];

export const RUMBA = {
  drums: { level: 0.8, parts: DRUMS },
  dancing: { level: 0.95, parts: [...DRUMS, 'quinto', 'maracas'] },
  strings: { level: 0.8, parts: [...DRUMS, 'tres', 'tumbao'] },
  everyone: {
    level: 0.92,
    parts: [...DRUMS, 'tres', 'tumbao', 'quinto', 'maracas'],
  },
};

/** A rumba's drums come in one by one, an eight apart. */
export const rumbaEntries = (chords) =>
  DRUMS.map((_, index) => [
    chords,
    '........ ........',
    { parts: DRUMS.slice(0, index + 1) },
  ]);
