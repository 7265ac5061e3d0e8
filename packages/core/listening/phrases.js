import { range, sum } from '../numbers/index.js';
import { bestStates } from './viterbi.js';

const WEIGHTS = {
  newKey: 0.3,
  newNotes: 1,
  newTimbre: 1,
  entry: 0.7,
  firstTime: 0.7,
  lastTime: 1,
  chordChange: 0.5,
};
const AFTER_STOP_COST = 5;
const SHORT_PHRASE_COST = 45;

export function* findOnes(halves, cues, places, doubts) {
  const bars = range(places.length).filter((half) => places[half] === 0);
  const openings = bars.map((half) =>
    sum(
      Object.entries(WEIGHTS).map(
        ([name, weight]) =>
          weight *
          (cues[name][half] +
            ((cues[name][half - 1] ?? 0) + (cues[name][half - 2] ?? 0)) / 2),
      ),
    ),
  );
  const usual = sum(openings) / bars.length;
  const followsDoubt = (bar) =>
    doubts.some(
      ({ startMs, endMs }) =>
        startMs <= halves[bars[bar]].ms && halves[bars[bar - 1]].ms <= endMs,
    );
  const states = yield* bestStates(
    openings.map((opening) => [opening - usual, 0]),
    (from, to, bar) => {
      if (from !== to) return 0;
      if (to === 1) return Infinity;
      return followsDoubt(bar) ? AFTER_STOP_COST : SHORT_PHRASE_COST;
    },
  );
  const ones = bars
    .map((half, bar) => ({ half, opening: openings[bar] }))
    .filter((_, bar) => states[bar] === 0);
  const lead = sum(
    openings.map((opening, bar) => (states[bar] ? -1 : 1) * (opening - usual)),
  );
  return { ones, oneLead: lead / Math.hypot(...openings) };
}
