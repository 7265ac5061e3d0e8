import Timer from 'lucide-react-native/icons/timer';
import { GRADIENTS } from '../../config/theme';

/**
 * What a `TapPad` shows until a song in another app has been started on the
 * countdown, and null from then on. `ms` is the time in the song, or null
 * before Start.
 */
export const countdownPad = (t, ms, onStart) => {
  if (ms === null) {
    return {
      gradient: GRADIENTS.bright,
      icon: Timer,
      title: t('link.countdown.start'),
      titleVariant: 'display',
      hint: t('link.countdown.startHint'),
      onTap: onStart,
    };
  }
  if (ms >= 0) return null;
  return {
    gradient: GRADIENTS.deep,
    icon: null,
    title: String(Math.ceil(-ms / 1000)),
    titleVariant: 'display',
    hint: t('link.countdown.hint'),
    onTap: () => {},
  };
};
