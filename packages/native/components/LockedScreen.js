import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslator } from '../hooks/useTranslator';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Stands where a premium song, lesson or guide would, and leads to the Store. */
export const LockedScreen = ({ title }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        icon={Lock}
        title={t('common.locked.title')}
        text={t('common.locked.text')}
        action={{
          label: t('common.locked.action'),
          onPress: () => navigation.navigate('Store'),
        }}
      />
    </Screen>
  );
};
