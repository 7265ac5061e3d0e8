import { StyleSheet, Text } from 'react-native';
import { themedStyles } from '../hooks/useTheme';

// Type that is large already has less room, and less need, to grow.
const MOST_GROWTH = { display: 1.2, title: 1.5, heading: 1.6 };

const useVariants = themedStyles(({ type }) => type);

const useTones = themedStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(colors).map(([tone, color]) => [tone, { color }]),
  ),
);

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});

/** `variant` names a style of the type scale, and `tone` a theme colour. */
export const AppText = ({
  variant = 'body',
  tone = 'text',
  isCentred,
  style,
  ...props
}) => {
  const variants = useVariants();
  const tones = useTones();
  return (
    <Text
      maxFontSizeMultiplier={MOST_GROWTH[variant] ?? 2}
      style={[
        styles.text,
        variants[variant],
        tones[tone],
        isCentred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
};
