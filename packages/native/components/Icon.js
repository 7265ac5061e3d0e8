import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';

/** A lucide icon in a theme colour. What holds it carries the label. */
export const Icon = memo(
  ({ as: Drawing, tone = 'text', size = 22, isFilled }) => {
    const color = useTheme().colors[tone];
    return (
      <View aria-hidden>
        <Drawing size={size} color={color} fill={isFilled ? color : 'none'} />
      </View>
    );
  },
);
