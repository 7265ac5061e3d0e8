import { newProfile, ProfileSchema } from '@unocho/core/profile';
import { newId } from '../device/ids';
import { deviceLanguage } from '../device/language';
import { createSavedStore } from './savedStore';

export const useProfile = createSavedStore({
  name: 'profile',
  schema: ProfileSchema,
  initial: () => newProfile(deviceLanguage()),
});

export const readLatencyMs = () => useProfile.getState().latencyMs;

export const updateProfile = (changes) => useProfile.setState(changes);

export const finishOnboarding = (choices) =>
  updateProfile({ ...choices, id: newId() });
