import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MOVING } from '../../config/motion';
import { themedStyles } from '../../hooks/useTheme';

const useStyles = themedStyles(({ colors }) => ({
  // As wide as the picture and slid along it, so that moving needs no layout.
  slide: {
    ...MOVING,
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: '100%',
    width: '100%',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  line: {
    position: 'absolute',
    left: '100%',
    width: 4,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
}));

/** An upright line, a `share` (a shared value) of the way across its parent. */
export const Playhead = ({ share, style }) => {
  const styles = useStyles();
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(share.get() * 100).toFixed(4)}%` }],
  }));
  return (
    <Animated.View style={[styles.slide, slid]}>
      <View style={[styles.line, style]} />
    </Animated.View>
  );
};
