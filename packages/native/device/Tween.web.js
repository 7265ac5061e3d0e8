import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

export const Tween = ({
  trigger,
  opacity = 1,
  scale = 1,
  durationMs,
  ...props
}) => {
  const element = useRef();
  useLayoutEffect(() => {
    element.current.animate(
      { opacity: [opacity, 1], transform: [`scale(${scale})`, 'none'] },
      { duration: durationMs, easing: 'ease-out' },
    );
  }, [trigger, opacity, scale, durationMs]);
  return <View ref={element} {...props} />;
};
