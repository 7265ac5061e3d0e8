import { COUNTS, isStrongCount } from '@unocho/core/beats';
import { range } from '@unocho/core/numbers';
import { Text, View } from 'react-native';
import { FONTS, PILL } from '../config/theme';
import { themedStyles } from '../hooks/useTheme';
import { Row } from './Layout';

const useStyles = themedStyles(({ colors }) => ({
  dot: {
    width: 32,
    flexShrink: 1,
    aspectRatio: 1,
    borderRadius: PILL,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  strong: { width: 42, borderColor: colors.accent },
  secondBar: { marginLeft: 8 },
  lit: { borderColor: colors.button, backgroundColor: colors.button },
  number: { fontFamily: FONTS.extraBold, fontSize: 14, color: colors.note },
  strongNumber: { fontSize: 17 },
  litNumber: { color: colors.onColor },
}));

const Dot = ({ count, isLit }) => {
  const styles = useStyles();
  const isStrong = isStrongCount(count);
  return (
    <View
      style={[
        styles.dot,
        isStrong && styles.strong,
        count === 5 && styles.secondBar,
        isLit && styles.lit,
      ]}>
      <Text
        allowFontScaling={false}
        style={[
          styles.number,
          isStrong && styles.strongNumber,
          isLit && styles.litNumber,
        ]}>
        {count}
      </Text>
    </View>
  );
};

/** The counts in a row, 1 and 5 larger, with the current one lit. */
export const CountDots = ({ count, length = COUNTS, label }) => (
  <Row
    gap={6}
    justify="center"
    {...(label
      ? { accessible: true, role: 'img', 'aria-label': label }
      : { 'aria-hidden': true })}>
    {range(length).map((index) => (
      <Dot key={index} count={index + 1} isLit={index + 1 === count} />
    ))}
  </Row>
);
