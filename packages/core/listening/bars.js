import { range } from '../numbers/index.js';
import { BAR, BEAT } from './lengths.js';
import { addTo } from './vectors.js';
import { bestStates } from './viterbi.js';

// What a cue is worth on each half beat of a bar: 1 & 2 & 3 & 4 &.
const onOne = (weight) => [weight, 0, 0, 0, 0, 0, 0, 0];
const USUAL = {
  stroke: [0.5, 0, 0.5, 0, 0.5, 0, 0.5, 0],
  bassStroke: [1, 0, 0.3, 0, 0.3, 0, 0.3, 0],
  bassLevel: onOne(1.6),
  trebleLevel: onOne(2),
  noteChange: onOne(1),
  chordChange: onOne(2),
  newKey: onOne(2),
  newNotes: onOne(2),
  newTimbre: onOne(3),
  entry: onOne(3),
  firstTime: onOne(2),
  lastTime: onOne(1),
};
const TUMBAO = {
  ...USUAL,
  bassStroke: [0, 0, -1, 1, 0, -1, 1, 0],
  bassLevel: [0, 0, -1, 1, 0, -1, 1, 0],
  chordChange: [2, 0, 0, 0, 0, 0, 1, 1],
};
const WEIGHTS = { salsa: TUMBAO, rumba: TUMBAO };

const JUMP_COSTS = { join: 2, tempo: 60, stop: 200, lostBeat: 250 };
const UNHEARD_JUMP_COST = 600;

export function* findBars(halves, cues, doubts, dance) {
  const earnings = halves.map(() => range(BAR).fill(0));
  for (const [name, weights] of Object.entries(WEIGHTS[dance.id] ?? USUAL)) {
    cues[name].forEach((value, half) => addTo(earnings[half], weights, value));
    yield;
  }
  const jumpCosts = halves.map(
    ({ ms }) =>
      JUMP_COSTS[
        doubts.find(({ startMs, endMs }) => startMs <= ms && ms <= endMs)?.kind
      ] ?? UNHEARD_JUMP_COST,
  );
  const places = yield* bestStates(earnings, (from, to, half) =>
    to === (from + 1) % BAR ? 0 : jumpCosts[half],
  );
  const leads = range(BAR).map((shift) =>
    places.reduce(
      (lead, place, half) =>
        lead +
        ((earnings[half][place] - earnings[half][(place + shift) % BAR]) *
          BAR) /
          places.length,
      0,
    ),
  );
  return {
    places,
    beatLead: Math.min(...leads.filter((_, shift) => shift % BEAT)),
    barLead: Math.min(...leads.slice(1)),
  };
}
