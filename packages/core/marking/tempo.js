import { beatAtTime, bpmOf, isTempoInRange } from '../beats/index.js';
import { danceOf } from '../dances/index.js';
import { gapsOf, range, roundToTenth } from '../numbers/index.js';

export const TEMPO_FACTORS = { half: 0.5, double: 2 };

export const scaledBpm = (bpm, factor) => roundToTenth(bpm * factor);

export const canScale = (bpm, factor) => isTempoInRange(scaledBpm(bpm, factor));

/** 'half' or 'double' where only that is a usual tempo for the dance, or null. */
export const tempoHint = (dance, bpm) => {
  const [least, most] = danceOf(dance).usualBpm;
  const isUsual = (factor) =>
    canScale(bpm, factor) && bpm * factor >= least && bpm * factor <= most;
  if (isUsual(1)) return null;
  const names = Object.keys(TEMPO_FACTORS);
  return names.find((name) => isUsual(TEMPO_FACTORS[name])) ?? null;
};

/** The mean tempo in each of so many equal stretches of a song. */
export const tempoCurve = (map, lengthMs, stretches) => {
  const stretchMs = lengthMs / stretches;
  const edges = range(stretches + 1).map((edge) =>
    beatAtTime(map, edge * stretchMs),
  );
  return gapsOf(edges).map((beats) => bpmOf(stretchMs / beats));
};
