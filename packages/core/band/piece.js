import { BAR_BEATS, beatMsOf, COUNTS, timeOfBeat } from '../beats/index.js';
import { range } from '../numbers/index.js';
import { GROOVES, partsOf } from './grooves.js';
import { lettersOf, swapBars } from './notation.js';

/*
 * A piece is plain data, and only `dance` is required.
 *
 *   dance        picks the groove, which gives the defaults
 *   eights       how many, or a list with the settings that each one changes
 *   countIn      beats of click before the band
 *   enterAtBeat  the beat at which the band is first heard
 *   mutedBars    bars of four beats, from 0, in which nothing sounds
 *   click        whether the click goes on after the count-in
 *   voice        { language, pattern, countTo, untilBeat }
 *   guests       parts beyond the groove's own, by name
 *
 * Settings, for the whole piece or for one eight:
 *
 *   bpm, variant, claveDirection, claveType
 *   parts        who plays
 *   counts       fewer than 8 makes a short phrase
 *   break        a pattern for everyone: X hits, and = keeps to the groove
 *   patterns     by part, played as written in place of the groove's
 *   chords, transpose    the app bundles only the notes of its grooves and tunes
 */

// Room for the first attack, and for a player to get going.
const LEAD_IN_MS = 200;
const RING_OUT_MS = 400;

export const playersOf = ({ dance, guests }) => ({
  ...GROOVES[dance].parts,
  ...guests,
});

export const isInMutedBar = ({ mutedBars = [] }, beat) =>
  mutedBars.includes(Math.floor(beat / BAR_BEATS));

const checkNames = (piece, { parts, variant }) => {
  const stranger = parts.find((part) => !(part in playersOf(piece)));
  if (stranger) throw new Error(`${piece.dance} has no part "${stranger}"`);
  if (!GROOVES[piece.dance].variants.includes(variant)) {
    throw new Error(`${piece.dance} has no variant "${variant}"`);
  }
};

/** Each eight of a piece, with every setting filled in and its first beat. */
export const eightsOf = (piece) => {
  const { dance, eights = 1 } = piece;
  const { bpm, chords, claveDirection, claveType, variants } = GROOVES[dance];
  const defaults = Object.entries({
    bpm,
    variant: variants[0],
    claveDirection,
    claveType,
    parts: partsOf(dance),
    counts: COUNTS,
    break: null,
    patterns: {},
    chords,
    transpose: 0,
  });
  const changes = Array.isArray(eights)
    ? eights
    : range(eights).map(() => ({}));
  let firstBeat = 0;
  return changes.map((change) => {
    const eight = { ...change, firstBeat };
    for (const [name, usual] of defaults) eight[name] ??= piece[name] ?? usual;
    checkNames(piece, eight);
    firstBeat += eight.counts;
    return eight;
  });
};

/** What a part would play in an eight, if it is on and there is no break. */
export const lettersOfPart = (piece, eight, part) => {
  if (part in eight.patterns) return lettersOf(eight.patterns[part]);
  const { patterns } = playersOf(piece)[part];
  const letters = lettersOf(
    patterns[eight.variant] ?? patterns[eight.claveType] ?? patterns.always,
  );
  const written = GROOVES[piece.dance].claveDirection;
  const isTurned = written && eight.claveDirection !== written;
  return isTurned ? swapBars(letters) : letters;
};

const beatMapFromZero = (eights) => {
  const [{ bpm }] = eights;
  const anchors = [[0, 0]];
  if (eights.some((eight) => eight.bpm !== bpm)) {
    for (const eight of eights) {
      const [beat, ms] = anchors.at(-1);
      anchors.push([
        beat + eight.counts,
        ms + eight.counts * beatMsOf(eight.bpm),
      ]);
    }
  }
  const restarts = eights
    .filter((_, index) => eights[index - 1]?.counts < COUNTS)
    .map(({ firstBeat }) => firstBeat);
  return { bpm, anchors, restarts };
};

/**
 * Where a piece's beats fall in its audio, which holds those from `firstBeat`
 * up to `endBeat`. Beat 0 is the 1 of the first eight, heard or not.
 */
export const layoutOf = (piece) => {
  const { enterAtBeat = 0, countIn = 0 } = piece;
  const eights = eightsOf(piece);
  const firstBeat = enterAtBeat - countIn;
  const endBeat = eights.at(-1).firstBeat + eights.at(-1).counts;
  const fromZero = beatMapFromZero(eights);
  const shiftMs = LEAD_IN_MS - timeOfBeat(fromZero, firstBeat);
  const beatMap = {
    ...fromZero,
    anchors: fromZero.anchors.map(([beat, ms]) => [beat, ms + shiftMs]),
  };
  const durationMs = timeOfBeat(beatMap, endBeat) + RING_OUT_MS;
  return { beatMap, firstBeat, endBeat, durationMs };
};
