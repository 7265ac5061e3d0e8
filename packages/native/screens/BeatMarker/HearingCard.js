import {
  draftFromProposal,
  hasOwnCount,
  hearingAdvice,
} from '@unocho/core/marking';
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

const describeProposal = (t, song, { beatMap, sections }) => {
  const count = song.sections.length ? 0 : sections.length;
  return joinFacts(
    t('common.bpm', { bpm: Math.round(beatMap.bpm) }),
    count > 0 && t('marker.hearing.sections', { count }),
  );
};

/**
 * What Unocho hears in a file song: its own count, and later how the dancer's 1
 * compares. It keeps one height throughout, so the pad below it never moves.
 */
export const HearingCard = ({ song, playback, marking, goTo, listenAt }) => {
  const t = useTranslator();
  const { colors } = useTheme();
  const isShort = useIsShort();
  const isNarrow = useIsNarrow();
  const { draft, question, analysis, edit } = marking;
  const { isBusy, progress } = analysis;
  const advice = `marker.hearing.${hearingAdvice(marking)}`;
  const title = t(`${advice}.title`);
  const offer = !hasOwnCount(draft) && analysis.proposal;
  const hear = () => {
    if (offer && !draft.proposal) edit(() => draftFromProposal(offer));
    goTo('check');
    if (offer) listenAt(offer.tellingMs, offer.beatMap);
    else listenAt(question?.atMs ?? playback.player.heardAt());
  };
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
          {offer ? describeProposal(t, song, offer) : t(`${advice}.note`)}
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
        {(offer || (hasOwnCount(draft) && !isBusy)) && (
          <PillButton
            isSmall
            kind="white"
            label={t('marker.hearing.hear')}
            onPress={hear}
          />
        )}
      </View>
    </LinearGradient>
  );
};
