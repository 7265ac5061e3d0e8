import { View } from 'react-native';
import { PILL } from '../config/theme';
import { useTheme } from '../hooks/useTheme';

/** Stands where the count goes while there is none. The font's own dot is square. */
export const RestDot = ({ size, tone }) => {
  const backgroundColor = useTheme().colors[tone];
  return (
    <View
      style={{ width: size, height: size, borderRadius: PILL, backgroundColor }}
    />
  );
};
