import { indexOfMax } from './vectors.js';

const STEPS_PER_YIELD = 64;

/**
 * The run of states that earns most. `earnings[step][state]` is what a state
 * earns at a step, and `costOf(from, to, step)` is the price of getting there.
 */
export function* bestStates(earnings, costOf) {
  let scores = earnings[0];
  const origins = [];
  for (let step = 1; step < earnings.length; step++) {
    const before = scores;
    const origin = [];
    scores = earnings[step].map((earned, to) => {
      let best = -Infinity;
      for (let from = 0; from < before.length; from++) {
        const score = before[from] - costOf(from, to, step);
        if (score <= best) continue;
        best = score;
        origin[to] = from;
      }
      return best + earned;
    });
    origins.push(origin);
    if (step % STEPS_PER_YIELD === 0) yield;
  }
  const states = [indexOfMax(scores)];
  for (const origin of origins.reverse()) states.push(origin[states.at(-1)]);
  return states.reverse();
}
