import * as v from 'valibot';
import { roundToTenth } from '../numbers/index.js';
import { tallyFindings } from './findings.js';
import { TRAINER_MODES } from './modes.js';

const TallySchema = v.optional(
  v.object({ right: v.number(), total: v.number() }),
);

export const TalliesSchema = v.object({
  beatOne: TallySchema,
  silence: TallySchema,
  claveEar: TallySchema,
});

const EVERY_SESSION = {
  id: v.string(),
  tallies: TalliesSchema,
  durationMs: v.number(),
  startedAt: v.pipe(v.string(), v.isoTimestamp()),
};

const RoundSchema = v.object({
  ...EVERY_SESSION,
  mode: v.picklist(TRAINER_MODES),
  songId: v.nullable(v.string()),
  bpm: v.number(),
  taps: v.number(),
  meanOffsetMs: v.number(),
  steadinessMs: v.number(),
  beatAccuracyPct: v.number(),
  score: v.pipe(v.number(), v.minValue(0), v.maxValue(100)),
});

const FindOneSchema = v.object({
  ...EVERY_SESSION,
  mode: v.literal('findOne'),
  songIds: v.array(v.string()),
  tallies: v.required(TalliesSchema, ['beatOne']),
});

/** A round of the Tap Trainer, or of "Find the 1", which times no taps. */
export const TrainingSessionSchema = v.union([RoundSchema, FindOneSchema]);

export const isTimed = ({ mode }) => mode !== 'findOne';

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

/** What is kept of "Find the 1". `answers` are `{ drop, finding }`. */
export const findOneSessionOf = (answers, { id, startedAtMs, now }) => ({
  id,
  mode: 'findOne',
  songIds: [...new Set(answers.map(({ drop }) => drop.source.song.id))],
  tallies: { beatOne: tallyFindings(answers.map(({ finding }) => finding)) },
  durationMs: now - startedAtMs,
  startedAt: new Date(startedAtMs).toISOString(),
});
