import { sum } from '../numbers/index.js';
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
import { indexOfMax } from './vectors.js';

// How far the chosen reading must lead the next best, to be called sure.
const SURE_LEADS = { beat: 3, bar: 1.5, one: 4 };
const MOST_DOUBTED_SHARE = 0.3;
// In fewer bars, too few phrases open to tell 1 from 5 for sure.
const FEWEST_SURE_BARS = 24;
// Where several short phrases were heard, there may well be one more.
const MOST_SURE_RESTARTS = 1;

// The progress at which each long step ends.
const TRACKED = 0.3;
const DESCRIBED = 0.7;
const PLACED = 0.85;

const doubtedShareOf = ({ doubts, timesMs }) =>
  sum(doubts.map(({ startMs, endMs }) => endMs - startMs)) /
  (timesMs.at(-1) - timesMs[0]);

function* findCount(pulse, { halves, places, beatLead, barLead }) {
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
  const beat =
    beatLead >= SURE_LEADS.beat && doubtedShareOf(pulse) <= MOST_DOUBTED_SHARE;
  const bar = beat && barLead >= SURE_LEADS.bar;
  const close = songs
    .map(({ weakest }) => weakest)
    .filter(({ lead }) => lead < SURE_LEADS.one);
  const one =
    bar &&
    !close.length &&
    firsts.length >= FEWEST_SURE_BARS &&
    beatMap.restarts.length <= MOST_SURE_RESTARTS;
  const countDoubts = close
    .filter(({ isWholeSong }) => bar && (!isWholeSong || songs.length > 1))
    .map((stretch) => ({ ...stretch, kind: 'oneOrFive' }));
  const hearing = {
    beatMap,
    ...sureness({ beat, bar, one }),
    doubts: worthHearing(beatMap, pulse, countDoubts),
    tellingMs: Math.round(bars.timesMs[telling]),
    musicStartMs,
  };
  return { hearing, bars, novelty };
}

/** The fields of a hearing that say how sure it is. */
export const sureness = ({ beat = false, bar = false, one = false } = {}) => ({
  oneStatus: one ? 'sure' : 'unsure',
  sureOf: { beat, bar, one },
});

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
