import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { PILL } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';

const useStyles = themedStyles(({ colors }) => ({
  tabs: { alignItems: 'stretch', marginVertical: -8 },
  tab: { flex: 1, gap: 5, paddingTop: 8 },
  bar: { height: 4, borderRadius: PILL, backgroundColor: colors.line },
  reached: { backgroundColor: colors.accent },
}));

export const StepTabs = ({ steps, step, canGoOn, onChoose }) => {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <Row role="tablist" gap={5} style={styles.tabs}>
      {steps.map((each, index) => (
        <Touchable
          key={each}
          role="tab"
          label={t(`marker.steps.${each}`)}
          aria-selected={each === step}
          isDisabled={index > 0 && !canGoOn}
          onPress={() => onChoose(each)}
          style={styles.tab}>
          <View
            style={[styles.bar, index <= steps.indexOf(step) && styles.reached]}
          />
          <AppText
            maxFontSizeMultiplier={1.3}
            variant={each === step ? 'label' : 'note'}
            tone={each === step ? 'text' : 'note'}>
            {t(`marker.steps.${each}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
};
