import { readWav, SAMPLE_RATE } from '@unocho/core/audio';
import { notesOf, renderPiece } from '@unocho/core/band';
import { timeOfBeat } from '@unocho/core/beats';
import { range } from '@unocho/core/numbers';
import { frameReaching, framesOf } from './shaping.js';

// What an ear would tell from mono samples at the mixer's rate.

const ATTACK_SHARE = 0.5;
// A horn goes on swelling, but its start is what the ear times.
const ATTACK_WITHIN_MS = 80;
const SEARCH_MS = 3;
const OPENING_MS = 55;

export const hzOfNote = (note) => 440 * 2 ** ((note - 69) / 12);

export const bestOf = (candidates, scoreOf) => {
  const scores = candidates.map((candidate) => scoreOf(candidate));
  return candidates[scores.indexOf(Math.max(...scores))];
};

/** The whole numbers from `-reach` to `reach`. */
export const around = (reach) =>
  range(2 * reach + 1).map((index) => index - reach);

/** The frame at which a sound has risen to half of its opening peak. */
export const attackOf = (samples) =>
  frameReaching(samples.subarray(0, framesOf(ATTACK_WITHIN_MS)), ATTACK_SHARE);

/** The power at one frequency (Goertzel's method, under a parabolic window). */
export const powerAt = (samples, hz) => {
  const turn = 2 * Math.cos((2 * Math.PI * hz) / SAMPLE_RATE);
  let last = 0;
  let before = 0;
  for (let frame = 0; frame < samples.length; frame++) {
    const share = frame / samples.length;
    const next = samples[frame] * share * (1 - share) + turn * last - before;
    before = last;
    last = next;
  }
  return last ** 2 + before ** 2 - turn * last * before;
};

/** How sharp a recording of a note is, in cents. */
export const centsOff = (samples, note) =>
  bestOf(around(40), (cents) => {
    const hz = hzOfNote(note + cents / 100);
    return powerAt(samples, hz) + powerAt(samples, 2 * hz);
  });

// Slopes are compared, so that the low hum of earlier notes does not pull.
const likeness = (mix, start, opening) => {
  let match = 0;
  let energy = 1;
  for (let frame = 1; frame < opening.length; frame++) {
    const slope = mix[start + frame] - mix[start + frame - 1];
    match += slope * (opening[frame] - opening[frame - 1]);
    energy += slope * slope;
  }
  return match / Math.sqrt(energy);
};

/** How long after `ms` a sound's attack is found in a mix. */
export const lateMsOf = (mix, { samples }, ms) => {
  const attack = attackOf(samples);
  const opening = samples.subarray(0, attack + framesOf(OPENING_MS));
  const frame = bestOf(
    around(framesOf(SEARCH_MS)).map((shift) => framesOf(ms) + shift),
    (candidate) => likeness(mix, candidate - attack, opening),
  );
  return (frame * 1000) / SAMPLE_RATE - ms;
};

const keepingOnly = (instrument, kept) =>
  Object.fromEntries(
    Object.entries(instrument).map(([name, sound]) => [
      name,
      sound === kept ? sound : { ...sound, samples: new Int16Array(0) },
    ]),
  );

/**
 * The farthest that any stroke of a solo is heard from the grid. Each sound is
 * mixed by itself, since in a run of notes one hides the start of the next.
 */
export const worstOffsetMs = (solo, bank) => {
  const notes = notesOf(solo);
  const [{ instrument }] = notes;
  const offsets = [...new Set(notes.map(({ sound }) => sound))].flatMap(
    (name) => {
      const sound = bank[instrument][name];
      const { wav, beatMap } = renderPiece(solo, {
        [instrument]: keepingOnly(bank[instrument], sound),
      });
      const mix = readWav(wav).samples;
      return notes
        .filter((note) => note.sound === name)
        .map(({ beat }) => lateMsOf(mix, sound, timeOfBeat(beatMap, beat)));
    },
  );
  return Math.max(...offsets.map(Math.abs));
};
