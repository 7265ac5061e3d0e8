import { Text, View } from 'react-native';
import { FONTS, PILL } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Row } from '../Layout';

const BARS = [
  [1, 2, 3, 4],
  [5, 6, 7, 8],
];

const useStyles = themedStyles(({ colors }) => ({
  beat: { flex: 1 },
  ring: {
    width: 24,
    height: 24,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL,
  },
  marked: {
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.selected,
  },
  lit: { backgroundColor: colors.button },
  number: { fontFamily: FONTS.extraBold, fontSize: 13, color: colors.note },
  markedNumber: { color: colors.accentText },
  litNumber: { color: colors.onColor },
}));

/** The counts, each in line with the first slot of its beat in a `StrokeRow`. */
export const CountRuler = ({ slotsPerBeat, marks, litCount }) => {
  const styles = useStyles();
  const numberOf = (count) => {
    const [isMarked, isLit] = [marks.includes(count), count === litCount];
    return (
      <View key={count} style={styles.beat}>
        <View style={{ width: `${100 / slotsPerBeat}%` }}>
          <View
            style={[
              styles.ring,
              isMarked && styles.marked,
              isLit && styles.lit,
            ]}>
            <Text
              allowFontScaling={false}
              style={[
                styles.number,
                isMarked && styles.markedNumber,
                isLit && styles.litNumber,
              ]}>
              {count}
            </Text>
          </View>
        </View>
      </View>
    );
  };
  return (
    <Row aria-hidden gap={5}>
      {BARS.map((counts) => (
        <Row key={counts[0]} fills gap={0}>
          {counts.map(numberOf)}
        </Row>
      ))}
    </Row>
  );
};
