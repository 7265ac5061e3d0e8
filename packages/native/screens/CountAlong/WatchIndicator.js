import Watch from 'lucide-react-native/icons/watch';
import { HeaderAction } from '../../components/IconButton';
import { useTranslator } from '../../hooks/useTranslator';
import { useWatchStatus } from '../../hooks/useWatchStatus';
import { showMessage } from '../../stores/dialogs';

export const WatchIndicator = () => {
  const t = useTranslator();
  if (useWatchStatus() !== 'connected') return null;
  return (
    <HeaderAction
      icon={Watch}
      label={t('watch.following')}
      onPress={() => showMessage(t('watch.following'))}
    />
  );
};
