import { clamp, range } from '@unocho/core/numbers';
import { View } from 'react-native';
import { PILL } from '../../config/theme';
import { useFrameValue } from '../../hooks/useFrameValue';
import { themedStyles } from '../../hooks/useTheme';
import { Row } from '../Layout';

// About a step for every two points, so that most frames draw nothing.
const STEPS = 200;

const useStyles = themedStyles(({ colors }) => ({
  part: {
    flex: 1,
    height: 6,
    borderRadius: PILL,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  played: { height: '100%', backgroundColor: colors.accent },
}));

/** How much has been played, as a bar in equal parts. */
export const PlayedBar = ({ parts = 1, readShare }) => {
  const styles = useStyles();
  const share = useFrameValue(
    () => Math.round(clamp(readShare(), 0, 1) * STEPS) / STEPS,
  );
  const widthOf = (part) => `${100 * clamp(share * parts - part, 0, 1)}%`;
  return (
    <Row aria-hidden gap={4}>
      {range(parts).map((part) => (
        <View key={part} style={styles.part}>
          <View style={[styles.played, { width: widthOf(part) }]} />
        </View>
      ))}
    </Row>
  );
};
