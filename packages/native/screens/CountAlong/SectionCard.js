import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Layout';
import { FONTS, RADIUS } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import { useCountAlong } from '../../stores/countAlongState';
import { describePlace } from './describePlace';

const SHADE = ['#00000000', '#00000055'];
// Marks where the name goes in a sentence. No text field can type it.
const NAME = '\0';

const useStyles = themedStyles(({ colors, type }) => ({
  card: {
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  // Both lines keep their height when empty, so that the number never moves.
  top: { minHeight: type.title.lineHeight * 1.25 },
  name: {
    fontSize: type.title.fontSize * 1.25,
    lineHeight: type.title.lineHeight * 1.25,
  },
  noName: { opacity: 0.8 },
  progress: { flexShrink: 0 },
  next: { fontFamily: FONTS.regular, minHeight: type.heading.lineHeight },
}));

export const SectionCard = () => {
  const t = useTranslator();
  const styles = useStyles();
  const { section, label, progress, next } = describePlace(t, useCountAlong());
  const [before, after] = next
    ? t('count.next', { ...next, name: NAME }).split(NAME)
    : [];

  return (
    <View style={[styles.card, section && { backgroundColor: section.color }]}>
      <LinearGradient
        colors={SHADE}
        start={[0.2, 0]}
        end={[0.8, 1]}
        style={StyleSheet.absoluteFill}
      />
      <Row justify="space-between" style={styles.top}>
        <AppText
          variant={section ? 'title' : 'heading'}
          tone="onColor"
          numberOfLines={1}
          style={section ? styles.name : styles.noName}>
          {label}
        </AppText>
        <AppText variant="note" tone="onColor" style={styles.progress}>
          {progress}
        </AppText>
      </Row>
      <AppText variant="heading" tone="onColor" style={styles.next}>
        {before}
        <AppText variant="heading" tone="onColor">
          {next?.name}
        </AppText>
        {after}
      </AppText>
    </View>
  );
};
