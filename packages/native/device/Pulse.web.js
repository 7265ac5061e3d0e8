import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// Reanimated would add a style rule for each pulse, which costs a frame.
export const Pulse = ({ trigger, scale, durationMs, children }) => {
  const element = useRef();
  useLayoutEffect(() => {
    element.current.animate(
      { transform: [`scale(${scale})`, 'none'] },
      { duration: durationMs, easing: 'ease-out' },
    );
  }, [trigger, scale, durationMs]);
  return <View ref={element}>{children}</View>;
};
