import { beatAtTime, COUNTS } from '../beats/index.js';
import { reporting } from '../slices/index.js';
import { searchBothWays } from './bothWays.js';
import { findDoubts, withoutSilentEnds } from './doubts.js';
import { gridOf, onStrongQuarters, sharpen } from './grid.js';
import { hasRhythm } from './rhythm.js';
import { mendSlips } from './slips.js';

const SEARCH_SHARE = 0.9;
const KINDS = { break: 'stop', tempo: 'tempo', weak: 'lostBeat' };

function* settle(onsets, heard, { clearestMs, beatMs }) {
  if (heard.length <= COUNTS) return null;
  const rough = yield* gridOf(heard, beatMs);
  if (!(yield* hasRhythm(onsets, rough))) return null;
  const doubts = yield* findDoubts(heard, rough);
  const start = beatAtTime(rough, clearestMs);
  const mended = yield* mendSlips(onsets, rough, doubts, start);
  const grid = yield* sharpen(onsets, onStrongQuarters(onsets, mended), beatMs);
  const timeOf = (beat) => grid.anchors[beat][1];
  return {
    beats: heard.map(({ gain }, beat) => ({ ms: timeOf(beat), gain })),
    doubts: doubts.map(({ reason, from, to }) => ({
      kind: KINDS[reason],
      startMs: timeOf(from),
      endMs: timeOf(to),
    })),
  };
}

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
