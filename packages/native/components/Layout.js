import { StyleSheet, View } from 'react-native';
import { GAP } from '../config/theme';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  fills: { flex: 1, minWidth: 0 },
});

export const Column = ({ gap = GAP, rowGap = gap, fills, style, ...props }) => (
  <View
    style={[{ columnGap: gap, rowGap }, fills && styles.fills, style]}
    {...props}
  />
);

export const Row = ({ wraps, justify, style, ...props }) => (
  <Column
    style={[
      styles.row,
      wraps && styles.wraps,
      { justifyContent: justify },
      style,
    ]}
    {...props}
  />
);
