import { clamp, range } from '@unocho/core/numbers';
import { View } from 'react-native';
import { PILL } from '../config/theme';
import { themedStyles } from '../hooks/useTheme';
import { Row } from './Layout';

const useStyles = themedStyles(({ colors }) => ({
  part: {
    flex: 1,
    borderRadius: PILL,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  filled: { backgroundColor: colors.accent },
}));

/** What tells a screen reader that a view shows progress. */
export const progressProps = (label, share) => ({
  accessible: true,
  role: 'progressbar',
  'aria-label': label,
  'aria-valuemin': 0,
  'aria-valuemax': 100,
  'aria-valuenow': Math.floor(share * 100),
});

/** A bar in equal `parts`, filled to `share`. With no label it is decoration. */
export const ProgressBar = ({ label, share, parts = 1, height = 6, style }) => {
  const styles = useStyles();
  const widthOf = (part) => `${100 * clamp(share * parts - part, 0, 1)}%`;
  return (
    <Row
      gap={4}
      style={style}
      {...(label ? progressProps(label, share) : { 'aria-hidden': true })}>
      {range(parts).map((part) => (
        <View key={part} style={styles.part}>
          <View style={[styles.filled, { width: widthOf(part), height }]} />
        </View>
      ))}
    </Row>
  );
};
