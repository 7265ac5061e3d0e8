import { range } from '../numbers/index.js';
import { indexOfMax } from './vectors.js';

/**
 * The run of states that earns most, given `earnings[step][state]`.
 * `waysInto(state)` lists the usual moves as `{ from, cost }`. Any other move
 * is a jump, whose price is `jumpCostAt(step)`.
 */
export function* bestStates(earnings, { waysInto, jumpCostAt }) {
  const ways = range(earnings[0].length).map(waysInto);
  const origins = [];
  let scores = earnings[0];
  for (let step = 1; step < earnings.length; step++) {
    const before = scores;
    const leader = indexOfMax(before);
    const jumped = before[leader] - jumpCostAt(step);
    const origin = ways.map(() => leader);
    scores = ways.map((moves, state) => {
      let best = jumped;
      for (let move = 0; move < moves.length; move++) {
        const { from, cost } = moves[move];
        if (before[from] - cost <= best) continue;
        best = before[from] - cost;
        origin[state] = from;
      }
      return best + earnings[step][state];
    });
    origins.push(origin);
    yield;
  }
  const states = [indexOfMax(scores)];
  for (const origin of origins.reverse()) states.push(origin[states.at(-1)]);
  return states.reverse();
}
