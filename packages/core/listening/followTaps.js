import {
  beatLengthMs,
  beatsBetween,
  COUNTS,
  nearestBeat,
  timeOfBeat,
} from '../beats/index.js';
import { doTapsFit, lineThrough, readScaledTaps } from '../following/index.js';
import { clamp } from '../numbers/index.js';
import { beatMapOf } from './beatMapOf.js';
import { hear } from './hearing.js';
import { beatsAfterOne, disputedBy, readMeaning } from './meaning.js';
import { sureness } from './sureness.js';

// A band's tempo is a straight line for about this many taps, and the last ones
// are those that the person was content with.
const TAPS_USED = 24;
const SHORTEST_BEAT_MS = 150;
const LONGEST_BEAT_MS = 2000;
const OCTAVE_TOLERANCE = 0.1;
// People's own habits differ by less than this.
const NOTICEABLE_DELAY_MS = 80;

const latestFromZero = ({ points, stride }) => {
  const latest = points.slice(-TAPS_USED);
  return latest.map(([beat, ms]) => [(beat - latest[0][0]) / stride, ms]);
};

const areOctavesApart = ({ beatMap }, ms, beatMs) => {
  const octaves = Math.log2(
    beatMs / beatLengthMs(beatMap, nearestBeat(beatMap, ms)),
  );
  return Math.abs(octaves - Math.round(octaves)) < OCTAVE_TOLERANCE;
};

// The sound did not choose this tempo, so it is sure of nothing in it.
function* hearAtTappedTempo(features, points, { dance, proposal }) {
  const { durationMs } = features.onsets;
  const { beatMs } = lineThrough(points);
  if (beatMs < SHORTEST_BEAT_MS || beatMs > LONGEST_BEAT_MS) return null;
  if (points[0][1] > durationMs) return null;
  const latestMs = Math.max(0, durationMs - 2 * COUNTS * beatMs);
  const clearestMs = clamp(points[0][1], 0, latestMs);
  // Any groove has strokes at two thirds of its tempo too, but they are no beat.
  if (proposal?.sureOf.bar && !areOctavesApart(proposal, clearestMs, beatMs))
    return null;
  const tempo = { fromMs: 0, toMs: durationMs, clearestMs, beatMs };
  const heard = yield* hear(features, [tempo], dance);
  return heard && doTapsFit(heard.hearing.beatMap, points)
    ? { ...heard.hearing, ...sureness() }
    : null;
}

// Every beat moves alike, the shorter way, until a 1 falls on the beat `one`.
const withOneOn = ({ beatMap, musicStartMs }, one, durationMs) => {
  const late = beatsAfterOne(beatMap, one);
  const shift =
    late > COUNTS / 2 && !beatsAfterOne(beatMap, one + COUNTS - late)
      ? late - COUNTS
      : late;
  const marginMs = COUNTS * LONGEST_BEAT_MS;
  const beats = beatsBetween(beatMap, -marginMs, durationMs + marginMs)
    .map(({ beat, count }) => ({
      ms: timeOfBeat(beatMap, beat + shift),
      isOne: count === 1,
    }))
    .filter(({ ms }) => ms <= durationMs);
  return { ...beatMapOf(beats, musicStartMs), bpm: beatMap.bpm };
};

/**
 * The count from taps and sound together, or null when the sound has no pulse
 * that fits the taps. The taps rule the tempo, and a press at `oneMs` rules the
 * 1. The sound settles which beat they meant. Gives a hearing, and
 *
 * - `tapDelayMs`, by how much the taps came steadily late, or null
 * - `rival`, the sound's own hearing if it is sure of another 1, or null
 */
export function* followTaps(features, marks, { dance, proposal }) {
  const { taps, oneMs = null, scale = 1 } = marks;
  const { durationMs } = features.onsets;
  const read = readScaledTaps(taps, scale);
  if (!read) return null;
  const points = latestFromZero(read);
  const found =
    proposal && doTapsFit(proposal.beatMap, points)
      ? proposal
      : yield* hearAtTappedTempo(features, points, { dance, proposal });
  if (!found) return null;

  const heard = { ...found, beatMap: { ...found.beatMap, bpm: read.bpm } };
  const { sureOf } = heard;
  const { one, delayMs } = readMeaning(heard, {
    points,
    stride: read.stride,
    oneMs,
  });
  const dispute = disputedBy(heard.beatMap, one);
  const isOnBeat = sureOf.beat && dispute !== 'beat';
  const tapDelayMs =
    isOnBeat && delayMs >= NOTICEABLE_DELAY_MS ? Math.round(delayMs) : null;
  if (!dispute) return { ...heard, tapDelayMs, rival: null };
  return {
    ...heard,
    beatMap: withOneOn(heard, one, durationMs),
    ...sureness({ beat: isOnBeat, bar: sureOf.bar && dispute === 'one' }),
    tapDelayMs,
    rival: sureOf[dispute] ? heard : null,
  };
}
