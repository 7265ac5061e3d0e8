import { followPulse } from '../following/index.js';
import { sum } from '../numbers/index.js';
import { reporting } from '../slices/index.js';
import { EIGHT } from './lengths.js';
import { indexOfMax } from './vectors.js';

const FEWEST_HALVES = 2 * EIGHT;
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
    musicStartMs: earlier.musicStartMs,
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
 * Follows the band through each of a song's tempos. Gives its pulse, which is
 * `timesMs` for every half beat, `doubts` and `musicStartMs`, or null.
 */
export function* trackPulse(onsets, tempos) {
  const parts = [];
  for (const [index, tempo] of tempos.entries()) {
    const part = yield* reporting(
      (share) => (index + share) / tempos.length,
      followPulse(onsets, tempo),
    );
    if (part) parts.push(part);
  }
  if (!parts.length) return null;
  const { beats, doubts, musicStartMs } = parts.reduce(joined);
  // One beat more than was heard, since the first 1 may be a rest.
  const beatsMs = [2 * beats[0].ms - beats[1].ms, ...beats.map(({ ms }) => ms)];
  const timesMs = beatsMs.flatMap((ms, beat) =>
    beat ? [(beatsMs[beat - 1] + ms) / 2, ms] : ms,
  );
  if (timesMs.length < FEWEST_HALVES) return null;
  return {
    timesMs,
    doubts,
    musicStartMs: Math.max(0, Math.round(musicStartMs)),
  };
}
