import { beatAtTime, COUNTS, timeOfBeat } from '../beats/index.js';
import { range } from '../numbers/index.js';
import { reporting } from '../slices/index.js';
import { firstOneFrom, thinAnchors } from './anchors.js';
import { findDoubts, withoutSilentEnds, worthHearing } from './doubts.js';
import { gridOf, sharpen } from './grid.js';
import { listen } from './listen.js';
import { TAP_LEAD_MS } from './numbering.js';
import { doTapsFit, placeTaps } from './placeTaps.js';
import { hasRhythm } from './rhythm.js';
import { mendSlips } from './slips.js';
import { lineThrough } from './straightLine.js';
import { readScaledTaps } from './taps.js';

// A band's tempo is a straight line for about this many taps, and the last ones
// are those that the person was content with.
const TAPS_USED = 24;
const SHORTEST_BEAT_MS = 150;
const LONGEST_BEAT_MS = 2000;
const LISTENING_SHARE = 0.9;

// The first 1 may be a rest, as in 2-3 clave, or the file's very first sample.
const OPENING_REST_BEATS = 1.25;
const EARLIEST_MS = -25;

const latestFromZero = (points) => {
  const latest = points.slice(-TAPS_USED);
  return latest.map(([beat, ms]) => [beat - latest[0][0], ms]);
};

function* settle(onsets, heard, points, beatMs) {
  if (heard.length <= COUNTS) return null;
  const rough = yield* gridOf(heard, beatMs);
  if (!doTapsFit(rough, points) || !(yield* hasRhythm(onsets, rough))) {
    return null;
  }
  const doubts = yield* findDoubts(heard, rough);
  const tapped = beatAtTime(rough, points[points.length >> 1][1]);
  const mended = yield* mendSlips(onsets, rough, doubts, tapped);
  return { grid: yield* sharpen(onsets, mended, beatMs), doubts };
}

const anchorsOf = (grid, one, stride) => {
  const start = Math.max(beatAtTime(grid, EARLIEST_MS), -OPENING_REST_BEATS);
  const zero = firstOneFrom(start, one, stride);
  const pickup = Math.floor((zero - start) / stride);
  const length = Math.max(
    COUNTS,
    Math.floor((grid.anchors.length - zero) / stride),
  );
  return thinAnchors(
    range(pickup + length).map((index) => {
      const beat = index - pickup;
      return [beat, Math.max(0, timeOfBeat(grid, zero + beat * stride))];
    }),
  );
};

/**
 * Follows the band through the whole song from taps made anywhere in it, and
 * yields its progress from 0 to 1. Returns `{ beatMap, unsure }`, or null when
 * the sound has no pulse that fits the taps. Without `oneMs`, the first tap is
 * the 1.
 */
export function* followBeats(onsets, { taps, oneMs, scale = 1 }) {
  const read = readScaledTaps(taps, scale);
  if (!read) return null;
  const points = latestFromZero(read.points);
  const { beatMs } = lineThrough(points);
  if (beatMs < SHORTEST_BEAT_MS || beatMs > LONGEST_BEAT_MS) return null;
  if (points[0][1] > onsets.durationMs) return null;

  const heard = yield* reporting(
    (share) => share * LISTENING_SHARE,
    listen(onsets, points),
  );
  const settled = yield* reporting(
    () => LISTENING_SHARE,
    settle(onsets, withoutSilentEnds(heard), points, beatMs),
  );
  if (!settled) return null;
  yield 1;

  const { grid, doubts } = settled;
  const { firstTapped, leadMs } = placeTaps(onsets, grid, points, beatMs);
  // A lone press shares only some of the lead that the taps had.
  const meantMs = (oneMs ?? read.points[0][1]) + (leadMs + TAP_LEAD_MS) / 2;
  const one = firstTapped + Math.round(beatAtTime(grid, meantMs) - firstTapped);
  return {
    beatMap: {
      bpm: read.bpm,
      anchors: anchorsOf(grid, one, read.stride),
      restarts: [],
    },
    unsure: worthHearing(doubts, grid),
  };
}
