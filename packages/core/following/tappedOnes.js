import { COUNTS } from '../beats/index.js';
import { finish } from '../slices/index.js';
import { explainTaps } from './numbering.js';
import { smooth } from './smooth.js';

export const SHORT_PHRASE = COUNTS / 2;

// In nats. A four-beat phrase is likelier than a stray that happens to land on
// the 5, but not just after another or among strays. Other lengths, and a new
// tempo, need later taps to agree.
const MISSED_COST = 2.5;
const SHORT_PHRASE_COST = 4;
const EVEN_PHRASE_COST = 9;
const ODD_PHRASE_COST = 12;
const IN_A_ROW_COST = 4;
const STRAY_ONE_COST = 7;
const LEAP_COST = 13;

const MAP_TEMPO_SPREAD = 0.02;
// From a sequencer to a live band. The taps show which kind the song is.
const DRIFTS = [0.00005, 0.0002, 0.0006, 0.002];
// Over a whole song a person's lead wanders: whoever is early on one 1 is still
// half as early on the next.
const ERROR_SPREAD_MS = 35;
const ERROR_CARRY = 0.5;

const costOfStep = (beats, { step, strays, before }) => {
  const missed = MISSED_COST * Math.sqrt(Math.ceil(beats / COUNTS) - 1);
  const left = beats % COUNTS;
  if (left === 0) return missed;
  const rare = left % 2 ? ODD_PHRASE_COST : EVEN_PHRASE_COST;
  const followsOddity = step % COUNTS || strays || before?.strays;
  return (
    missed +
    (left === SHORT_PHRASE ? SHORT_PHRASE_COST : rare) +
    (followsOddity ? IN_A_ROW_COST : 0)
  );
};

// A new tempo, or a stop of no whole bars, must not be smoothed into its neighbours.
const inSteadyRuns = (taps) => {
  const runs = [];
  for (const { beat, ms, step, isLeap } of taps) {
    if (!runs.length || isLeap || step % SHORT_PHRASE) runs.push([]);
    runs.at(-1).push([beat, ms]);
  }
  return runs;
};

/** Taps on 1s as `[beat, ms]` from beat 0, without strays and without jitter. */
export const readOnes = (taps, beatMs) => {
  const taken = explainTaps(taps, {
    beatMs,
    tempoSpread: MAP_TEMPO_SPREAD,
    costOfStep,
    strayCost: STRAY_ONE_COST,
    leap: { step: COUNTS, cost: LEAP_COST },
  });
  return inSteadyRuns(taken).flatMap((points) =>
    finish(
      smooth(points, {
        variances: points.map(() => ERROR_SPREAD_MS ** 2),
        driftsMs: DRIFTS.map((drift) => drift * beatMs),
        carry: ERROR_CARRY,
      }),
    ),
  );
};
