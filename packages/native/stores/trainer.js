import { firstSetup, SetupSchema } from '@unocho/core/training';
import * as v from 'valibot';
import { updateProfile, useProfile } from './profile';
import { createSavedStore } from './savedStore';

/** Until the dancer changes the set-up there is none, and the profile decides. */
export const useTrainer = createSavedStore({
  name: 'trainer',
  schema: v.object({
    setup: v.nullable(SetupSchema),
    isCalibrated: v.boolean(),
  }),
  initial: () => ({ setup: null, isCalibrated: false }),
});

export const changeSetup = (changes) => {
  const setup =
    useTrainer.getState().setup ?? firstSetup(useProfile.getState());
  return useTrainer.setState({ setup: { ...setup, ...changes } });
};

export const setLatency = (latencyMs) => {
  updateProfile({ latencyMs });
  useTrainer.setState({ isCalibrated: true });
};
