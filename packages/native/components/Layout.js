import { StyleSheet, View } from 'react-native';
import { GAP } from '../config/theme';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  fills: { flex: 1, minWidth: 0 },
});

// On web, a style from a sheet is a class, which costs less than an inline one.
const spacings = {};
const spacingOf = (columnGap, rowGap, justifyContent) =>
  (spacings[`${columnGap} ${rowGap} ${justifyContent}`] ??= StyleSheet.create({
    spacing: { columnGap, rowGap, justifyContent },
  }).spacing);

const boxOf = (
  base,
  { gap = GAP, rowGap = gap, justify, fills, wraps, style, ...props },
) => (
  <View
    style={[
      base,
      spacingOf(gap, rowGap, justify),
      fills && styles.fills,
      wraps && styles.wraps,
      style,
    ]}
    {...props}
  />
);

export const Column = (props) => boxOf(null, props);

export const Row = (props) => boxOf(styles.row, props);
