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
  (spacings[[columnGap, rowGap, justifyContent]] ??= StyleSheet.create({
    spacing: { columnGap, rowGap, justifyContent },
  }).spacing);

export const Column = ({
  gap = GAP,
  rowGap = gap,
  justify,
  fills,
  style,
  ...props
}) => (
  <View
    style={[spacingOf(gap, rowGap, justify), fills && styles.fills, style]}
    {...props}
  />
);

export const Row = ({ wraps, style, ...props }) => (
  <Column style={[styles.row, wraps && styles.wraps, style]} {...props} />
);
