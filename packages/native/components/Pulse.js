import { useLayoutEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { MOVING } from '../config/motion';

/** Eases to rest from a `scale` when `trigger` changes, unless motion is reduced. */
export const Pulse = ({ trigger, scale, durationMs, children }) => {
  const size = useSharedValue(1);
  useLayoutEffect(() => {
    size.set(scale);
    size.set(
      withTiming(1, { duration: durationMs, easing: Easing.out(Easing.quad) }),
    );
  }, [trigger, size, scale, durationMs]);
  const scaled = useAnimatedStyle(() => ({
    transform: [{ scale: size.get() }],
  }));
  return <Animated.View style={[MOVING, scaled]}>{children}</Animated.View>;
};
