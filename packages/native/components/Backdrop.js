import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { Touchable } from './Touchable';

const DIMMING = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 200,
};

const styles = StyleSheet.create({
  dimming: {
    position: 'absolute',
    inset: 0,
    backgroundColor: '#17171780',
    pointerEvents: 'auto',
  },
  target: { flex: 1, cursor: 'auto' },
});

/**
 * Darkens the app behind a sheet or a dialog, and takes a press beside it.
 * gluestack's own would close it at the second half of a double tap.
 */
export const Backdrop = ({ onPress }) => (
  <Animated.View aria-hidden style={[styles.dimming, DIMMING]}>
    <Touchable
      role="none"
      tabIndex={-1}
      onPress={onPress}
      style={styles.target}
    />
  </Animated.View>
);
