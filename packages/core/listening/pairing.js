import { range } from '../numbers/index.js';
import { dot } from './vectors.js';

// Each bar is on one side of its eight. As signs, equal sides multiply to 1.
export const ONE = 1;
export const FIVE = -1;

const ROUNDING = 1e-4;
// A swap of less of the song than this does not put the whole count in doubt.
const TELLING_SHARE = 0.1;

// The run of at least `fewestBars` that gains most if its 1s and 5s are swapped.
function* bestSwap({ openings, ties, restartCosts }, sides, fewestBars) {
  // A swap makes a restart at each of its edges, or takes away one that is there.
  const edgeGains = range(sides.length + 1).map((bar) =>
    bar === 0 || bar === sides.length
      ? 0
      : sides[bar - 1] * sides[bar] * restartCosts[bar],
  );
  const gainsFrom = new Float64Array(sides.length);
  let best = { gain: -Infinity };
  for (let last = 0; last < sides.length; last++) {
    const side = sides[last];
    const tied = ties[last];
    let added = -side * (openings[last] + dot(tied, sides));
    for (let first = last; first >= 0; first--) {
      // A tie within the run stays as it was.
      added += 2 * tied[first] * sides[first] * side;
      gainsFrom[first] += added;
      const gain = gainsFrom[first] + edgeGains[first] + edgeGains[last + 1];
      if (gain > best.gain && last + 1 - first >= fewestBars) {
        best = { first, last, gain };
      }
    }
    yield;
  }
  return best;
}

/**
 * Pairs bars into eights. The evidence is `openings[bar]`, what a bar earns as
 * a 1; `ties[bar][other]`, what two bars earn by being on one side; and
 * `restartCosts[bar]`, the price of a bar on the side of the one before it.
 * Gives the `sides`, and the `weakest` run with its `lead` over being swapped.
 */
export function* pairBars(evidence) {
  const { openings } = evidence;
  const inTurn = openings.map((_, bar) => (bar % 2 ? FIVE : ONE));
  const way = dot(inTurn, openings) < 0 ? -1 : 1;
  const sides = inTurn.map((side) => way * side);
  let swap = yield* bestSwap(evidence, sides, 1);
  while (swap.gain > ROUNDING) {
    for (let bar = swap.first; bar <= swap.last; bar++) sides[bar] *= -1;
    swap = yield* bestSwap(evidence, sides, 1);
  }
  const fewestBars = TELLING_SHARE * sides.length;
  const { first, last, gain } = yield* bestSwap(evidence, sides, fewestBars);
  return { sides, weakest: { first, last, lead: -gain } };
}
