import * as v from 'valibot';
import { createSavedStore } from './savedStore';

export const useLabPresets = createSavedStore({
  name: 'labPresets',
  schema: v.object({ presets: v.array(v.unknown()) }),
  initial: () => ({ presets: [] }),
});
