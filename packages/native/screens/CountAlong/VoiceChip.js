import { Chip } from '../../components/Chip';
import { useTranslator } from '../../hooks/useTranslator';
import { updateProfile, useProfile } from '../../stores/profile';

export const VoiceChip = () => {
  const t = useTranslator();
  const voiceOn = useProfile((profile) => profile.voiceOn);
  return (
    <Chip
      label={t('count.voice.chip')}
      isSelected={voiceOn}
      onPress={() => updateProfile({ voiceOn: !voiceOn })}
    />
  );
};
