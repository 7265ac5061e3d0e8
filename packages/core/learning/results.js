import * as v from 'valibot';
import { TalliesSchema } from '../training/index.js';
import { gradingOf } from './tapTask.js';

export const PASS_MARK = 70;

const ScoreSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(100));

export const LessonResultSchema = v.object({
  lessonId: v.string(),
  score: ScoreSchema,
  passed: v.boolean(),
  completedAt: v.pipe(v.string(), v.isoTimestamp()),
  durationMs: v.number(),
  timingScore: v.nullable(ScoreSchema),
  tallies: TalliesSchema,
});

const marked = (lesson, percent) => {
  const score = Math.round(percent);
  return { lessonId: lesson.id, score, passed: score >= PASS_MARK };
};

/** Marks a complete round of the trainer. */
export const markRound = (lesson, round) => ({
  ...marked(
    lesson,
    gradingOf(lesson) === 'accuracy' ? round.beatAccuracyPct : round.score,
  ),
  durationMs: round.durationMs,
  timingScore: round.score,
  tallies: round.tallies,
});

const QUIZ_TALLIES = { stop: 'beatOne', claveDirection: 'claveEar' };

export const markQuiz = (lesson, { right, total, durationMs }) => {
  const tally = QUIZ_TALLIES[lesson.task.quiz];
  return {
    ...marked(lesson, (100 * right) / total),
    durationMs,
    timingScore: null,
    tallies: tally ? { [tally]: { right, total } } : {},
  };
};
