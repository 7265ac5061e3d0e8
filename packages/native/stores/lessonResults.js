import { LessonResultSchema } from '@unocho/core/learning';
import * as v from 'valibot';
import { createSavedStore } from './savedStore';

/** Every finished try at a lesson, oldest first. */
export const useLessonResults = createSavedStore({
  name: 'lessonResults',
  schema: v.object({ results: v.array(LessonResultSchema) }),
  initial: () => ({ results: [] }),
});

export const saveLessonResult = (mark) =>
  useLessonResults.setState(({ results }) => {
    const completedAt = new Date().toISOString();
    results.push(v.parse(LessonResultSchema, { ...mark, completedAt }));
  });
