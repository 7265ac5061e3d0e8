import { attackOf, centsOff } from './listening.js';
import {
  amplify,
  fade,
  frameReaching,
  framesOf,
  peakOf,
  rmsOf,
  sox,
} from './shaping.js';

// Effects get every sound at one level, with room to boost it.
const WORKING_PEAK = 0.4;
const DRUM_PEAK = 0.9;
// Rounds a drum's first spike, as tape does, which lets its body be louder.
const DRUM_DRIVE = 1.8;
const NOTE_RMS = 0.15;
const ONSET_SHARE = 0.01;
const TUNED_MS = 450;
const WEIGHED_MS = 200;
const FADED_SHARE = 0.4;

const recordShaped = (record, { effects, lengthMs, ...playing }) => {
  // Twice the length, for the effects that speed a sound up.
  const { channels, sampleRate } = record({
    ...playing,
    lengthMs: 2 * lengthMs,
  });
  const [dry] = channels;
  const wet = sox(
    amplify(dry, WORKING_PEAK / peakOf(dry)),
    effects,
    sampleRate,
  );
  const onset = frameReaching(wet, ONSET_SHARE);
  const cut = wet.subarray(onset, onset + framesOf(lengthMs));
  return fade(cut, 0, lengthMs * FADED_SHARE);
};

const recordDrum = (record, [note, lengthMs, effects]) => {
  const samples = recordShaped(record, { notes: [note], lengthMs, effects });
  const driven = amplify(samples, DRUM_DRIVE / peakOf(samples)).map(Math.tanh);
  return amplify(driven, DRUM_PEAK / peakOf(driven));
};

const recordNote = (record, { doubledAt, ...recipe }, note) => {
  const notes = doubledAt ? [note, note + doubledAt] : [note];
  const trial = recordShaped(record, {
    ...recipe,
    notes,
    lengthMs: Math.min(recipe.lengthMs, TUNED_MS),
  });
  const effects = `speed ${-centsOff(trial, note)}c ${recipe.effects ?? ''}`;
  const samples = recordShaped(record, { ...recipe, notes, effects });
  const rms = rmsOf(samples.subarray(0, framesOf(WEIGHED_MS)));
  return amplify(samples, Math.min(NOTE_RMS / rms, 1 / peakOf(samples)));
};

/**
 * Records every sound that the band's notes call for, as
 * `{ [instrument]: { [sound]: { samples, attackFrames } } }`.
 */
export const recordSoundsOf = (notes, recipes, record) => {
  const takes = {};
  for (const { instrument, sound } of notes) {
    takes[instrument] ??= {};
    if (sound in takes[instrument]) continue;
    const recipe = recipes[instrument];
    const samples = recipe.drums
      ? recordDrum(record, recipe.drums[sound])
      : recordNote(record, recipe, sound);
    takes[instrument][sound] = { samples, attackFrames: attackOf(samples) };
  }
  return takes;
};
