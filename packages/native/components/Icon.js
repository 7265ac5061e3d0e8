import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';

// In a browser, a drawing would otherwise shrink, and lie under the views beside it.
const styles = StyleSheet.create({
  icon: { flexShrink: 0, position: 'relative' },
});

/** A lucide icon in a theme colour. What holds it carries the label. */
export const Icon = ({ as: Drawing, tone = 'text', size = 22, isFilled }) => {
  const color = useTheme().colors[tone];
  const fill = isFilled ? color : 'none';
  return <Drawing size={size} color={color} fill={fill} style={styles.icon} />;
};
