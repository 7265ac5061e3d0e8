import { beatAtTime, COUNTS } from '../beats/index.js';
import { reporting } from '../slices/index.js';
import { searchBothWays } from './bothWays.js';
import { findDoubts, MARGIN_BEATS, withoutSilentEnds } from './doubts.js';
import { gridOf, onStrongestStrokes, sharpen } from './grid.js';
import { hasRhythm } from './rhythm.js';
import { mendSlips } from './slips.js';

const SEARCH_SHARE = 0.9;

// Talk, applause or free playing at the start is followed too, but in doubt.
const firstOfMusic = ([doubt], beats) =>
  doubt?.from < COUNTS / 2 &&
  doubt.kind !== 'tempo' &&
  doubt.to < beats - 2 * COUNTS
    ? Math.max(0, doubt.to - 2 * MARGIN_BEATS)
    : 0;

function* settle(onsets, heard, { clearestMs, beatMs }) {
  if (heard.length <= COUNTS) return null;
  const rough = yield* gridOf(heard, beatMs);
  if (!(yield* hasRhythm(onsets, rough))) return null;
  const doubts = yield* findDoubts(onsets, heard, rough);
  const start = beatAtTime(rough, clearestMs);
  const mended = yield* mendSlips(onsets, rough, doubts, start);
  const placed = yield* onStrongestStrokes(onsets, mended);
  const grid = yield* sharpen(onsets, placed, beatMs);
  const timeOf = (beat) => grid.anchors[beat][1];
  return {
    musicStartMs: timeOf(firstOfMusic(doubts, heard.length)),
    beats: heard.map(({ gain }, beat) => ({ ms: timeOf(beat), gain })),
    doubts: doubts.map(({ kind, from, to }) => ({
      kind,
      startMs: timeOf(from),
      endMs: timeOf(to),
    })),
  };
}

/**
 * Follows the band from `fromMs` to `toMs`, starting at `clearestMs` with beats
 * of `beatMs`. Yields its progress from 0 to 1. Gives null when the sound has
 * no pulse, or else `{ beats, doubts, musicStartMs }`. Each beat is
 * `{ ms, gain }`, and they may all turn out to be the "ands".
 */
export function* followPulse(onsets, tempo) {
  const heard = yield* reporting(
    (share) => share * SEARCH_SHARE,
    searchBothWays(onsets, tempo),
  );
  return yield* reporting(
    () => SEARCH_SHARE,
    settle(onsets, withoutSilentEnds(heard), tempo),
  );
}
