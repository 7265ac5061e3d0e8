import { COUNTS } from '@unocho/core/beats';
import { range } from '@unocho/core/numbers';
import { targetCounts } from '@unocho/core/training';
import { Fragment } from 'react';
import { Text, View } from 'react-native';
import { FONTS, PILL } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Row } from '../Layout';

const useStyles = themedStyles(({ colors }) => ({
  strip: { width: '100%', maxWidth: 360 },
  count: {
    flex: 3,
    aspectRatio: 1,
    borderRadius: PILL,
    borderWidth: 1,
    borderColor: colors.line,
    alignItems: 'center',
    justifyContent: 'center',
  },
  and: { flex: 1.25, aspectRatio: 1, borderRadius: PILL },
  rest: { backgroundColor: colors.line, transform: [{ scale: 0.35 }] },
  target: { borderColor: colors.button, backgroundColor: colors.button },
  unheard: {
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.selected,
  },
  number: { fontFamily: FONTS.extraBold, fontSize: 12, color: colors.note },
  targetNumber: { color: colors.onColor },
  unheardNumber: { color: colors.accentText },
}));

/** An eight and its "ands", with those that a round taps on filled in. */
export const TargetStrip = (round) => {
  const styles = useStyles();
  const targets = targetCounts(round);
  const look = round.mode === 'silent' ? 'unheard' : 'target';
  return (
    <Row aria-hidden gap={1} style={styles.strip}>
      {range(COUNTS).map((index) => {
        const isTarget = targets.includes(index + 1);
        const isAndTarget = targets.includes(index + 1.5);
        return (
          <Fragment key={index}>
            <View style={[styles.count, isTarget && styles[look]]}>
              <Text
                allowFontScaling={false}
                style={[styles.number, isTarget && styles[`${look}Number`]]}>
                {index + 1}
              </Text>
            </View>
            <View
              style={[styles.and, styles[isAndTarget ? 'target' : 'rest']]}
            />
          </Fragment>
        );
      })}
    </Row>
  );
};
