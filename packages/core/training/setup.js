import * as v from 'valibot';
import {
  CLAVE_DIRECTIONS,
  CLAVE_TYPES,
  GROOVES,
  usualClave,
} from '../band/index.js';
import { BpmSchema } from '../beats/index.js';
import { comingEight } from '../counting/index.js';
import { DANCES } from '../dances/index.js';
import { DANCE_SETTINGS, withUnusualChosen, withUsual } from './choices.js';
import { TRAINER_MODES } from './modes.js';
import { obstacleOf, suitsMode } from './obstacles.js';
import { fitsRound } from './plan.js';

export const ROUND_RATES = [0.5, 0.75, 0.9, 1, 1.25];

const SHARE_OF_USUAL_TEMPO = { beginner: 0.8, improver: 0.9, advanced: 1 };
const VOICE_OF_MODE = { on1: 'oneFive', on2: 'twoSix' };

/** What the dancer has chosen in the Tap Trainer. No song means the band. */
export const SetupSchema = v.object({
  mode: v.picklist(TRAINER_MODES),
  dance: v.picklist(DANCES),
  bpm: BpmSchema,
  claveDirection: v.picklist(CLAVE_DIRECTIONS),
  claveType: v.picklist(CLAVE_TYPES),
  songId: v.nullable(v.string()),
  fromEight: v.number(),
  rate: v.picklist(ROUND_RATES),
  showsNumbers: v.boolean(),
  hasVoice: v.boolean(),
  chosen: v.array(v.picklist(DANCE_SETTINGS)),
});

// The band for a dance, with its own clave, at a tempo to suit the level.
const grooveFor = (dance, level) => {
  const bpm = GROOVES[dance].bpm * SHARE_OF_USUAL_TEMPO[level];
  return { dance, bpm: Math.round(bpm / 5) * 5, ...usualClave(dance) };
};

export const firstSetup = ({ danceFocus, level, voiceOn }) => ({
  mode: 'on1',
  ...grooveFor(danceFocus[0], level),
  songId: null,
  fromEight: 0,
  rate: 1,
  showsNumbers: true,
  hasVoice: voiceOn,
  chosen: [],
});

export const withBand = (setup, dance, level) =>
  withUsual(setup, { ...grooveFor(dance, level), songId: null });

/** Version 1 did not record what the dancer had chosen. */
export const setupFromVersion1 = (setup) =>
  withUnusualChosen(
    setup,
    Object.keys(SHARE_OF_USUAL_TEMPO).map((level) =>
      grooveFor(setup.dance, level),
    ),
  );

/** Where a round can start in a song: its first 1, and its sections. */
export const startsOf = (song) => {
  // A map that has moved onto a copy with its opening cut starts before the audio.
  const first = comingEight(song.beatMap, 0);
  const sections = song.sections
    .filter(({ endCount }) => endCount > first)
    .map(({ name, startCount }) => ({
      name,
      eight: Math.max(first, startCount),
    }));
  const top =
    sections[0]?.eight === first ? [] : [{ name: null, eight: first }];
  return [...top, ...sections].filter(({ eight }) => fitsRound(song, eight));
};

/**
 * The nearest set-up that can be played, and its song. The chosen song may since
 * have been deleted, locked or mapped again, and only two dances have a clave.
 * A song that knows its clave brings it.
 */
export const playableSetup = (setup, song, isLocked) => {
  const { mode, dance, fromEight } = setup;
  if (!song || obstacleOf(song, mode, isLocked)) {
    const played = suitsMode(dance, mode) ? dance : 'salsa';
    return { setup: { ...setup, dance: played, songId: null } };
  }
  const starts = startsOf(song).map(({ eight }) => eight);
  const { claveDirection, claveType } = song.claveType ? song : setup;
  return {
    setup: {
      ...setup,
      claveDirection,
      claveType,
      fromEight: starts.includes(fromEight) ? fromEight : starts[0],
    },
    song,
  };
};

export const roundOf = ({ setup, song }) => {
  const { mode, dance, bpm, claveDirection, claveType, fromEight, rate } =
    setup;
  const clave = { claveDirection, claveType };
  const voice = setup.hasVoice ? (VOICE_OF_MODE[mode] ?? 'all') : null;
  return {
    mode,
    helps: { numbers: setup.showsNumbers, voice },
    ...(song
      ? { song, fromEight, rate, clave }
      : { piece: { dance, bpm, ...clave } }),
  };
};
