import Snail from 'lucide-react-native/icons/snail';

/** The props of the button for a slower try, or null when none is on offer. */
export const slowerButton = (t, bpm, onStart) =>
  bpm && {
    icon: Snail,
    label: t('learn.lesson.slower', { bpm }),
    onPress: () => onStart(bpm),
  };
