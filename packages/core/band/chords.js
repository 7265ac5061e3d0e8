import { wrap } from '../numbers/index.js';

const OCTAVE = 12;

/** Semitones above C. */
export const NATURALS = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };

const ACCIDENTALS = { '': 0, '#': 1, b: -1 };

const INTERVALS = {
  '': [0, 4, 7],
  m: [0, 3, 7],
  7: [0, 4, 7, 10],
  m7: [0, 3, 7, 10],
  maj7: [0, 4, 7, 11],
  m7b5: [0, 3, 6, 10],
};

const readChord = (name, transpose) => {
  const [, natural, accidental, kind] = name.match(/^([A-G])([#b]?)(.*)$/);
  const root = NATURALS[natural] + ACCIDENTALS[accidental] + transpose;
  return {
    name,
    tones: INTERVALS[kind].map((step) => wrap(root + step, OCTAVE)),
  };
};

/**
 * The chord at a beat, as `{ name, tones }`, root first. An eight's chords
 * share it equally, and after the last eight comes the first again.
 */
export const chordAtBeat = (eights, beat) => {
  const eight = eights.find((each) => beat < each.firstBeat + each.counts);
  if (!eight) return chordAtBeat(eights, 0);
  const names = eight.chords.split(' ');
  const share = (beat - eight.firstBeat) / eight.counts;
  return readChord(names[Math.floor(share * names.length)], eight.transpose);
};

/**
 * The MIDI notes of a chord's root, its fifth, or a list of its tones counted
 * upwards. Every chord is folded into the same octave, so each voice moves by
 * the smallest step. A chord of four leaves its root to the bass.
 */
export const pitchesOf = ({ tones }, wanted, lowestNote) => {
  const fold = (tone) => lowestNote + wrap(tone - lowestNote, OCTAVE);
  if (wanted === 'root') return [fold(tones[0])];
  if (wanted === 'fifth') return [fold(tones[2])];
  const voices = tones
    .slice(-3)
    .map(fold)
    .sort((a, b) => a - b);
  return wanted.map(
    (place) =>
      voices[place % voices.length] +
      OCTAVE * Math.floor(place / voices.length),
  );
};
