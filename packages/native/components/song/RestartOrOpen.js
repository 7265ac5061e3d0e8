import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useTranslator } from '../../hooks/useTranslator';
import { PillButton } from '../PillButton';

/** Opens the song in its music app, or once a countdown has begun, calls that off. */
export const RestartOrOpen = ({ song, countdown }) => {
  const t = useTranslator();
  const openLink = useOpenLink(song);
  const isWaiting = countdown.ms === null;
  const restart = {
    icon: RotateCcw,
    label: t('link.countdown.restart'),
    isDisabled: isWaiting,
    onPress: countdown.reset,
  };
  return (
    <PillButton kind="outline" {...((isWaiting && openLink) || restart)} />
  );
};
