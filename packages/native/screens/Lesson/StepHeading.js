import { range } from '@unocho/core/numbers';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { PILL } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';

const useStyles = themedStyles(({ colors }) => ({
  steps: { marginBottom: 10 },
  step: {
    flex: 1,
    height: 6,
    borderRadius: PILL,
    backgroundColor: colors.line,
  },
  reached: { backgroundColor: colors.accent },
}));

/** A page's title, under a bar that shows it as step `index` of `total`. */
export const StepHeading = ({ index, total, caption, title }) => {
  const styles = useStyles();
  return (
    <Column gap={4} aria-live="polite">
      <Row aria-hidden gap={4} style={styles.steps}>
        {range(total).map((step) => (
          <View
            key={step}
            style={[styles.step, step <= index && styles.reached]}
          />
        ))}
      </Row>
      <AppText variant="capitals" tone="note">
        {caption}
      </AppText>
      <AppText role="heading" aria-level={2} variant="title">
        {title}
      </AppText>
    </Column>
  );
};
