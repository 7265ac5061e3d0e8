import { eightsOf, layoutOf, lettersOf, notesOf } from '@unocho/core/band';
import { eightOfBeat } from '@unocho/core/beats';
import { drawNormal, seededRandom } from '@unocho/core/numbers';
import { FILLS, GUESTS, QUINTO_LICKS } from './guests.js';
import { leadNotesOf } from './melody.js';

/*
 * A score is a piece for the band, with a `form` in place of its eights. The
 * form lists sections, and each has the band's settings and:
 *
 *   name    as the song's map shows it, where neighbours of one name join
 *   tune    a row for each eight: [chords, melody, settings of its own]
 *   lead    who plays the melody
 *   level   how hard everyone plays, up to 1
 *   toBpm   the tempo that it speeds up to
 *   crash   whether a cymbal opens it, and ends the song
 *   close   'fill', a drum roll; 'break', in which everyone plays the rhythm
 *           of the melody's last bar; or 'ending', the same for two eights
 */

const ENDING_EIGHTS = 2;
// No two strokes are equally loud. Their timing stays exact, for the map.
const TOUCH_SPREAD = 0.06;

const hitsOf = (melody, groovingShare) =>
  lettersOf(melody.replace(/[a-g]/gi, 'X'))
    .map((letter, slot, { length }) =>
      slot < length * groovingShare ? '=' : letter,
    )
    .join('');

const eightsOfSection = ({ tune, close, crash, toBpm, ...settings }) =>
  tune.map(([chords, melody, own], index) => {
    const eight = { ...settings, chords, melody, ...own };
    const isLast = index === tune.length - 1;
    if (toBpm) eight.bpm += ((toBpm - eight.bpm) * (index + 1)) / tune.length;
    const isEdge = index === 0 || (isLast && close === 'ending');
    if (crash && isEdge) eight.parts = [...eight.parts, 'cymbal'];
    if (close === 'fill' && isLast) eight.parts = [...eight.parts, 'fill'];
    if (close === 'break' && isLast) eight.break = hitsOf(melody, 0.5);
    if (close === 'ending' && index >= tune.length - ENDING_EIGHTS) {
      eight.break = hitsOf(melody, 0);
    }
    return eight;
  });

export const pieceOf = ({ form, ...score }) => {
  const guests = { ...GUESTS, fill: FILLS[score.dance] };
  const eights = form
    .flatMap((section) => eightsOfSection({ bpm: score.bpm, ...section }))
    .map((eight, index) => ({
      ...eight,
      // These mark the phrase, so they do not turn with the clave.
      patterns: {
        cymbal: guests.cymbal.patterns.always,
        fill: guests.fill.patterns.always,
        quinto: QUINTO_LICKS[index % QUINTO_LICKS.length],
      },
    }));
  return { ...score, guests, eights };
};

/** Every note of a song, the melody's included. */
export const notesOfScore = (score) => {
  const piece = pieceOf(score);
  const eights = eightsOf(piece);
  const { beatMap } = layoutOf(piece);
  const random = seededRandom(1);
  return [...notesOf(piece), ...leadNotesOf(eights)].map((note) => {
    const { level } = eights[eightOfBeat(beatMap, note.beat)];
    const touch = 1 + TOUCH_SPREAD * drawNormal(random);
    return { ...note, gain: note.gain * level * touch };
  });
};

/** A song's map, straight from its score. */
export const mapOfScore = (score) => {
  const { beatMap, durationMs } = layoutOf(pieceOf(score));
  const sections = [];
  for (const { name, tune } of score.form) {
    const startCount = sections.at(-1)?.endCount ?? 0;
    if (sections.at(-1)?.name !== name) sections.push({ name, startCount });
    sections.at(-1).endCount = startCount + tune.length;
  }
  return { beatMap, durationMs: Math.round(durationMs), sections };
};
