import * as v from 'valibot';
import {
  BAND_TEMPO,
  CLAVE_DIRECTIONS,
  CLAVE_TYPES,
  GROOVES,
  partsOf,
  usualClave,
} from '../band/index.js';
import { DANCES } from '../dances/index.js';

export const LAB_CHOICES = {
  claveDirection: CLAVE_DIRECTIONS,
  claveType: CLAVE_TYPES,
  count: [8, 4],
};
export const MAX_PRESET_NAME_LENGTH = 40;

export const LabPresetSchema = v.pipe(
  v.object({
    id: v.string(),
    name: v.pipe(v.string(), v.nonEmpty()),
    dance: v.picklist(DANCES),
    variant: v.string(),
    instruments: v.array(v.string()),
    bpm: v.pipe(
      v.number(),
      v.integer(),
      v.minValue(BAND_TEMPO.minBpm),
      v.maxValue(BAND_TEMPO.maxBpm),
    ),
    count: v.picklist(LAB_CHOICES.count),
    claveDirection: v.picklist(LAB_CHOICES.claveDirection),
    claveType: v.picklist(LAB_CHOICES.claveType),
  }),
  v.check(
    ({ dance, variant, instruments }) =>
      GROOVES[dance].variants.includes(variant) &&
      instruments.every((part) => partsOf(dance).includes(part)),
  ),
);

// A mix is a preset without its id and name, and with a `solo` part or null.

export const usualMix = (dance) => {
  const { bpm, variants } = GROOVES[dance];
  return {
    dance,
    variant: variants[0],
    instruments: partsOf(dance),
    solo: null,
    bpm,
    count: 8,
    ...usualClave(dance),
  };
};

const soundingIn = ({ instruments, solo }) => (solo ? [solo] : instruments);

/** Ending a solo brings back whoever played before it. */
export const withSolo = (mix, part) => ({
  ...mix,
  solo: mix.solo === part ? null : part,
});

/** A part switched on during a solo joins the soloist: a band is built up. */
export const withPart = (mix, part, isOn) => ({
  ...mix,
  solo: null,
  instruments: partsOf(mix.dance).filter((each) =>
    each === part ? isOn : soundingIn(mix).includes(each),
  ),
});

export const presetOf = ({ solo, ...mix }, id, name) => ({
  ...mix,
  id,
  name,
  instruments: soundingIn({ ...mix, solo }),
});

export const mixOf = ({ id, name, ...mix }) => ({ ...mix, solo: null });

export const pieceOfMix = (mix, voice) => {
  const { instruments, solo, count, ...piece } = mix;
  return {
    ...piece,
    parts: soundingIn(mix),
    voice: voice && { ...voice, countTo: count },
  };
};

/**
 * Where the next loop takes over from a time in the one that is playing: at
 * the same place in the eight, or at bar 1 when the clave has changed.
 */
export const placeInNextLoop = (playing, next, ms) => {
  const isSameClave = ['dance', 'claveDirection', 'claveType'].every(
    (name) => playing.piece[name] === next.piece[name],
  );
  return isSameClave ? ((ms / playing.cycleMs) % 1) * next.cycleMs : 0;
};
