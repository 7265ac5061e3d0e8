import { COUNTS, timeOfBeat } from '../beats/index.js';
import { clamp, range, sum, wrap } from '../numbers/index.js';
import { cheapest } from './cheapest.js';
import { longestFirst } from './doubts.js';
import { BANDS } from './octaves.js';
import { meanStrokes, QUARTERS, SIZE } from './strokes.js';

/*
 * After a break or a loose solo the search can come out a part of a beat off,
 * and learn to live with it. But a band returns to its groove: a passage that
 * sounds like the trusted ones only when shifted gives the slip away.
 */

const PASSAGE_BEATS = 8 * COUNTS;
const SHORTEST_PASSAGE = 3 * COUNTS;

// Correlations with the trusted groove. At its best shift, a new arrangement
// reaches about 0.35 by chance.
const ENOUGH_TO_STAY = 0.4;
const ENOUGH_TO_MOVE = 0.5;
const CLEARLY_BETTER = 0.3;
const COST_A_QUARTER = 0.02;

// Shifts are in quarters of a beat. A slip is up to two beats. A shift of four
// is no slip: the band has played a short phrase, or turned the clave.
const FARTHEST = 2 * QUARTERS;
const HALF_EIGHT = (COUNTS / 2) * QUARTERS;
const READINGS = range(2 * FARTHEST + 1).flatMap((index) =>
  [0, HALF_EIGHT].map((turn) => ({
    slip: index - FARTHEST,
    shift: index - FARTHEST + turn,
  })),
);
const IN_PLACE = { slip: 0, shift: 0 };
// Making up a slip changes the tempo by no more than this share.
const STEEPEST = 0.15;

// An eight's strokes, without what all of its half beats share.
const grooveOf = (onsets, grid, passage) => {
  const strokes = meanStrokes(onsets, grid, passage, COUNTS);
  const shared = new Float32Array(SIZE / 2);
  strokes.forEach((strength, slot) => {
    shared[slot % shared.length] += strength / (2 * COUNTS);
  });
  return strokes.map(
    (strength, slot) => strength - shared[slot % shared.length],
  );
};

const shifted = (groove, quarters) => {
  const cut = wrap(quarters * BANDS, groove.length);
  const turned = new Float32Array(groove.length);
  turned.set(groove.subarray(cut));
  turned.set(groove.subarray(0, cut), groove.length - cut);
  return turned;
};

const dot = (one, other) => {
  let total = 0;
  for (let slot = 0; slot < one.length; slot++)
    total += one[slot] * other[slot];
  return total;
};

// How a groove lies against the trusted one, or null if they are too unlike.
const readGroove = (groove, trusted) => {
  const lengths = Math.sqrt(dot(groove, groove) * dot(trusted, trusted));
  if (lengths === 0) return IN_PLACE;
  const readings = READINGS.map(({ slip, shift }) => {
    const likeness = dot(shifted(groove, shift), trusted) / lengths;
    return {
      slip,
      shift,
      likeness,
      cost: COST_A_QUARTER * Math.abs(slip) - likeness,
    };
  });
  const best = cheapest(readings);
  const unmoved = cheapest(readings.filter(({ slip }) => slip === 0));
  const enough = Math.max(ENOUGH_TO_MOVE, unmoved.likeness + CLEARLY_BETTER);
  if (best.likeness >= enough) return best;
  return unmoved.likeness >= ENOUGH_TO_STAY ? unmoved : null;
};

const passagesBetween = (doubts, lastBeat) =>
  range(doubts.length + 1).flatMap((index) => {
    const from = doubts[index - 1]?.to ?? 0;
    const length = (doubts[index]?.from ?? lastBeat) - from;
    if (length < SHORTEST_PASSAGE) return [];
    const parts = Math.max(1, Math.round(length / PASSAGE_BEATS));
    const edge = (part) => from + Math.round((length * part) / parts);
    return range(parts).map((part) => ({
      from: edge(part),
      to: edge(part + 1),
    }));
  });

const middleOf = ({ from, to }) => (from + to) / 2;

// Walks away from the taps, and adds each passage that it can place to `trusted`.
function* findSlips({ onsets, grid, doubts, tapped, trusted }, passages) {
  const slips = [];
  let sureAt = tapped;
  let late = 0;
  for (const passage of passages) {
    yield;
    const middle = middleOf(passage);
    const groove = shifted(grooveOf(onsets, grid, passage), late);
    const [doubt] = longestFirst(
      doubts.filter(
        ({ from, to }) =>
          to > Math.min(sureAt, middle) && from < Math.max(sureAt, middle),
      ),
    );
    const reading = doubt ? readGroove(groove, trusted) : IN_PLACE;
    if (!reading) continue;
    const { slip, shift } = reading;
    const way = Math.sign(middle - tapped);
    if (slip !== 0) slips.push({ doubt, beats: slip / QUARTERS, way });
    late += shift;
    sureAt = middle;
    shifted(groove, shift).forEach((strength, slot) => {
      trusted[slot] += strength * (passage.to - passage.from);
    });
  }
  return slips;
}

const madeUpBy = (beat, { doubt, beats, way }) => {
  const length = Math.max(doubt.to - doubt.from, Math.abs(beats) / STEEPEST);
  return beats * clamp(0.5 + (way * (beat - middleOf(doubt))) / length, 0, 1);
};

/** The grid with each slip made up inside the doubt where it happened. */
export function* mendSlips(onsets, grid, doubts, tapped) {
  const passages = passagesBetween(doubts, grid.anchors.length - 1);
  const later = passages.filter(({ to }) => to > tapped);
  const earlier = passages.filter(({ to }) => to <= tapped).reverse();
  const trusted = new Float32Array(COUNTS * SIZE);
  const song = { onsets, grid, doubts, tapped, trusted };
  const slips = [
    ...(yield* findSlips(song, later)),
    ...(yield* findSlips(song, earlier)),
  ];
  return {
    anchors: grid.anchors.map(([beat]) => [
      beat,
      timeOfBeat(grid, beat + sum(slips.map((slip) => madeUpBy(beat, slip)))),
    ]),
  };
}
