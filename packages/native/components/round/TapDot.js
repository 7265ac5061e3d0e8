import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { TIMING_TONES } from './words';

/** A tap, centred on a place. One that is off the beat is hollow. */
export const TapDot = ({ timing, size, ...place }) => {
  const color = useTheme().colors[TIMING_TONES[timing]];
  return (
    <View
      style={{
        position: 'absolute',
        width: size,
        height: size,
        margin: -size / 2,
        borderRadius: size,
        borderWidth: 2,
        borderColor: color,
        backgroundColor: timing === 'off' ? 'transparent' : color,
        ...place,
      }}
    />
  );
};
