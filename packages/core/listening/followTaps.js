import { beatsBetween, COUNTS, timeOfBeat } from '../beats/index.js';
import { doTapsFit, lineThrough, readScaledTaps } from '../following/index.js';
import { beatMapOf } from './beatMapOf.js';
import { hear } from './hearing.js';
import { beatsAfterOne, disputedBy, readMeaning } from './meaning.js';

// A band's tempo is a straight line for about this many taps, and the last ones
// are those that the person was content with.
const TAPS_USED = 24;
const SHORTEST_BEAT_MS = 150;
const LONGEST_BEAT_MS = 2000;
// People's own habits differ by less than this.
const NOTICEABLE_DELAY_MS = 80;

const latestFromZero = ({ points, stride }) => {
  const latest = points.slice(-TAPS_USED);
  return latest.map(([beat, ms]) => [(beat - latest[0][0]) / stride, ms]);
};

function* hearAtTappedTempo(features, points, dance) {
  const { durationMs } = features.onsets;
  const { beatMs } = lineThrough(points);
  const clearestMs = points[0][1];
  if (beatMs < SHORTEST_BEAT_MS || beatMs > LONGEST_BEAT_MS) return null;
  if (clearestMs > durationMs) return null;
  const tempo = { fromMs: 0, toMs: durationMs, clearestMs, beatMs };
  const heard = yield* hear(features, [tempo], dance);
  return heard && doTapsFit(heard.hearing.beatMap, points)
    ? heard.hearing
    : null;
}

const withOneOn = ({ beatMap, musicStartMs }, one) => {
  const late = beatsAfterOne(beatMap, one);
  const shift = late > COUNTS / 2 ? late - COUNTS : late;
  return beatMapOf(
    beatsBetween(
      beatMap,
      timeOfBeat(beatMap, -2 * COUNTS),
      beatMap.anchors.at(-1)[1],
    )
      .map(({ beat, count }) => ({
        ms: timeOfBeat(beatMap, beat + shift),
        isOne: count === 1,
      }))
      .filter(({ ms }) => ms > musicStartMs - 25),
  );
};

export function* followTaps(
  features,
  { taps, oneMs = null, scale = 1 },
  { dance, proposal },
) {
  const read = readScaledTaps(taps, scale);
  if (!read) return null;
  const points = latestFromZero(read);
  const found =
    proposal && doTapsFit(proposal.beatMap, points)
      ? proposal
      : yield* hearAtTappedTempo(features, points, dance);
  if (!found) return null;

  const { bpm, stride } = read;
  const heard = { ...found, beatMap: { ...found.beatMap, bpm } };
  const { one, delayMs } = readMeaning(heard, { points, stride, oneMs });
  const tapDelayMs =
    heard.sureOf.beat && delayMs >= NOTICEABLE_DELAY_MS
      ? Math.round(delayMs)
      : null;
  const dispute = disputedBy(heard.beatMap, one);
  if (!dispute) return { ...heard, tapDelayMs, rival: null };
  return {
    ...heard,
    beatMap: { ...withOneOn(heard, one), bpm },
    oneStatus: 'unsure',
    sureOf: {
      beat: heard.sureOf.beat && dispute !== 'beat',
      bar: heard.sureOf.bar && dispute === 'one',
      one: false,
    },
    tapDelayMs,
    rival: heard.sureOf[dispute] ? heard : null,
  };
}
