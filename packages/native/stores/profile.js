import {
  newProfile,
  PROFILE_MIGRATIONS,
  ProfileSchema,
} from '@unocho/core/profile';
import { translatorFor } from '@unocho/translations';
import { newId } from '../device/ids';
import { deviceLanguage } from '../device/language';
import { createSavedStore } from './savedStore';

export const useProfile = createSavedStore({
  name: 'profile',
  schema: ProfileSchema,
  migrations: PROFILE_MIGRATIONS,
  initial: () => newProfile(deviceLanguage()),
});

export const readLatencyMs = () => useProfile.getState().latencyMs;

/** Translates outside React, in the language of the moment. */
export const t = (key, values) =>
  translatorFor(useProfile.getState().locale)(key, values);

export const updateProfile = (changes) => useProfile.setState(changes);

/** A beginner cannot hear the count yet, so starts with the voice on. */
export const finishOnboarding = (choices) =>
  updateProfile({
    ...choices,
    id: newId(),
    voiceOn: choices.level === 'beginner',
  });
