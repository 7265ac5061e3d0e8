import AudioLines from 'lucide-react-native/icons/audio-lines';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { describeError, Notice } from '../../components/Notice';
import { PILL } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';

const useStyles = themedStyles(({ colors }) => ({
  track: { width: 56, borderRadius: PILL, backgroundColor: colors.line },
  done: { height: 4, borderRadius: PILL, backgroundColor: colors.accent },
}));

/** How far the analysis of a file song has come, or why there is none. */
export const FollowStatus = ({ marking: { draft, follower } }) => {
  const t = useTranslator();
  const styles = useStyles();
  const { stage, isBusy, progress, problem } = follower;
  if (!stage || (draft.savedMap && !isBusy && !problem)) return null;
  if (problem) {
    const outcome = draft.savedMap ? 'noClick' : 'keptLine';
    const cause = describeError(t, problem);
    return (
      <Notice kind="warning" text={t(`marker.follow.${outcome}`, { cause })} />
    );
  }
  const text = t(`marker.follow.${stage}`);
  const percent = Math.round(progress * 100);
  return (
    <Row gap={8} justify="center">
      <Icon
        as={isBusy ? AudioLines : Check}
        tone={isBusy ? 'accent' : 'good'}
        size={16}
      />
      <AppText variant="note" tone="note">
        {text}
      </AppText>
      {isBusy && (
        <View
          accessible
          role="progressbar"
          aria-label={text}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}>
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      )}
    </Row>
  );
};
