import { BANDS } from '../following/index.js';
import { clamp, mean, sum } from '../numbers/index.js';
import { measureSpectra, NOTES } from './spectra.js';
import { meanVector } from './vectors.js';

const OCTAVE = 12;
// Chords are read from the E below middle C upwards, clear of the drums.
const LOWEST_CHORD_NOTE = 19;
// A note counts by how far it stands above this many neighbours on each side.
const NEIGHBOURS = 3;
const NOTES_PER_REGISTER = 8;
// Shares of the song's mean, below which sound is as good as silence.
const QUIET_NOTE = 0.05;
const QUIET_ENERGY = 0.03;
// Gives attacks about the spread of levels, as a groove is made of both.
const ATTACK_SCALE = 0.5;
const TINY = 1e-9;

const frameAt = ({ frameMs, energies }, ms) =>
  clamp(Math.round(ms / frameMs), 1, energies[0].length - 2);

const energiesBetween = (onsets, fromMs, toMs) => {
  const [from, to] = [frameAt(onsets, fromMs), frameAt(onsets, toMs)];
  return onsets.energies.map((energies) => {
    let total = 0;
    for (let frame = from - 1; frame < to - 1; frame++) {
      total += energies[frame];
    }
    return total / Math.max(1, to - from);
  });
};

const attacksAt = (onsets, ms) => {
  const { strengths } = onsets;
  const first = frameAt(onsets, ms) * BANDS;
  return onsets.energies.map((_, band) => {
    const at = first + band;
    return (
      ATTACK_SCALE *
      Math.max(strengths[at - BANDS], strengths[at], strengths[at + BANDS])
    );
  });
};

// The song's mean over the octave around each note, which evens out the mix.
const envelopeOf = (spectra) => {
  const usual = meanVector(spectra);
  const floor = QUIET_NOTE * mean(usual) + TINY;
  return usual.map(
    (_, note) =>
      floor +
      mean(
        usual.subarray(Math.max(0, note - OCTAVE / 2), note + OCTAVE / 2 + 1),
      ),
  );
};

const tonesOf = (notes) => {
  const tones = new Float32Array(NOTES);
  const width = 2 * NEIGHBOURS + 1;
  let around = sum(notes.subarray(0, width - 1));
  for (let note = NEIGHBOURS; note < NOTES - NEIGHBOURS; note++) {
    around += notes[note + NEIGHBOURS];
    const height = notes[note] - around / width;
    if (height > 0) tones[note] = height;
    around -= notes[note - NEIGHBOURS];
  }
  return tones;
};

const chromaOf = (tones) => {
  const chroma = new Float32Array(OCTAVE);
  for (let note = LOWEST_CHORD_NOTE; note < NOTES; note++) {
    chroma[note % OCTAVE] += tones[note];
  }
  return chroma;
};

const timbreOf = (levels, notes) => {
  const timbre = new Float32Array(BANDS + NOTES / NOTES_PER_REGISTER);
  timbre.set(levels);
  for (let note = 0; note < NOTES; note++) {
    timbre[BANDS + ((note / NOTES_PER_REGISTER) | 0)] +=
      (2 * notes[note]) / NOTES_PER_REGISTER;
  }
  return timbre;
};

/**
 * The sound of each half beat, from each of the times to the next. Levels are
 * logarithmic, and relative to the whole song. Yields its progress from 0 to 1.
 *
 * - `attacks`: how sharply each octave band is struck, and then a quarter of a
 *   beat later
 * - `levels`: how loud each octave band is
 * - `bass`: how loud the lowest octave of notes is
 * - `tones`: how far each semitone stands out, which a drum's noise does not
 * - `chroma`: the twelve note names, for the chord
 * - `timbre`: the broad shape of the sound, for who is playing
 */
export function* describeHalfBeats({ mono, onsets }, timesMs) {
  const spectra = yield* measureSpectra(mono, timesMs);
  const envelope = envelopeOf(spectra);
  const energies = [];
  for (let half = 0; half < spectra.length; half++) {
    energies.push(energiesBetween(onsets, timesMs[half], timesMs[half + 1]));
    yield 1;
  }
  const usual = meanVector(energies);

  const halves = [];
  for (const [half, spectrum] of spectra.entries()) {
    const ms = timesMs[half];
    const levels = energies[half].map((energy, band) =>
      Math.log(energy / (usual[band] + TINY) + QUIET_ENERGY),
    );
    const notes = spectrum.map((level, note) =>
      Math.log1p((2 * level) / envelope[note]),
    );
    const tones = tonesOf(notes);
    halves.push({
      ms,
      attacks: [
        ...attacksAt(onsets, ms),
        ...attacksAt(onsets, (ms + timesMs[half + 1]) / 2),
      ],
      levels,
      bass: sum(notes.subarray(0, OCTAVE)),
      tones,
      chroma: chromaOf(tones),
      timbre: timbreOf(levels, notes),
    });
    yield 1;
  }
  return halves;
}
