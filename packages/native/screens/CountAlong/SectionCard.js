import { nameOfPlace, nextPlaceOf, placeOf } from '@unocho/core/counting';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Layout';
import { FONTS, RADIUS } from '../../config/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import { useCountAlong } from '../../stores/countAlong/state';
import { ShortPhraseWarning } from './ShortPhraseWarning';

// A name with less of the window than this for each letter takes smaller type.
const WIDTH_PER_LETTER = 28;
const SHADE = (
  <LinearGradient
    colors={['#00000000', '#00000055']}
    start={[0.2, 0]}
    end={[0.8, 1]}
    style={StyleSheet.absoluteFill}
  />
);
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
  progress: { flexShrink: 0 },
  bottom: { minHeight: type.heading.lineHeight, justifyContent: 'center' },
  next: { fontFamily: FONTS.regular },
}));

const useMostLetters = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale / WIDTH_PER_LETTER;
};

// The only part that changes on every beat.
const NextLine = ({ mostLetters }) => {
  const t = useTranslator();
  const styles = useStyles();
  const next = useCountAlong(useShallow(nextPlaceOf));
  const [before, after] = next
    ? t(next.key, { ...next, name: NAME }).split(NAME)
    : [];
  const usualVariant = useIsNarrow() ? 'strong' : 'heading';
  const variant = next?.name?.length > mostLetters ? 'label' : usualVariant;
  return (
    <AppText variant={variant} tone="onColor" style={styles.next}>
      {before}
      <AppText variant={variant} tone="onColor">
        {next?.name}
      </AppText>
      {after}
    </AppText>
  );
};

/** With `warns`, a short phrase is announced in place of what comes next. */
export const SectionCard = ({ warns }) => {
  const t = useTranslator();
  const styles = useStyles();
  const place = useCountAlong(useShallow(placeOf));
  const isWarning = useCountAlong(
    ({ position }) => warns && Boolean(position?.shortPhrase),
  );
  const { section } = place;
  const label = nameOfPlace(t, place);
  const progress =
    section &&
    t('count.eightOf', {
      eight: place.eight - section.startCount + 1,
      eights: section.endCount - section.startCount,
    });
  const mostLetters = useMostLetters();
  const isLarge = section && label.length <= mostLetters;
  // Alone, "2 of 8" could be taken for the count.
  const namesEight = section && label.length <= mostLetters * 0.65;

  return (
    <View style={[styles.card, section && { backgroundColor: section.color }]}>
      {section && SHADE}
      <Row justify="space-between" style={styles.top}>
        <AppText
          variant={isLarge ? 'title' : 'heading'}
          tone="onColor"
          numberOfLines={1}
          style={isLarge && styles.name}>
          {label}
        </AppText>
        <AppText variant="note" tone="onColor" style={styles.progress}>
          {namesEight ? t('count.whichEight', { progress }) : progress}
        </AppText>
      </Row>
      <View style={styles.bottom}>
        {isWarning ? (
          <ShortPhraseWarning isInCard />
        ) : (
          <NextLine mostLetters={mostLetters} />
        )}
      </View>
    </View>
  );
};
