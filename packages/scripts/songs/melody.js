import {
  chordAtBeat,
  lettersOf,
  NATURALS,
  slotsOfEight,
  strikesIn,
} from '@unocho/core/band';
import { range, wrap } from '@unocho/core/numbers';

/*
 * A melody is a pattern of note names: C to B from middle C, then c to b an
 * octave up. Scores are written in C major or A minor, and a note takes its
 * sharp or flat from the chord under it: G over E7 is G sharp.
 */

const OCTAVE = 12;
const MIDDLE_C = 60;
const MINOR_THIRD = 3;
const NAMES = Object.keys(NATURALS);
const BREATH_BEATS = 0.08;

// Who plays a melody: [instrument, gain, octaves up, chord tones below it].
const LEADS = {
  accordion: [
    ['accordion', 0.5, 0, 0],
    ['accordion', 0.3, 0, 1],
  ],
  choir: [
    ['choir', 0.55, 0, 0],
    ['choir', 0.4, 0, 1],
    ['choir', 0.4, -1, 0],
  ],
  flute: [['flute', 0.48, 1, 0]],
  guitar: [['requinto', 0.9, 0, 0]],
  guitars: [
    ['requinto', 0.8, 0, 0],
    ['requinto', 0.5, 0, 1],
  ],
  horns: [
    ['trumpet', 0.55, 0, 0],
    ['trumpet', 0.38, 0, 1],
    ['trombone', 0.45, -1, 0],
  ],
  nylon: [['nylon', 1, 0, 0]],
  sax: [['sax', 0.65, 0, 0]],
  saxes: [
    ['sax', 0.58, 0, 0],
    ['sax', 0.42, 0, 1],
  ],
  singer: [['choir', 0.75, 0, 0]],
  trombones: [
    ['trombone', 0.65, -1, 0],
    ['trombone', 0.45, -1, 1],
  ],
  trumpet: [['trumpet', 0.6, 0, 0]],
  vibes: [['vibes', 0.8, 0, 0]],
};

const pitchOf = (letter, chord, transpose) => {
  const name = letter.toUpperCase();
  const natural =
    MIDDLE_C + NATURALS[name] + transpose + (name === letter ? 0 : OCTAVE);
  // A chord's tones are on every other note name from its root.
  const steps = NAMES.indexOf(name) - NAMES.indexOf(chord.name[0]);
  const tone = chord.tones[wrap(steps, NAMES.length) / 2];
  return (
    [natural - 1, natural + 1].find((pitch) => pitch % OCTAVE === tone) ??
    natural
  );
};

/** The tune of a piece's eights: `{ beat, beats, pitch, chord, lead }`. */
export const tuneOf = (eights) => {
  const slots = eights.flatMap((eight) =>
    slotsOfEight(lettersOf(eight.melody), eight).map((slot) => ({
      ...slot,
      eight,
    })),
  );
  return strikesIn(slots).map(({ letter, beat, beats, eight }) => {
    // A note that is held over the bar line belongs to the coming chord.
    const chord = chordAtBeat(eights, beat + Math.min(beats / 2, 1));
    const pitch = pitchOf(letter, chord, eight.transpose);
    return { beat, beats, pitch, chord, lead: eight.lead };
  });
};

const harmonyBelow = (pitch, { tones }) =>
  range(OCTAVE)
    .map((semitones) => pitch - MINOR_THIRD - semitones)
    .filter((lower) => tones.includes(lower % OCTAVE));

/** The notes of those who play the tune, in the form of the band's. */
export const leadNotesOf = (eights) =>
  tuneOf(eights).flatMap(({ beat, beats, pitch, chord, lead }) =>
    LEADS[lead].map(([instrument, gain, octaves, below]) => ({
      instrument,
      sound: [pitch, ...harmonyBelow(pitch, chord)][below] + octaves * OCTAVE,
      beat,
      gain,
      holdBeats: beats - BREATH_BEATS,
    })),
  );
