import { gapsOf, mean, range } from '../numbers/index.js';
import { measureCues } from './cues.js';
import { doubtBetween } from './doubts.js';
import { BAR, BEAT } from './lengths.js';
import { addTo } from './vectors.js';
import { bestStates } from './viterbi.js';

// A row says where in the bar a cue is expected: 1 & 2 & 3 & 4 &.
const SIGNS = { X: 1, x: 0.5, '.': 0, '-': -0.5 };
const expected = (weight, row) => [...row].map((sign) => weight * SIGNS[sign]);

const ON_THE_ONE = {
  stroke: expected(0.5, 'X-x.x.x.'),
  bassStroke: expected(2.5, 'X.x.x.x.'),
  bassNote: expected(2, 'X.......'),
  newChord: expected(2.5, 'X......x'),
  newHarmony: expected(2.5, 'X.......'),
  newPlayers: expected(2, 'X.......'),
  newPhrase: expected(5, 'X.......'),
};
// The bass plays 2& and 4, the conga opens on 4, and the next chord comes early.
const TUMBAO = {
  stroke: expected(0.5, 'X-x.x.x.'),
  bassStroke: expected(3, 'x.-X..X.'),
  conga: expected(1, '......XX'),
  newChord: expected(2.5, 'X...-.XX'),
  newHarmony: expected(2.5, 'X.....xx'),
  newPlayers: expected(2, 'X......x'),
  newPhrase: expected(5, 'X.....xx'),
};

// The price of a bar of odd length. A bar in its right place earns about 8.
const JUMP_COSTS = { join: 40, tempo: 60, stop: 120, lostBeat: 150 };
const UNHEARD_JUMP_COST = 350;

// A band's own tempo wanders by less than this through a break.
const STRAIN = 1.025;

// A stop that was crossed with no stretching of the beats has kept its bars.
const isStopInTime = (halves, { kind, startMs, endMs }) => {
  const gapsMs = gapsOf(
    halves.map(({ ms }) => ms).filter((ms) => ms >= startMs && ms <= endMs),
  );
  return kind === 'stop' && Math.max(...gapsMs) <= STRAIN * Math.min(...gapsMs);
};

const leadsOver = (places, earnedAt) => {
  const [chosen, ...shifted] = range(BAR).map(
    (shift) =>
      BAR *
      mean(places.map((place, half) => earnedAt(half, (place + shift) % BAR))),
  );
  const onAnds = shifted.filter((_, index) => index % BEAT === 0);
  return {
    beat: chosen - Math.max(...onAnds),
    bar: chosen - Math.max(...shifted),
  };
};

/**
 * Gives each half beat its place in the bar, from 0 to 7. `beatLead` is what a
 * bar earns more than with beats and "ands" swapped, and `barLead` what it
 * earns more than in any other place.
 */
export function* findDownbeats(halves, doubts, dance) {
  const cues = yield* measureCues(halves);
  const earnings = halves.map(() => new Float32Array(BAR));
  const rows = dance.hasTumbao ? TUMBAO : ON_THE_ONE;
  for (const [name, row] of Object.entries(rows)) {
    cues[name].forEach((value, half) => addTo(earnings[half], row, value));
    yield;
  }

  const seams = doubts.filter((doubt) => !isStopInTime(halves, doubt));
  const places = yield* bestStates(earnings, {
    waysInto: (place) => [{ from: (place + BAR - 1) % BAR, cost: 0 }],
    jumpCostAt: (half) =>
      JUMP_COSTS[doubtBetween(seams, halves[half].ms)?.kind] ??
      UNHEARD_JUMP_COST,
  });
  const leads = leadsOver(places, (half, place) => earnings[half][place]);
  const phrases = leadsOver(
    places,
    (half, place) => cues.newPhrase[half] * rows.newPhrase[place],
  );
  // A bass on every "and" can outvote the phrases, so their dissent counts twice.
  const beatLead = leads.beat + Math.min(0, phrases.beat);
  return { places, beatLead, barLead: leads.bar };
}
