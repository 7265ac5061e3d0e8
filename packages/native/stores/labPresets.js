import { LabPresetSchema, presetOf } from '@unocho/core/lab';
import * as v from 'valibot';
import { newId } from '../device/ids';
import { createSavedStore } from './savedStore';

export const useLabPresets = createSavedStore({
  name: 'labPresets',
  schema: v.object({ presets: v.array(LabPresetSchema) }),
  migrations: [
    ({ presets }) => ({
      presets: presets.map((preset) => ({
        solo: null,
        hasVoice: false,
        ...preset,
      })),
    }),
  ],
  initial: () => ({ presets: [] }),
});

export const savePreset = (mix, name) =>
  useLabPresets.setState(({ presets }) => {
    presets.unshift(presetOf(mix, newId(), name));
  });

export const deletePreset = (id) =>
  useLabPresets.setState((state) => {
    state.presets = state.presets.filter((preset) => preset.id !== id);
  });
