import { describeError } from '@unocho/core/problems';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Check from 'lucide-react-native/icons/check';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { useTranslator } from '../../hooks/useTranslator';

/** How far the analysis of a file song has come, or why there is none. */
export const FollowStatus = ({ marking: { draft, follower } }) => {
  const t = useTranslator();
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
        <ProgressBar
          label={text}
          share={progress}
          height={4}
          style={{ width: 56 }}
        />
      )}
    </Row>
  );
};
