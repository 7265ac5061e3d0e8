import Volume2 from 'lucide-react-native/icons/volume-2';
import { Chip } from '../../components/Chip';
import { useTranslator } from '../../hooks/useTranslator';
import { updateProfile, useProfile } from '../../stores/profile';

export const VoiceChip = () => {
  const t = useTranslator();
  const voiceOn = useProfile((profile) => profile.voiceOn);
  return (
    <Chip
      icon={Volume2}
      label={t('count.voice.chip')}
      isSelected={voiceOn}
      onPress={() => updateProfile({ voiceOn: !voiceOn })}
    />
  );
};
