import { keepPromising } from './beam.js';
import { expectedAfter, learnPattern, matchOf } from './pattern.js';
import { advance, correct, loosen, surprise } from './pulse.js';
import { peakBetween, placesOf } from './strokes.js';

/*
 * A beam search, a beat at a time. Each path is a chain of steps with a pulse
 * and patterns of its own, so one that slips stops matching what it has heard.
 * Scores and costs are in nats.
 */

// Shares of a beat by which a live band's tempo and timing wander each beat.
const BAND_DRIFT = 0.003;
const SWAY = { time: 0.013 };

// The best path also tries a sudden new tempo, as when a montuno takes off.
const LEAPS = [0.88, 0.94, 1.06, 1.13];
const LEAP_SPREAD = { tempo: 0.025 };
const LEAP_COST = 10;
// Each beat away from the tapped tempo costs a little, or a passage of triplets
// would lead the search away for good.
const TEMPO_PULL = 5;

const CHANCE_MATCH = 0.5;
// So that a few loud hits in a break cannot outvote the tempo.
const MOST_GAIN = 6;
// How far a match of 1 may lie from the beat. Better matches lie closer.
const MATCH_SPREAD_MS = 30;
const FAINTEST_MATCH = 0.001;
// In standard deviations of when the beat is due.
const REACH = 3;

/** How uncertain the time of a beat is, in ms², given how well it matched. */
export const varianceOfMatch = (match) =>
  MATCH_SPREAD_MS ** 2 / Math.max(match, FAINTEST_MATCH);

const stepAfter = (before, pulse, ms, match, gain) => ({
  before,
  index: before ? before.index + 1 : -1,
  pulse,
  ms,
  match,
  score: before ? before.score + gain : gain,
  pattern: null,
});

// One step for a beat that goes by unheard, and one for each place that it may
// have been heard.
const addSteps = (steps, onsets, before, expected, pulse, cost) => {
  const { frameMs } = onsets;
  const due = advance(loosen(pulse, SWAY), 1, BAND_DRIFT);
  steps.push(stepAfter(before, due, due.ms, 0, -cost));

  const likelyMs = REACH * Math.sqrt(due.timeVariance + frameMs ** 2);
  const reach = Math.floor(
    Math.min(likelyMs, Math.abs(due.beatMs) / 2) / frameMs,
  );
  const places = placesOf(onsets, due.ms, due.beatMs);
  let early = matchOf(onsets, expected, places, -reach - 1);
  let match = matchOf(onsets, expected, places, -reach);
  for (let frame = -reach; frame <= reach; frame++) {
    const late = matchOf(onsets, expected, places, frame + 1);
    if (match > CHANCE_MATCH && match > early && match >= late) {
      const ms = due.ms + (frame + peakBetween(early, match, late)) * frameMs;
      const variance = varianceOfMatch(match);
      const gain =
        MOST_GAIN * Math.tanh((match - CHANCE_MATCH) / MOST_GAIN) -
        surprise(due, ms, variance) -
        cost;
      steps.push(
        stepAfter(before, correct(due, ms, variance), ms, match, gain),
      );
    }
    early = match;
    match = late;
  }
};

const nextPaths = (onsets, paths, tappedBeatMs) => {
  const steps = [];
  for (const path of paths) {
    const expected = expectedAfter(path, tappedBeatMs);
    const cost = TEMPO_PULL * Math.log(path.pulse.beatMs / tappedBeatMs) ** 2;
    addSteps(steps, onsets, path, expected, path.pulse, cost);
    if (path !== paths[0]) continue;
    for (const leap of LEAPS) {
      const leapt = loosen(path.pulse, LEAP_SPREAD);
      leapt.beatMs *= leap;
      addSteps(steps, onsets, path, expected, leapt, cost + LEAP_COST);
    }
  }
  const kept = keepPromising(steps);
  for (const step of kept) step.pattern = learnPattern(onsets, step);
  return kept;
};

/**
 * Follows the beat from a pulse to `untilMs`, having first learnt the pattern
 * from the beats at `knownMs`, which lead up to the pulse's own. Yields each
 * time reached, and returns `{ ms, match, gain }` for each beat.
 */
export function* searchBeats(onsets, { pulse, knownMs = [], untilMs }) {
  let start = stepAfter(null, pulse, pulse.ms, 0, 0);
  for (const [index, ms] of knownMs.entries()) {
    const beatMs = (knownMs[index + 1] ?? ms + pulse.beatMs) - ms;
    start = stepAfter(start, { ...pulse, beatMs }, ms, 0, 0);
    start.pattern = learnPattern(onsets, start);
    yield pulse.ms;
  }

  let paths = [start];
  do {
    paths = nextPaths(onsets, paths, pulse.beatMs);
    yield paths[0].ms;
  } while ((untilMs - paths[0].ms) / paths[0].pulse.beatMs > 0);

  const heard = [];
  for (let step = paths[0]; step !== start; step = step.before) {
    const { ms, match, score, before } = step;
    heard.push({ ms, match, gain: score - before.score });
  }
  return heard.reverse();
}
