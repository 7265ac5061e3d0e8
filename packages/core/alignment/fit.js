import {
  BAR_BEATS,
  beatsBetween,
  countOfBeat,
  nearestBeat,
  timeOfBeat,
} from '../beats/index.js';
import { strengthAt } from '../following/index.js';
import { range } from '../numbers/index.js';

const FARTHEST_SHIFT_MS = 30_000;
const SHIFT_STEP_MS = 10;
// Every third beat is enough, and still visits all eight counts.
const BEAT_STRIDE = 3;
const ON_BEAT_MS = 70;
// Decoders and encoders pad one recording differently by up to this much.
const PADDING_MS = 80;
// Two markings of the very same file differ by up to this much.
const NO_SHIFT_MS = 20;
// In standard deviations. Beats that are laid on other music stay under it.
const LEAST_STRENGTH = 0.35;

// What each sign is worth: the strength of the strokes under the map's beats;
// agreeing with the proposal's beats, bars and counts; a likely shift; a small one.
const STRENGTH_WORTH = 0.25;
const BEAT_WORTH = 0.5;
const BAR_WORTH = 0.3;
const COUNT_WORTH = 0.15;
const LENGTH_WORTH = 0.5;
const NEARNESS_WORTH = 0.05;
// What the sound is not sure of counts for less.
const UNSURE_SHARE = 0.5;

// Past its anchors, a link's map is only a guess.
const beatsToFit = ({ beatMap, durationMs }, audioMs) => {
  const { anchors } = beatMap;
  const lastMs = durationMs ?? (anchors[1] ? anchors.at(-1)[1] : audioMs);
  const fromMs = Math.max(0, anchors[0][1]);
  const toMs = Math.min(lastMs, audioMs + FARTHEST_SHIFT_MS);
  return beatsBetween(beatMap, fromMs, Math.max(fromMs, toMs)).filter(
    ({ beat }) => beat % BEAT_STRIDE === 0,
  );
};

const meanStrength = (onsets, beats, shiftMs) => {
  let total = 0;
  for (const { ms } of beats) total += strengthAt(onsets, ms + shiftMs);
  return total / beats.length;
};

const agreementWith = ({ beatMap, sureOf }, beats, shiftMs) => {
  const barWorth = BAR_WORTH * (sureOf.bar ? 1 : UNSURE_SHARE);
  const countWorth = COUNT_WORTH * (sureOf.one ? 1 : UNSURE_SHARE);
  let total = 0;
  for (const { ms, count } of beats) {
    const beat = nearestBeat(beatMap, ms + shiftMs);
    const errorMs = Math.abs(timeOfBeat(beatMap, beat) - ms - shiftMs);
    if (errorMs > ON_BEAT_MS) continue;
    total += BEAT_WORTH * (1 - errorMs / ON_BEAT_MS);
    const countsOut = countOfBeat(beatMap, beat) - count;
    if (countsOut % BAR_BEATS === 0) total += barWorth;
    if (countsOut === 0) total += countWorth;
  }
  return total / beats.length;
};

/**
 * The shift that lays a map with no signature on what was heard in the audio,
 * `{ onsets, proposal, durationMs }`, or null if its beats fit nowhere. The
 * strokes give the shifts that are on the beat, and the proposal's count picks
 * among them. Copies most often start together or end together.
 */
export function* findShift(song, { onsets, proposal, durationMs }) {
  const beats = beatsToFit(song, durationMs);
  const longerMs = song.durationMs ? durationMs - song.durationMs : Infinity;
  const reachMs =
    Math.abs(longerMs) <= PADDING_MS ? PADDING_MS : FARTHEST_SHIFT_MS;
  const tried = [];
  for (const step of range((2 * reachMs) / SHIFT_STEP_MS + 1)) {
    const shiftMs = step * SHIFT_STEP_MS - reachMs;
    tried.push({ shiftMs, strength: meanStrength(onsets, beats, shiftMs) });
    if (step % 20 === 0) yield 1;
  }
  const strongest = Math.max(...tried.map(({ strength }) => strength));
  if (!(strongest >= LEAST_STRENGTH)) return null;

  let best = { score: -Infinity };
  for (const [index, { shiftMs, strength }] of tried.entries()) {
    const beside = [tried[index - 1], tried[index + 1]];
    const isPeak = !beside.some((other) => other?.strength > strength);
    if (!isPeak || strength < strongest / 2) continue;
    const offMs = Math.min(Math.abs(shiftMs), Math.abs(shiftMs - longerMs));
    const likelihood = song.durationMs
      ? Math.max(0, 1 - offMs / PADDING_MS)
      : 0;
    const score =
      STRENGTH_WORTH * strength +
      (proposal ? agreementWith(proposal, beats, shiftMs) : 0) +
      LENGTH_WORTH * likelihood -
      NEARNESS_WORTH * Math.log1p(Math.abs(shiftMs) / 1000);
    if (score > best.score) best = { shiftMs, score };
    yield 1;
  }
  return Math.abs(best.shiftMs) <= NO_SHIFT_MS ? 0 : best.shiftMs;
}
