import Watch from 'lucide-react-native/icons/watch';
import { useTranslator } from '../hooks/useTranslator';
import { useWatchStatus } from '../hooks/useWatchStatus';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

/** Says that a paired watch is not getting the count. */
export const WatchNotice = ({ tone = 'warning', style }) => {
  const t = useTranslator();
  const status = useWatchStatus();
  if (status !== 'waiting' && status !== 'lost') return null;
  return (
    <Row role="status" gap={6} justify="center" style={style}>
      <Icon as={Watch} tone={tone} size={16} />
      <AppText variant="note" tone={tone}>
        {t(`watch.${status}`)}
      </AppText>
    </Row>
  );
};
