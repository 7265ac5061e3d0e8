import { Text } from 'react-native';
import { useTheme } from '../hooks/useTheme';

// Type that is large already has less room, and less need, to grow.
const MOST_GROWTH = { display: 1.2, title: 1.5, heading: 1.6 };

/** `variant` names a style of the type scale, and `tone` a theme colour. */
export const AppText = ({
  variant = 'body',
  tone = 'text',
  isCentred,
  style,
  ...props
}) => {
  const { type, colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MOST_GROWTH[variant] ?? 2}
      style={[
        type[variant],
        { color: colors[tone], flexShrink: 1 },
        isCentred && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
};
