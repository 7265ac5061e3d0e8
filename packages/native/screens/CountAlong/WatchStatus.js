import Watch from 'lucide-react-native/icons/watch';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { HeaderAction } from '../../components/IconButton';
import { Row } from '../../components/Layout';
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

export const WatchNotice = () => {
  const t = useTranslator();
  if (useWatchStatus() !== 'lost') return null;
  return (
    <Row role="status" gap={6} justify="center">
      <Icon as={Watch} tone="warning" size={16} />
      <AppText variant="note" tone="warning">
        {t('watch.lost')}
      </AppText>
    </Row>
  );
};
