import { beatMsOf } from './tempo.js';

/*
 * A beat map is { bpm, anchors: [[beat, ms], …], restarts: [beat, …] }.
 * Beat 0 is the song's first 1. Beats are spread evenly between anchors, and
 * the outer stretches carry on at their tempo. A lone anchor runs at `bpm`.
 */

const BEAT = 0;
const MS = 1;

export const steadyBeatMap = (bpm, firstBeatMs) => ({
  bpm,
  anchors: [[0, firstBeatMs]],
  restarts: [],
});

const stretchAround = ({ anchors, bpm }, axis, value) => {
  if (anchors.length === 1) {
    const [beat, ms] = anchors[0];
    return [anchors[0], [beat + 1, ms + beatMsOf(bpm)]];
  }
  let low = 0;
  let high = anchors.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (anchors[middle][axis] <= value) low = middle;
    else high = middle;
  }
  return [anchors[low], anchors[high]];
};

const convert = (map, from, to, value) => {
  const [start, end] = stretchAround(map, from, value);
  const slope = (end[to] - start[to]) / (end[from] - start[from]);
  return start[to] + (value - start[from]) * slope;
};

/** When a beat falls. Fractions work: beat 2.5 is the "and" of beat 2. */
export const timeOfBeat = (map, beat) => convert(map, BEAT, MS, beat);

/** The beat at a time, with the fraction of it that has gone by. */
export const beatAtTime = (map, ms) =>
  // Rounded, so that a beat's own time never reads as the end of the last one.
  Math.round(convert(map, MS, BEAT, ms) * 1e7) / 1e7 + 0;

export const nearestBeat = (map, ms) => Math.round(beatAtTime(map, ms)) + 0;

export const beatLengthMs = (map, beat) =>
  timeOfBeat(map, beat + 1) - timeOfBeat(map, beat);
