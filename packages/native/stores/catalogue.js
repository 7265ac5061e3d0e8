import * as v from 'valibot';
import { createSavedStore } from './savedStore';

export const useCatalogue = createSavedStore({
  name: 'catalogue',
  schema: v.object({ songs: v.array(v.unknown()) }),
  initial: () => ({ songs: [] }),
});
