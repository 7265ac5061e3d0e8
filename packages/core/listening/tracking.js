import { followPulse } from '../following/index.js';
import { sum } from '../numbers/index.js';
import { reporting } from '../slices/index.js';
import { indexOfMax } from './vectors.js';

const JOIN_MARGIN_MS = 1500;
// The beat that spans a join is no shorter than this share of the next.
const SHORTEST_JOINING_BEAT = 0.6;

const gainOf = (beats) => sum(beats.map(({ gain }) => gain));

// Each side was followed some way into the other. The join is where changing
// over leaves the most sound explained.
const joined = (earlier, later) => {
  const endMs = earlier.beats.at(-1).ms;
  const old = earlier.beats.filter(({ ms }) => ms >= later.beats[0].ms);
  const shared = later.beats.filter(({ ms }) => ms <= endMs).slice(0, -1);
  const first = indexOfMax(
    shared.map(
      ({ ms }, index) =>
        gainOf(old.filter((beat) => beat.ms < ms)) +
        gainOf(shared.slice(index)),
    ),
  );
  const joinMs = later.beats[first].ms;
  const beatMs = later.beats[first + 1].ms - joinMs;
  const lastMs = joinMs - SHORTEST_JOINING_BEAT * beatMs;
  const join = {
    kind: 'join',
    startMs: joinMs - JOIN_MARGIN_MS,
    endMs: joinMs + JOIN_MARGIN_MS,
  };
  return {
    beats: [
      ...earlier.beats.filter(({ ms }) => ms <= lastMs),
      ...later.beats.slice(first),
    ],
    doubts: [
      ...earlier.doubts.filter((doubt) => doubt.endMs < join.startMs),
      join,
      ...later.doubts.filter((doubt) => doubt.startMs > join.endMs),
    ],
  };
};

/**
 * Follows the pulse through each of a song's tempos. Gives the time of every
 * half beat and the doubts, or null when there is no pulse.
 */
export function* trackHalfBeats(onsets, tempos) {
  const parts = [];
  for (const [index, tempo] of tempos.entries()) {
    const part = yield* reporting(
      (share) => (index + share) / tempos.length,
      followPulse(onsets, tempo),
    );
    if (part) parts.push(part);
  }
  if (!parts.length) return null;
  const { beats, doubts } = parts.reduce(joined);
  const timesMs = beats.flatMap(({ ms }, index) =>
    index ? [(beats[index - 1].ms + ms) / 2, ms] : [ms],
  );
  return { timesMs, doubts };
}
