import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../hooks/useTheme';
import { useIsLeaving } from '../stores/transition';

const useStyles = themedStyles(({ colors }) => ({
  // A browser runs this off the thread that is drawing the next screen.
  veil: {
    position: 'absolute',
    inset: 0,
    opacity: 0.7,
    backgroundColor: colors.page,
    animationKeyframes: { from: { opacity: 0.25 } },
    animationDuration: '200ms',
  },
}));

/** Fades the screen in front, once `changeScreen` has been called. */
export const FadeOut = memo(() => {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    useIsLeaving((isLeaving) => isLeaving && isFocused) && (
      <View style={styles.veil} />
    )
  );
});
