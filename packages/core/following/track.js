import { clamp } from '../numbers/index.js';
import { expectedAfter, learnPattern, matchAt, placesOf } from './pattern.js';
import { advance, correct, loosen, surprise } from './pulse.js';

/*
 * A beam search, a beat at a time. Each path is a chain of steps with a pulse
 * and patterns of its own, so one that slips stops matching what it has heard.
 * Scores are in nats.
 */

const PATHS_KEPT = 12;
const HOPELESS = 30;
const TEMPO_DRIFT = 0.003;
const SWAY = { time: 0.01 };
// Chance alone finds a match this good.
const CHANCE_MATCH = 2;
const GAIN = 1;
// How far a match of 1 may lie from the beat. Better matches lie closer.
const MATCH_SPREAD_MS = 20;
const LEAPS = [-0.12, -0.06, 0.06, 0.12];
const LEAP_COST = 10;
const STUMBLE_COST = 6;
const SAME_TIME_MS = 20;
const SAME_TEMPO = 0.02;
const TEMPO_PULL = 2;

const stepAfter = (before, pulse, ms, match, score) => ({
  before,
  index: before.index + 1,
  pulse,
  ms,
  match,
  score,
  pattern: null,
});

export const varianceOfMatch = (match) =>
  MATCH_SPREAD_MS ** 2 / Math.max(match, 1e-3);

// Adds a step for each place where the next beat may be heard, and one for a
// beat that goes by unheard.
const addSteps = (steps, onsets, before, expected, pulse, cost) => {
  const { frameMs } = onsets;
  const due = advance(loosen(pulse, SWAY), 1, TEMPO_DRIFT);
  const score = before.score - cost;
  steps.push(stepAfter(before, due, due.ms, 0, score));

  const reachMs = Math.min(
    Math.abs(due.beatMs) / 2,
    2.5 * Math.sqrt(due.timeVariance + 100),
  );
  const places = placesOf(onsets, due.beatMs);
  const first = Math.round((due.ms - reachMs) / frameMs);
  const last = Math.round((due.ms + reachMs) / frameMs);
  let early = matchAt(onsets, expected, places, first - 1);
  let match = matchAt(onsets, expected, places, first);
  for (let frame = first; frame <= last; frame++) {
    const late = matchAt(onsets, expected, places, frame + 1);
    if (match > CHANCE_MATCH && match > early && match >= late) {
      const peak = frame + (late - early) / (2 * (2 * match - early - late));
      const ms = peak * frameMs;
      const variance = varianceOfMatch(match);
      const gain = GAIN * (match - CHANCE_MATCH) - surprise(due, ms, variance);
      steps.push(
        stepAfter(before, correct(due, ms, variance), ms, match, score + gain),
      );
    }
    early = match;
    match = late;
  }
};

const areAlike = ({ pulse: one }, { pulse: other }) =>
  Math.abs(one.ms - other.ms) < SAME_TIME_MS &&
  Math.abs(one.beatMs / other.beatMs - 1) < SAME_TEMPO &&
  other.timeVariance < one.timeVariance * 4;

const bestUnlike = (steps) => {
  steps.sort((a, b) => b.score - a.score);
  const kept = [];
  for (const step of steps) {
    if (kept.length === PATHS_KEPT || step.score < steps[0].score - HOPELESS)
      break;
    if (!kept.some((better) => areAlike(better, step))) kept.push(step);
  }
  return kept;
};

export function* track(onsets, pulse, known = []) {
  const songMs = onsets.frames * onsets.frameMs;
  const endMs = pulse.beatMs > 0 ? songMs : 0;
  let start = {
    before: null,
    index: -1,
    pulse,
    ms: 0,
    match: 0,
    score: 0,
    pattern: null,
  };
  for (const { ms, beatMs, match } of known) {
    start = stepAfter(start, { ...pulse, beatMs: -beatMs }, ms, match, 0);
    start.pattern = learnPattern(onsets, start);
  }
  start.pulse = pulse;
  let paths = [start];
  while ((endMs - paths[0].pulse.ms) / pulse.beatMs > 0) {
    const steps = [];
    for (const path of paths) {
      const expected = expectedAfter(path);
      const cost = TEMPO_PULL * Math.log(path.pulse.beatMs / pulse.beatMs) ** 2;
      addSteps(steps, onsets, path, expected, path.pulse, cost);
      if (path !== paths[0]) continue;
      addSteps(
        steps,
        onsets,
        path,
        expected,
        loosen(path.pulse, { time: 0.08 }),
        cost + STUMBLE_COST,
      );
      for (const leap of LEAPS) {
        const leapt = loosen(path.pulse, { tempo: 0.025 });
        leapt.beatMs *= 1 + leap;
        addSteps(steps, onsets, path, expected, leapt, cost + LEAP_COST);
      }
    }
    paths = bestUnlike(steps);
    for (const path of paths) path.pattern = learnPattern(onsets, path);
    if (paths[0].index % 4 === 0)
      yield clamp((paths[0].ms - pulse.ms) / (endMs - pulse.ms), 0, 1);
  }
  const beats = [];
  for (let step = paths[0]; step !== start; step = step.before) {
    beats.push({ ms: step.ms, beatMs: step.pulse.beatMs, match: step.match });
  }
  return beats.reverse();
}
