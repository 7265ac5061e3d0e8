import { eightsOf, notesOf } from '@unocho/core/band';
import { timeOfBeat } from '@unocho/core/beats';
import { mean } from '@unocho/core/numbers';
import {
  around,
  bestOf,
  hzOfNote,
  lateMsOf,
  powerAt,
} from '../sounds/listening.js';
import { framesOf } from '../sounds/shaping.js';
import { pieceOf } from './arrange.js';
import { tuneOf } from './melody.js';

// The sharpest stroke of each dance: [part, sound].
const TIMEKEEPERS = {
  salsa: ['conga', 'slap'],
  bachata: ['bongo', 'high'],
  merengue: ['guira', 'long'],
  kizomba: ['hats', 'hat'],
  rumba: ['cata', 'strike'],
};
const ON_TIME_MS = 0.5;
const SHORTEST_NOTE_MS = 180;

const shareOf = (items, isRight) => mean(items.map(isRight).map(Number));

/**
 * Listens to a decoded song where its map says that the score's beats are.
 * Gives the share of drum strokes that are heard on time, which proves the
 * beats, and of melody notes heard at their pitch, which proves the count.
 */
export const hearMap = (samples, beatMap, score, bank) => {
  const piece = pieceOf(score);
  const msOf = (beat) => timeOfBeat(beatMap, beat);
  const [part, sound] = TIMEKEEPERS[score.dance];
  const strokes = notesOf(piece).filter(
    (note) => note.part === part && note.sound === sound,
  );
  const melody = tuneOf(eightsOf(piece))
    .map(({ beat, beats, pitch }) => ({
      pitch,
      heard: samples.subarray(
        framesOf(msOf(beat)),
        framesOf(msOf(beat + beats)),
      ),
    }))
    .filter(({ heard }) => heard.length >= framesOf(SHORTEST_NOTE_MS));
  return {
    strokesOnTime: shareOf(strokes, ({ instrument, beat }) => {
      const lateMs = lateMsOf(samples, bank[instrument][sound], msOf(beat));
      return Math.abs(lateMs) <= ON_TIME_MS;
    }),
    notesInPlace: shareOf(melody, ({ pitch, heard }) => {
      const powerOf = (semitones) =>
        powerAt(heard, hzOfNote(pitch + semitones));
      return bestOf(around(2), powerOf) === 0;
    }),
  };
};
