import { reporting } from '../slices/index.js';
import { findBars } from './bars.js';
import { beatMapOf } from './beatMapOf.js';
import { measureCues } from './cues.js';
import { describeHalfBeats } from './halfBeats.js';
import { BEAT, EIGHT } from './lengths.js';
import { findOnes } from './phrases.js';
import { trackHalfBeats } from './tracking.js';
import { indexOfMax } from './vectors.js';

function* count(halves, doubts, dance) {
  const cues = yield* measureCues(halves);
  const { places, beatLead, barLead } = yield* findBars(
    halves,
    cues,
    doubts,
    dance,
  );
  const { ones, oneLead } = yield* findOnes(halves, cues, places, doubts);
  const oneHalves = new Set(ones.map(({ half }) => half));
  const beats = halves
    .map(({ ms }, half) => ({ ms, isOne: oneHalves.has(half) }))
    .filter(({ ms }, half) => places[half] % BEAT === 0 && ms > -25);
  const shortPhrases = ones.slice(1).flatMap(({ half }, at) =>
    half - ones[at].half === EIGHT
      ? []
      : {
          kind: 'shortPhrase',
          startMs: halves[ones[at].half].ms,
          endMs: halves[half].ms,
        },
  );
  const beat = beatLead > 2;
  const bar = beat && barLead > 2;
  const one = bar && oneLead > 3;
  return {
    beatMap: beatMapOf(beats),
    oneStatus: one ? 'sure' : 'unsure',
    sureOf: { beat, bar, one },
    doubts: [...doubts, ...shortPhrases]
      .map(({ kind, startMs, endMs }) => ({
        kind,
        startMs: Math.max(0, Math.round(startMs)),
        endMs: Math.round(endMs),
      }))
      .sort((a, b) => a.startMs - b.startMs),
    tellingMs: Math.round(
      halves[ones[indexOfMax(ones.map(({ opening }) => opening))].half].ms,
    ),
    musicStartMs: Math.max(0, Math.round(halves[0].ms)),
  };
}

export function* hear(features, tempos, dance) {
  const tracked = yield* reporting(
    (share) => share / 2,
    trackHalfBeats(features.onsets, tempos),
  );
  if (!tracked || tracked.timesMs.length < 2 * EIGHT) return null;
  const halves = yield* reporting(
    (share) => 0.5 + 0.4 * share,
    describeHalfBeats(features, tracked.timesMs),
  );
  const hearing = yield* reporting(
    () => 0.9,
    count(halves, tracked.doubts, dance),
  );
  yield 1;
  return { hearing, halves };
}
