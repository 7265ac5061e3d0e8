import { Platform } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTranslator } from '../../hooks/useTranslator';

/** iOS suspends an app that makes no sound, and lets none buzz from behind. */
export const AwayNote = () => {
  const t = useTranslator();
  if (Platform.OS !== 'ios') return null;
  return (
    <AppText variant="note" tone="note" isCentred>
      {t('playback.away')}
    </AppText>
  );
};
