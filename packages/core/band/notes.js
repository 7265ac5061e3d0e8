import { chordAtBeat, pitchesOf } from './chords.js';
import { lettersOf, REST, slotsOfEight, strikesIn } from './notation.js';
import { eightsOf, lettersOfPart, playersOf } from './piece.js';

const BREAK_HIT = 'X';
const BREAK_GROOVE = '=';

const slotsOfPart = (piece, eight, part) => {
  if (!eight.parts.includes(part)) return slotsOfEight([REST], eight);
  const groove = slotsOfEight(lettersOfPart(piece, eight, part), eight);
  if (!eight.break) return groove;
  return slotsOfEight(lettersOf(eight.break), eight).flatMap((slot) => {
    if (slot.letter === BREAK_HIT) {
      return { ...slot, letter: playersOf(piece)[part].hit, isHit: true };
    }
    if (slot.letter !== BREAK_GROOVE) return slot;
    return groove.filter(
      ({ beat }) => slot.beat <= beat && beat < slot.beat + slot.beats,
    );
  });
};

const drumNotes = ({ letters }, strikes) =>
  strikes.map(({ letter, beat }) => {
    const [sound, gain] = letters[letter];
    return { sound, beat, gain };
  });

const pitchedNotes = (
  { letters, lowestNote, leadBeats = 0 },
  strikes,
  eights,
) => {
  const chords = strikes.map(({ beat, isHit }) =>
    chordAtBeat(eights, isHit ? beat : beat + leadBeats),
  );
  return strikes.flatMap(({ letter, beat, beats }, index) => {
    const [written, gain] = letters[letter];
    // A chord that opened on its fifth would be heard as another chord.
    const opensChord = chords[index].name !== chords[index - 1]?.name;
    const wanted = written === 'fifth' && opensChord ? 'root' : written;
    return pitchesOf(chords[index], wanted, lowestNote).map((sound) => ({
      sound,
      beat,
      gain,
      holdBeats: beats,
    }));
  });
};

/**
 * All that the band plays in a piece: `{ part, instrument, sound, beat, gain }`.
 * A pitched note's sound is its MIDI number, and it also has `holdBeats`.
 */
export const notesOf = (piece) => {
  const eights = eightsOf(piece);
  return Object.entries(playersOf(piece)).flatMap(([part, player]) => {
    const strikes = strikesIn(
      eights.flatMap((eight) => slotsOfPart(piece, eight, part)),
    );
    const notes = player.lowestNote
      ? pitchedNotes(player, strikes, eights)
      : drumNotes(player, strikes);
    return notes.map((note) => ({
      ...note,
      part,
      instrument: player.instrument,
      gain: note.gain * player.level,
    }));
  });
};
