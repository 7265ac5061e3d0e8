import Animated from 'react-native-reanimated';

/**
 * Shrinks from `scale` each time `trigger` changes. It runs off the JavaScript
 * thread, so a busy moment cannot make it stutter.
 */
export const Pulse = ({ trigger, scale, durationMs, children }) => (
  <Animated.View
    key={trigger}
    style={{
      animationName: {
        from: { transform: [{ scale }] },
        to: { transform: [{ scale: 1 }] },
      },
      animationDuration: durationMs,
      animationTimingFunction: 'ease-out',
    }}>
    {children}
  </Animated.View>
);
