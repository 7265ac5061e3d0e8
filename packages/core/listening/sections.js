import { beatAtTime, eightAtTime, timeOfBeat } from '../beats/index.js';
import { range, sum } from '../numbers/index.js';
import { reporting } from '../slices/index.js';
import { measureFeatures } from './features.js';
import { describeHalfBeats } from './halfBeats.js';
import { BEAT } from './lengths.js';
import { distance, meanVector, standardised } from './vectors.js';

export function* sectionsOf(halves, beatMap) {
  const groups = [];
  for (const half of halves) {
    const eight = eightAtTime(beatMap, half.ms + 30);
    if (eight >= 0) (groups[eight] ??= []).push(half.timbre);
    yield;
  }
  const timbres = Array.from(groups, (group = [halves[0].timbre]) =>
    meanVector(group),
  );
  if (timbres.length < 8) return [];
  const soundOf = (from, to) => meanVector(timbres.slice(from, to));
  const changes = timbres.map((_, at) =>
    at < 2 || at > timbres.length - 2
      ? null
      : distance(soundOf(at - 2, at), soundOf(at, at + 2)),
  );
  const scores = standardised(changes);
  const starts = range(timbres.length).filter(
    (at) =>
      !at ||
      (scores[at] > 0.3 &&
        scores[at] > scores[at - 1] &&
        scores[at] > scores[at + 1]),
  );
  if (starts.length < 2) return [];
  const usual = sum(soundOf(0));
  return starts.map((startCount, index) => {
    const endCount = starts[index + 1] ?? timbres.length;
    const name = sum(soundOf(startCount, endCount)) > usual ? 'coro' : 'cuerpo';
    return { name: index ? name : 'intro', startCount, endCount };
  });
}

export function* suggestSections(mono, beatMap, dance) {
  const features = yield* reporting(
    (share) => 0.4 * share,
    measureFeatures(mono),
  );
  const beats = beatAtTime(beatMap, features.onsets.durationMs);
  if (beats < 2) return [];
  const timesMs = range(BEAT * beats).map((half) =>
    timeOfBeat(beatMap, half / BEAT),
  );
  const halves = yield* reporting(
    (share) => 0.4 + 0.6 * share,
    describeHalfBeats(features, timesMs),
  );
  return yield* reporting(() => 1, sectionsOf(halves, beatMap, dance));
}
