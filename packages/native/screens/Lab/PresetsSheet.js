import { GROOVES, hasClave } from '@unocho/core/band';
import {
  freePresetName,
  MAX_PRESET_NAME_LENGTH,
  mixOf,
} from '@unocho/core/lab';
import { joinFacts } from '@unocho/core/songs';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { DanceBadge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PillButton } from '../../components/PillButton';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useTranslator } from '../../hooks/useTranslator';
import { confirm, showMessage } from '../../stores/dialogs';
import {
  deletePreset,
  savePreset,
  useLabPresets,
} from '../../stores/labPresets';

const describePreset = (t, preset) => {
  const { dance, bpm, variant, count, hasVoice, solo, instruments } = preset;
  const nameOf = (part) => t(`band.parts.${part}`);
  return joinFacts(
    t('common.bpm', { bpm }),
    GROOVES[dance].variants.length > 1 && t(`band.variants.${variant}`),
    hasClave(dance) &&
      t(`lab.clave.${preset.claveType}`, { direction: preset.claveDirection }),
    t(`lab.count.${count}`),
    hasVoice && t('lab.voice'),
    solo
      ? t('lab.soloOf', { name: nameOf(solo) })
      : instruments.map(nameOf).join(', '),
  );
};

export const PresetsSheet = ({ mix, onLoad, onClose }) => {
  const t = useTranslator();
  const { presets } = useLabPresets();
  const [typed, setTyped] = useState('');
  const suggested = joinFacts(
    t(`common.dances.${mix.dance}`),
    t('common.bpm', { bpm: mix.bpm }),
  );

  const save = async () => {
    const name = freePresetName(typed.trim() || suggested, presets);
    onClose();
    if (await savePreset(mix, name))
      showMessage(t('lab.presets.saved', { name }));
  };
  const askToDelete = async ({ id, name }) => {
    onClose();
    const isAgreed = await confirm({
      title: t('songs.delete.title', { title: name }),
      text: t('lab.presets.deleteText'),
      confirmLabel: t('common.delete'),
    });
    if (isAgreed) deletePreset(id);
  };

  return (
    <Sheet title={t('lab.presets.title')} onClose={onClose}>
      <TextField
        label={t('lab.presets.name')}
        placeholder={suggested}
        maxLength={MAX_PRESET_NAME_LENGTH}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <PillButton label={t('lab.presets.save')} onPress={save} />
      <Column gap={0}>
        {presets.map((preset) => (
          <ListRow
            key={preset.id}
            leading={<DanceBadge dance={preset.dance} />}
            title={preset.name}
            note={describePreset(t, preset)}
            onPress={() => {
              onClose();
              onLoad(mixOf(preset));
            }}
            control={
              <IconButton
                icon={Trash}
                tone="note"
                label={t('lab.presets.delete', { name: preset.name })}
                onPress={() => askToDelete(preset)}
              />
            }
          />
        ))}
      </Column>
    </Sheet>
  );
};
