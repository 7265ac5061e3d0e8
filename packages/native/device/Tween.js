import Animated from 'react-native-reanimated';

const styleOf = ({ opacity = 1, scale = 1 }) => ({
  opacity,
  transform: [{ scale }],
});

/**
 * Eases to rest from an `opacity` or a `scale`, each time `trigger` changes. It
 * runs off the JavaScript thread, so a busy moment cannot make it stutter.
 */
export const Tween = ({
  trigger,
  opacity,
  scale,
  durationMs,
  style,
  children,
}) => (
  <Animated.View
    key={trigger}
    style={[
      style,
      {
        animationName: { from: styleOf({ opacity, scale }), to: styleOf({}) },
        animationDuration: durationMs,
        animationTimingFunction: 'ease-out',
      },
    ]}>
    {children}
  </Animated.View>
);
