import { range } from '../numbers/index.js';
import { compareBars } from './bars.js';
import { changeOver, peaksOf } from './change.js';
import { doubtBetween } from './doubts.js';
import { FIVE, ONE, pairBars } from './pairing.js';
import { changeOfRepeats } from './repetition.js';
import { addTo, indexOfMax } from './vectors.js';

const OPENING_WEIGHT = 0.2;
const TIE_WEIGHT = 1.5;
const TIES_PER_BAR = 4;
// Most four-beat phrases come with a break.
const RESTART_COST = 8;
const RESTART_COST_IN_DOUBT = 1.5;
const RESTART_COST_IN_VAMP = 1000;
// The first bar of a new song may begin just before the join that was found.
const JOIN_SLACK_MS = 500;

// A phrase opens on a 1. There the music starts to repeat other places than it
// did before, and players come in or drop out.
function* openingsOf({ timesMs, timbres, tune, groove }) {
  const curves = [yield* changeOver(timbres, 4)];
  for (const { repeats } of [tune, groove]) {
    for (const bars of [2, 4])
      curves.push(yield* changeOfRepeats(repeats, bars));
  }
  return curves.reduce(
    (total, curve) => addTo(total, peaksOf(curve, 1), OPENING_WEIGHT),
    timesMs.map(() => 0),
  );
}

// Music that comes again has the same count again. A bar is tied to those most
// like it, by as much as it is more like them than like their neighbours.
function* tiesOf({ timesMs, tune, groove }) {
  const ties = timesMs.map(() => new Float32Array(timesMs.length));
  for (const bar of timesMs.keys()) {
    const likeness = addTo(tune.likeness[bar].slice(), groove.likeness[bar]);
    const reach = likeness.length >> 1;
    const untied = likeness.slice(1, -1);
    for (let tie = 0; tie < TIES_PER_BAR; tie++) {
      const lag = indexOfMax(untied) + 1;
      if (!(untied[lag - 1] > 0)) break;
      untied[lag - 1] = 0;
      const beside = Math.max(likeness[lag - 1], likeness[lag + 1]);
      const strength = Math.max(0, likeness[lag] - beside) / TIES_PER_BAR;
      ties[bar][bar + lag - reach] += TIE_WEIGHT * strength;
      ties[bar + lag - reach][bar] += TIE_WEIGHT * strength;
    }
    yield;
  }
  return ties;
}

const restartCostsOf = ({ timesMs, isVaried }, doubts) => {
  const usual = isVaried ? RESTART_COST : RESTART_COST_IN_VAMP;
  return timesMs.map((ms, bar) =>
    doubtBetween(doubts, (ms + (timesMs[bar - 1] ?? ms)) / 2, ms)
      ? RESTART_COST_IN_DOUBT
      : usual,
  );
};

/**
 * Tells 1 from 5, four-beat phrases included. Gives the times of the 1s, and
 * the `weakest` stretch with its `lead` over the same stretch swapped.
 */
function* findOnes(bars, doubts) {
  const { sides, weakest } = yield* pairBars({
    openings: yield* openingsOf(bars),
    ties: yield* tiesOf(bars),
    restartCosts: restartCostsOf(bars, doubts),
  });
  const { first, last, lead } = weakest;
  const { timesMs } = bars;
  return {
    // Dancers count a second 5-6-7-8 as a phrase of four.
    onesMs: range(sides.length)
      .filter((bar) => sides[bar] === ONE || sides[bar - 1] === FIVE)
      .map((bar) => timesMs[bar]),
    weakest: {
      startMs: timesMs[first],
      endMs: timesMs[last + 1] ?? timesMs[last],
      isWholeSong: last + 1 - first === sides.length,
      lead,
    },
  };
}

/** As `findOnes`, in a list: each song of a medley has phrases of its own. */
export function* findOnesOfEachSong(halves, firsts, bars, doubts) {
  const joins = doubts.filter(({ kind }) => kind === 'join');
  if (!joins.length) return [yield* findOnes(bars, doubts)];
  const songs = [];
  for (const first of firsts) {
    const passed = joins.filter(
      ({ startMs, endMs }) =>
        (startMs + endMs) / 2 <= halves[first].ms + JOIN_SLACK_MS,
    );
    (songs[passed.length] ??= []).push(first);
  }
  const found = [];
  for (const own of songs.filter(Boolean)) {
    found.push(yield* findOnes(yield* compareBars(halves, own), doubts));
  }
  return found;
}
