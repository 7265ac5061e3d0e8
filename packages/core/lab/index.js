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
import { withUnusualChosen, withUsual } from '../training/index.js';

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
    solo: v.nullable(v.string()),
    hasVoice: v.boolean(),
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
    ({ dance, variant, instruments, solo }) =>
      GROOVES[dance].variants.includes(variant) &&
      instruments
        .concat(solo ?? [])
        .every((part) => partsOf(dance).includes(part)),
  ),
);

// A mix is a preset without its id and name, and with a `chosen` list.

const usualBand = (dance) => {
  const { bpm, variants } = GROOVES[dance];
  return {
    dance,
    variant: variants[0],
    instruments: partsOf(dance),
    solo: null,
    bpm,
    ...usualClave(dance),
  };
};

export const usualMix = (dance, hasVoice = false) => ({
  ...usualBand(dance),
  count: 8,
  hasVoice,
  chosen: [],
});

export const withDance = (mix, dance) =>
  dance === mix.dance ? mix : withUsual(mix, usualBand(dance));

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

/** A name that is in use gets a number, so that no two presets look alike. */
export const freePresetName = (wanted, presets, number = 1) => {
  const name = number > 1 ? `${wanted} (${number})` : wanted;
  return presets.some((preset) => preset.name === name)
    ? freePresetName(wanted, presets, number + 1)
    : name;
};

export const presetOf = ({ chosen, ...mix }, id, name) => ({
  ...mix,
  id,
  name,
});

export const mixOf = ({ id, name, ...mix }) =>
  withUnusualChosen(mix, [usualBand(mix.dance)]);

/** `voice` is the `{ language, pattern }` of a mix that is counted aloud. */
export const pieceOfMix = (mix, voice) => {
  const { instruments, solo, count, hasVoice, chosen, ...piece } = mix;
  return {
    ...piece,
    parts: soundingIn(mix),
    voice: hasVoice ? { ...voice, countTo: count } : null,
  };
};

/**
 * Where the next loop takes over from a time in the one that is playing: at
 * the same place in the eight, or at bar 1 when the clave has changed. The
 * place is in the second eight, so that the first is there for a run-up.
 */
export const placeInNextLoop = (playing, next, ms) => {
  const isSameClave = ['dance', 'claveDirection', 'claveType'].every(
    (name) => playing.piece[name] === next.piece[name],
  );
  return isSameClave ? (1 + ((ms / playing.cycleMs) % 1)) * next.cycleMs : 0;
};
