import { MAX_LATENCY_MS } from '@unocho/core/calibration';
import Headphones from 'lucide-react-native/icons/headphones';
import { Notice } from '../../components/Notice';
import { useTranslator } from '../../hooks/useTranslator';
import { showMessage } from '../../stores/dialogs';
import { setLatency } from '../../stores/trainer';

/** Offers to keep a steady delay in the taps as the device's calibration. */
export const DelayOffer = ({ marking: { draft, lateMs } }) => {
  const t = useTranslator();
  const latencyMs = draft.latencyMs + lateMs;
  if (lateMs <= 0 || latencyMs > MAX_LATENCY_MS) return null;
  const keep = () => {
    setLatency(latencyMs);
    showMessage(t('marker.delay.kept', { ms: latencyMs }));
  };
  return (
    <Notice
      icon={Headphones}
      text={t('marker.delay.text', { ms: lateMs })}
      action={{ label: t('marker.delay.keep'), onPress: keep }}
    />
  );
};
