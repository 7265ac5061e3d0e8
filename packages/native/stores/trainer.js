import {
  firstSetup,
  setupFromVersion1,
  SetupSchema,
  withBand,
  withChoices,
} from '@unocho/core/training';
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
  migrations: [
    ({ setup, ...rest }) => ({
      ...rest,
      setup: setup && setupFromVersion1(setup),
    }),
  ],
  initial: () => ({ setup: null, isCalibrated: false }),
});

const currentSetup = () =>
  useTrainer.getState().setup ?? firstSetup(useProfile.getState());

export const changeSetup = (changes) =>
  useTrainer.setState({ setup: withChoices(currentSetup(), changes) });

export const chooseBand = (dance) =>
  useTrainer.setState({
    setup: withBand(currentSetup(), dance, useProfile.getState().level),
  });

export const setLatency = (latencyMs) => {
  updateProfile({ latencyMs });
  useTrainer.setState({ isCalibrated: true });
};
