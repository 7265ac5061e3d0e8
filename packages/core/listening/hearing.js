import { reporting } from '../slices/index.js';
import { compareBars } from './bars.js';
import { beatMapOf } from './beatMapOf.js';
import { worthHearing } from './doubts.js';
import { describeHalfBeats } from './halfBeats.js';
import { BEAT } from './lengths.js';
import { findOnesOfEachSong } from './phrases.js';
import { placeBars } from './placeBars.js';
import { noveltyOf } from './sections.js';
import { trackPulse } from './tracking.js';
import { judgeCount, sureness } from './sureness.js';
import { indexOfMax } from './vectors.js';

// The progress at which each long step ends.
const TRACKED = 0.3;
const DESCRIBED = 0.7;
const PLACED = 0.85;

function* findCount(pulse, placed) {
  const { halves, places } = placed;
  const { doubts, musicStartMs } = pulse;
  const firsts = [...places.keys()].filter((half) => places[half] === 0);
  const bars = yield* compareBars(halves, firsts);
  const songs = yield* findOnesOfEachSong(halves, firsts, bars, doubts);
  const novelty = yield* noveltyOf(bars);

  const ones = new Set(songs.flatMap(({ onesMs }) => onesMs));
  const beatMap = beatMapOf(
    halves
      .filter((_, half) => places[half] % BEAT === 0)
      .map(({ ms }) => ({ ms, isOne: ones.has(ms) })),
    musicStartMs,
  );
  const telling = indexOfMax(
    bars.timesMs.map((ms, bar) =>
      ones.has(ms) && ms > musicStartMs ? novelty[bar] : -Infinity,
    ),
  );
  const judged = judgeCount({ pulse, placed, bars, songs, beatMap });
  const hearing = {
    beatMap,
    ...sureness(judged.sureOf),
    doubts: worthHearing(beatMap, pulse, judged.doubts),
    tellingMs: Math.round(bars.timesMs[telling]),
    musicStartMs,
  };
  return { hearing, bars, novelty };
}

/**
 * Counts a song whose tempos are known, and yields its progress from 0 to 1.
 * Gives null when there is no pulse, or else the compared `bars`, their
 * `novelty`, and a `hearing`, which holds
 *
 * - `beatMap`, with a restart after each short phrase
 * - `sureOf`: whether it is sure of the `beat` against its "and", of the `bar`,
 *   and of the `one` against the 5; `oneStatus` sums these up
 * - `doubts`, the stretches that are worth a listen
 * - `tellingMs`, the 1 on which a new part comes in most clearly
 * - `musicStartMs`
 */
export function* hear(features, tempos, dance) {
  const pulse = yield* reporting(
    (share) => share * TRACKED,
    trackPulse(features.onsets, tempos),
  );
  if (!pulse) return null;
  const halves = yield* reporting(
    (share) => TRACKED + share * (DESCRIBED - TRACKED),
    describeHalfBeats(features, pulse.timesMs),
  );
  const placed = yield* reporting(
    () => DESCRIBED,
    placeBars(features, pulse, halves, dance),
  );
  const heard = yield* reporting(() => PLACED, findCount(pulse, placed));
  yield 1;
  return heard;
}
