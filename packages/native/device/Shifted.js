import { useImperativeHandle } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

/** A view that `ref.current.shiftTo(share)` moves along its width, with no render. */
export const Shifted = ({ ref, style, children }) => {
  const share = useSharedValue(0);
  useImperativeHandle(ref, () => ({ shiftTo: (to) => share.set(to) }), [share]);
  const shift = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(share.get() * 100).toFixed(2)}%` }],
  }));
  return <Animated.View style={[style, shift]}>{children}</Animated.View>;
};
