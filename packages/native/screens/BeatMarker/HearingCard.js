import { draftFromProposal, hasOne, isTapped } from '@unocho/core/marking';
import { joinFacts } from '@unocho/core/songs';
import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { PillButton } from '../../components/PillButton';
import { progressProps } from '../../components/ProgressBar';
import { GRADIENTS, RADIUS, TOUCH } from '../../config/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useIsShort } from '../../hooks/useIsShort';
import { useTheme } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 11,
    paddingLeft: 14,
    borderRadius: RADIUS,
  },
  short: { paddingVertical: 6, paddingRight: 8 },
  action: { minHeight: TOUCH, justifyContent: 'center' },
  spinner: { width: TOUCH },
});

const CARD_OF_VERDICT = { sure: 'agrees', differs: 'differs', unheard: 'line' };

// What the card says, and what its button does.
const offerOf = (t, { song, playback, marking, goTo, listenAt }) => {
  const { draft, analysis, verdict, question, edit } = marking;
  const { proposal, isBusy } = analysis;
  if (isTapped(draft) && hasOne(draft)) {
    if (isBusy) return { name: 'following' };
    const onPress = () => {
      goTo('check');
      listenAt(question?.atMs ?? playback.player.heardAt());
    };
    return { name: CARD_OF_VERDICT[verdict] ?? 'unsure', onPress };
  }
  if (!proposal) return { name: isBusy ? 'listening' : 'nothing' };
  const { beatMap, oneStatus, sureOf, sections, tellingMs } = proposal;
  const count = song.sections.length ? 0 : sections.length;
  const guess = sureOf.beat ? 'beat' : 'guess';
  return {
    name: oneStatus === 'sure' ? 'one' : guess,
    facts: joinFacts(
      t('common.bpm', { bpm: Math.round(beatMap.bpm) }),
      count > 0 && t('marker.hearing.sections', { count }),
    ),
    onPress: () => {
      if (!draft.proposal) edit(() => draftFromProposal(proposal));
      goTo('check');
      listenAt(tellingMs, beatMap);
    },
  };
};

/**
 * What Unocho hears in a file song: its own count, and later how the dancer's 1
 * compares. It keeps one height throughout, so the pad below it never moves.
 */
export const HearingCard = (parts) => {
  const t = useTranslator();
  const { colors } = useTheme();
  const isShort = useIsShort();
  const isNarrow = useIsNarrow();
  const { isBusy, progress } = parts.marking.analysis;
  const { name, facts, onPress } = offerOf(t, parts);
  const title = t(`marker.hearing.${name}.title`);
  return (
    <LinearGradient
      colors={GRADIENTS.deep}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.card, isShort && styles.short]}>
      <Column fills gap={0} aria-live="polite">
        <AppText
          variant={isNarrow ? 'label' : 'strong'}
          tone="onColor"
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}>
          {title}
        </AppText>
        <AppText
          variant="note"
          tone="onColorNote"
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}>
          {facts ?? t(`marker.hearing.${name}.note`)}
        </AppText>
      </Column>
      <View style={styles.action}>
        {isBusy && (
          <ActivityIndicator
            {...progressProps(title, progress)}
            color={colors.onColor}
            style={styles.spinner}
          />
        )}
        {onPress && (
          <PillButton
            isSmall
            kind="white"
            label={t('marker.hearing.hear')}
            onPress={onPress}
          />
        )}
      </View>
    </LinearGradient>
  );
};
