import {
  beatAtTime,
  countOfBeat,
  COUNTS,
  nearestBeat,
  timeOfBeat,
} from '../beats/index.js';
import { thinAnchors } from './anchors.js';
import {
  numberTaps,
  TAP_LEAD_MS,
  TAP_SPREAD_MS,
  withoutBounces,
} from './numbering.js';
import { smooth } from './smooth.js';

const costOfStep = (beats, beatsBefore) => {
  const left = beats % COUNTS;
  const missed = 2.5 * Math.sqrt(Math.ceil(beats / COUNTS) - 1);
  if (left === 0) return missed;
  return (
    missed +
    (left === 4 ? 4 : left % 2 ? 12 : 9) +
    (beatsBefore % COUNTS ? 4 : 0)
  );
};

export const fitOnes = (beatMap, ones, { onsets } = {}) => {
  const taps = withoutBounces(ones).map(
    (ms) => ms + (onsets ? TAP_LEAD_MS : 0),
  );
  if (!taps.length) return beatMap;
  const near = nearestBeat(beatMap, taps[0]);
  const beatMs =
    (timeOfBeat(beatMap, near + COUNTS) - timeOfBeat(beatMap, near)) / COUNTS;
  const tapped = numberTaps(taps, {
    beatMs,
    tempoSpread: 0.02,
    costOfStep,
    strayCost: 7,
  });
  const { points } = [0.00003, 0.0001, 0.0003, 0.0006, 0.0012, 0.0025]
    .map((drift) =>
      smooth(tapped, {
        varianceOf: () => TAP_SPREAD_MS ** 2,
        driftMs: drift * beatMs,
        carry: 0.5,
      }),
    )
    .reduce((best, fit) => (fit.cost < best.cost ? fit : best));
  const first = nearestBeat(beatMap, points[0][1]);
  const placed = points.map(([beat, ms]) => [first + beat, ms]);
  const [last, lastMs] = placed.at(-1);
  const shift = last - Math.round(beatAtTime(beatMap, lastMs));
  const later = beatMap.anchors
    .map(([beat, ms]) => [beat + shift, ms])
    .filter(([beat]) => beat > last + COUNTS);
  if (!later.length && placed.length === 1)
    placed.push([last + COUNTS, lastMs + COUNTS * beatMs]);
  const restarts = beatMap.restarts.filter((beat) => beat < first);
  for (const [beat] of placed)
    if (beat > 0 && countOfBeat({ restarts }, beat) !== 1) restarts.push(beat);
  return {
    bpm: beatMap.bpm,
    anchors: [
      ...beatMap.anchors.filter(([beat]) => beat < first - 2),
      ...[first - 2, first - 1].map((beat) => [
        beat,
        Math.round(timeOfBeat(beatMap, beat)),
      ]),
      ...thinAnchors(placed),
      ...later,
    ],
    restarts,
  };
};
