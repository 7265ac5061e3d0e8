import * as v from 'valibot';
import { createSavedStore } from './savedStore';

export const useLessonResults = createSavedStore({
  name: 'lessonResults',
  schema: v.object({ results: v.array(v.unknown()) }),
  initial: () => ({ results: [] }),
});
