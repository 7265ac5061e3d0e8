import { ToggleRow } from '../../components/Toggle';
import { useTranslator } from '../../hooks/useTranslator';
import { updateProfile, useProfile } from '../../stores/profile';

export const KeepPlayingRow = () => {
  const t = useTranslator();
  return (
    <ToggleRow
      title={t('count.keepPlaying.title')}
      note={t('count.keepPlaying.note')}
      isOn={useProfile(({ keepPlaying }) => keepPlaying)}
      onChange={(keepPlaying) => updateProfile({ keepPlaying })}
    />
  );
};
