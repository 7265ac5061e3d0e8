import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { MOVING } from './motion';

export const Shifted = ({ ref, style, children }) => {
  const element = useRef();
  useImperativeHandle(
    ref,
    () => ({
      shiftTo: (share) => {
        element.current.style.transform = `translateX(${share * 100}%)`;
      },
    }),
    [],
  );
  return (
    <View ref={element} style={[style, MOVING]}>
      {children}
    </View>
  );
};
