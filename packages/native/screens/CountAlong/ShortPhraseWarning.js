import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PILL } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import { useCountAlong } from '../../stores/countAlong/state';

const useStyles = themedStyles(({ colors }) => ({
  warning: {
    alignSelf: 'center',
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: PILL,
    backgroundColor: colors.warningTint,
  },
  inCard: {
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: 0,
  },
}));

export const ShortPhraseWarning = ({ isInCard }) => {
  const t = useTranslator();
  const styles = useStyles();
  const text = useCountAlong(({ position }) => {
    if (!position?.shortPhrase) return null;
    const { counts, inCounts } = position.shortPhrase;
    const key = inCounts ? 'coming' : 'now';
    return t(`count.shortPhrase.${key}`, { count: counts });
  });
  return (
    text && (
      <View role="status" style={[styles.warning, isInCard && styles.inCard]}>
        <AppText
          variant={isInCard ? 'label' : 'strong'}
          tone="warning"
          isCentred>
          {text}
        </AppText>
      </View>
    )
  );
};
