import * as v from 'valibot';
import { roundToTenth } from '../numbers/index.js';
import { TRAINER_MODES } from './modes.js';

const TallySchema = v.optional(
  v.object({ right: v.number(), total: v.number() }),
);

export const TalliesSchema = v.object({
  beatOne: TallySchema,
  silence: TallySchema,
  claveEar: TallySchema,
});

export const TrainingSessionSchema = v.object({
  id: v.string(),
  mode: v.picklist(TRAINER_MODES),
  songId: v.nullable(v.string()),
  bpm: v.number(),
  taps: v.number(),
  meanOffsetMs: v.number(),
  steadinessMs: v.number(),
  beatAccuracyPct: v.number(),
  score: v.pipe(v.number(), v.minValue(0), v.maxValue(100)),
  tallies: TalliesSchema,
  durationMs: v.number(),
  startedAt: v.pipe(v.string(), v.isoTimestamp()),
});

/** What is kept of a complete round, which ended at `now`. */
export const sessionOf = ({ mode, song }, result, { id, now }) => ({
  id,
  mode,
  songId: song?.id ?? null,
  bpm: result.bpm,
  taps: result.taps,
  meanOffsetMs: roundToTenth(result.meanOffsetMs),
  steadinessMs: roundToTenth(result.steadinessMs),
  beatAccuracyPct: roundToTenth(result.beatAccuracyPct),
  score: result.score,
  tallies: result.tallies,
  durationMs: result.durationMs,
  startedAt: new Date(now - result.durationMs).toISOString(),
});
