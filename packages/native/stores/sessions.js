import * as v from 'valibot';
import { createSavedStore } from './savedStore';

export const useSessions = createSavedStore({
  name: 'sessions',
  schema: v.object({ sessions: v.array(v.unknown()) }),
  initial: () => ({ sessions: [] }),
});
