import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { PILL } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';

const useStyles = themedStyles(({ colors }) => ({
  whole: {
    borderRadius: PILL,
    overflow: 'hidden',
    backgroundColor: colors.selected,
  },
  passed: { height: 8, backgroundColor: colors.accent },
}));

export const PathSummary = ({ dance, steps }) => {
  const t = useTranslator();
  const styles = useStyles();
  const passed = steps.filter(({ isPassed }) => isPassed).length;
  const total = steps.length;
  return (
    <Card gap={10}>
      <Row justify="space-between">
        <AppText role="heading" aria-level={2} variant="strong">
          {t(`learn.path.titles.${dance}`)}
        </AppText>
        <AppText variant="note" tone="note">
          {t('learn.path.passed', { passed, total })}
        </AppText>
      </Row>
      <View aria-hidden style={styles.whole}>
        <View
          style={[styles.passed, { width: `${(100 * passed) / total}%` }]}
        />
      </View>
      {passed === total && (
        <AppText variant="note" tone="note">
          {t('learn.path.finished')}
        </AppText>
      )}
    </Card>
  );
};
