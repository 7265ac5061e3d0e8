import { SetupSchema } from '@unocho/core/training';
import * as v from 'valibot';
import { createSavedStore } from './savedStore';

export const useTrainer = createSavedStore({
  name: 'trainer',
  schema: v.object({
    setup: v.nullable(SetupSchema),
    isCalibrated: v.boolean(),
  }),
  initial: () => ({ setup: null, isCalibrated: false }),
});

export const saveSetup = (setup) => useTrainer.setState({ setup });

export const noteCalibrated = () => useTrainer.setState({ isCalibrated: true });
