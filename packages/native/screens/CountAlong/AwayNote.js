import { Platform } from 'react-native';
import { Note } from '../../components/Note';
import { useTranslator } from '../../hooks/useTranslator';

/** iOS suspends an app that makes no sound, and lets none buzz from behind. */
export const AwayNote = () => {
  const t = useTranslator();
  if (Platform.OS !== 'ios') return null;
  return <Note isCentred>{t('playback.away')}</Note>;
};
