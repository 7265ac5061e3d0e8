import {
  clickStrokes,
  mixWav,
  repeatWav,
  voiceInstrument,
  voiceStrokes,
} from '../audio/index.js';
import {
  BAR_BEATS,
  beatsBetween,
  COUNTS,
  steadyBeatMap,
  timeOfBeat,
} from '../beats/index.js';
import { notesOf } from './notes.js';
import { eightsOf, isInMutedBar, layoutOf } from './piece.js';

// The words are recorded loud enough to carry over a mastered song.
const VOICE_GAIN = 0.6;

/** The instruments that a bank needs to play a piece, its voice included. */
export const instrumentsOf = (piece) => [
  ...new Set(notesOf(piece).map(({ instrument }) => instrument)),
  ...(piece.voice ? [voiceInstrument(piece.voice.language)] : []),
];

/** The mixer's strokes for notes. */
export const noteStrokes = (notes, beatMap, bank) =>
  notes.map(({ instrument, sound, beat, gain, holdBeats }) => {
    if (!bank[instrument]?.[sound]) {
      throw new Error(`The bank has no sound "${sound}" for ${instrument}`);
    }
    const ms = timeOfBeat(beatMap, beat);
    const holdMs = holdBeats && timeOfBeat(beatMap, beat + holdBeats) - ms;
    return { sound: bank[instrument][sound], ms, gain, holdMs };
  });

const countStrokes = ({ click, voice, enterAtBeat = 0 }, beats, bank) => {
  const clicked = beats.filter(({ beat }) => click || beat < enterAtBeat);
  const spoken = beats.filter(
    ({ beat }) => beat < (voice?.untilBeat ?? Infinity),
  );
  const words = voice ? voiceStrokes(spoken, voice, bank) : [];
  return [
    ...clickStrokes(clicked),
    ...words.map((word) => ({ ...word, gain: VOICE_GAIN })),
  ];
};

// What rang on into a muted bar would help the dancer through it.
const dampAt = (stopsMs, stroke) => ({
  ...stroke,
  holdMs: Math.min(
    stroke.holdMs ?? Infinity,
    ...stopsMs.map((ms) => ms - stroke.ms).filter((untilMs) => untilMs > 0),
  ),
});

/** A piece as `{ wav, beatMap, durationMs }`. */
export const renderPiece = (piece, bank) => {
  const { enterAtBeat = 0, mutedBars = [] } = piece;
  const { beatMap, firstBeat, endBeat, durationMs } = layoutOf(piece);
  const msOf = (beat) => timeOfBeat(beatMap, beat);
  const isHeard = ({ beat }) => !isInMutedBar(piece, beat);

  const notes = notesOf(piece).filter(({ beat }) => beat >= enterAtBeat);
  const beats = beatsBetween(beatMap, msOf(firstBeat), msOf(endBeat));
  const stopsMs = mutedBars.map((bar) => msOf(bar * BAR_BEATS));
  const strokes = [
    ...noteStrokes(notes.filter(isHeard), beatMap, bank),
    ...countStrokes(piece, beats.filter(isHeard), bank),
  ].map((stroke) => dampAt(stopsMs, stroke));
  return {
    wav: mixWav(strokes, durationMs, { isLimited: true }),
    beatMap,
    durationMs,
  };
};

/**
 * A piece's first eight, over and over from 0 ms for a whole number of cycles:
 * `{ wav, beatMap, cycleMs, durationMs }`. Minutes cost little more than one.
 */
export const renderLoop = (piece, bank, atLeastMs) => {
  const [eight] = eightsOf(piece);
  const beatMap = steadyBeatMap(eight.bpm, 0);
  const cycleMs = timeOfBeat(beatMap, COUNTS);
  const durationMs = Math.ceil(atLeastMs / cycleMs) * cycleMs;

  // The middle one of three eights has neighbours to follow and to hold into.
  const notes = notesOf({ ...piece, eights: [eight, eight, eight] });
  const strokes = [
    ...noteStrokes(notes, beatMap, bank),
    ...countStrokes(piece, beatsBetween(beatMap, 0, 3 * cycleMs), bank),
  ]
    .filter(({ ms }) => cycleMs <= ms && ms < 2 * cycleMs)
    .map((stroke) => ({ ...stroke, ms: stroke.ms - cycleMs }));
  const wav = repeatWav(strokes, { cycleMs, durationMs, isLimited: true });
  return { wav, beatMap, cycleMs, durationMs };
};
