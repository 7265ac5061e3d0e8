import {
  BAR_BEATS,
  beatsBetween,
  countOfBeat,
  nearestBeat,
  timeOfBeat,
} from '../beats/index.js';
import { mean, median, sum } from '../numbers/index.js';

const FARTHEST_SHIFT_MS = 30_000;
// Every third beat is enough, and still visits all eight counts.
const BEAT_STRIDE = 3;
// A link's beats were tapped, so they scatter around the true ones.
const SCATTER_MS = 50;
const ON_BEAT_MS = 70;
// Two markings of the very same file differ by up to this much.
const NO_SHIFT_MS = 20;

// What each sign is worth, beside every beat falling on one of the sound's.
const BAR_WORTH = 0.25;
const COUNT_WORTH = 0.15;
const LENGTH_WORTH = 0.3;
const NEARNESS_WORTH = 0.03;
// What the sound is not sure of counts for less.
const UNSURE_SHARE = 0.4;

const closeness = (ms) => Math.exp(-((ms / SCATTER_MS) ** 2));
const shareOf = (values, isTrue) =>
  values.filter(isTrue).length / values.length;

// Each beat beside the nearest one of the proposal, where the audio has one.
const pairsAt = (beats, { beatMap, durationMs }, shiftMs) =>
  beats
    .filter(({ ms }) => ms + shiftMs >= 0 && ms + shiftMs < durationMs)
    .map(({ ms, count }) => {
      const beat = nearestBeat(beatMap, ms + shiftMs);
      return {
        errorMs: timeOfBeat(beatMap, beat) - ms - shiftMs,
        countsOut: countOfBeat(beatMap, beat) - count,
      };
    });

const agreementOf = (pairs, sureOf) => {
  const worth = (sign) => (sureOf[sign] ? 1 : UNSURE_SHARE);
  const isOnBar = ({ countsOut }) => countsOut % BAR_BEATS === 0;
  return (
    worth('beat') * mean(pairs.map(({ errorMs }) => closeness(errorMs))) +
    worth('bar') * BAR_WORTH * shareOf(pairs, isOnBar) +
    worth('one') * COUNT_WORTH * shareOf(pairs, (pair) => !pair.countsOut)
  );
};

/**
 * The shift that best lays a map with no signature on a `proposal` for audio of
 * `durationMs`, as `{ shiftMs, shareOnBeat }`. Copies most often start together
 * or end together, so those two shifts are the likeliest.
 */
export function* fitToProposal(song, proposal, durationMs) {
  const heard = { beatMap: proposal.beatMap, durationMs };
  const { anchors } = song.beatMap;
  // Past its anchors, a link's map is only a guess.
  const lastMs =
    song.durationMs ?? (anchors[1] ? anchors.at(-1)[1] : durationMs);
  const firstMs = Math.max(0, anchors[0][1]);
  const beats = beatsBetween(
    song.beatMap,
    firstMs,
    Math.max(firstMs, Math.min(lastMs, durationMs + FARTHEST_SHIFT_MS)),
  ).filter(({ beat }) => beat % BEAT_STRIDE === 0);
  const likely = song.durationMs ? [0, durationMs - song.durationMs] : [];
  const middleMs = beats[beats.length >> 1]?.ms ?? 0;
  const onBeats = beatsBetween(
    heard.beatMap,
    middleMs - FARTHEST_SHIFT_MS,
    middleMs + FARTHEST_SHIFT_MS,
  ).map(({ ms }) => ms - middleMs);

  let best = { shiftMs: 0, shareOnBeat: 0, score: -Infinity };
  const consider = (shiftMs) => {
    const pairs = pairsAt(beats, heard, shiftMs);
    const score =
      agreementOf(pairs, proposal.sureOf) +
      LENGTH_WORTH * sum(likely.map((ms) => closeness(shiftMs - ms))) -
      NEARNESS_WORTH * Math.log1p(Math.abs(shiftMs) / 1000);
    const isOnBeat = ({ errorMs }) => Math.abs(errorMs) <= ON_BEAT_MS;
    if (score > best.score) {
      best = { shiftMs, shareOnBeat: shareOf(pairs, isOnBeat), score };
    }
  };
  likely.forEach(consider);
  for (const shiftMs of onBeats) {
    const errors = pairsAt(beats, heard, shiftMs).map(({ errorMs }) => errorMs);
    consider(shiftMs + median(errors));
    yield 1;
  }
  const { shiftMs, shareOnBeat } = best;
  return {
    shiftMs: Math.abs(shiftMs) < NO_SHIFT_MS ? 0 : Math.round(shiftMs),
    shareOnBeat,
  };
}
