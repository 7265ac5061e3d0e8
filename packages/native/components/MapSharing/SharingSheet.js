import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import { useSharingSheet } from '../../stores/sharing/sheets';
import { ListRow } from '../ListRow';
import { Notice, ProblemNotice } from '../Notice';
import { PillButton } from '../PillButton';
import { ProgressBar } from '../ProgressBar';
import { Sheet } from '../Sheet';
import { ClashChoices } from './ClashChoices';
import { FoundAudio } from './FoundAudio';

const Listening = ({ title, names, done, answer }) => {
  const t = useTranslator();
  const { colors } = useTheme();
  const total = names.length;
  const number = Math.min(done + 1, total);
  return (
    <>
      <ListRow
        lines={2}
        leading={<ActivityIndicator aria-hidden color={colors.accent} />}
        title={names[number - 1]}
        note={
          total > 1
            ? t('sharing.listening.progress', { number, total })
            : t('sharing.listening.moment')
        }
      />
      {total > 1 && <ProgressBar label={title} share={done / total} />}
      <PillButton
        kind="outline"
        label={t('common.cancel')}
        onPress={() => answer(null)}
      />
    </>
  );
};

const Failure = ({ error, canRetry, answer }) => {
  const t = useTranslator();
  return (
    <>
      <ProblemNotice error={error} />
      {canRetry && (
        <PillButton
          label={t('sharing.import.another')}
          onPress={() => answer(true)}
        />
      )}
    </>
  );
};

const Misfit = ({ text, answer }) => {
  const t = useTranslator();
  return (
    <>
      <Notice kind="warning" text={text} />
      <PillButton
        kind="outline"
        label={t('songs.audio.use')}
        onPress={() => answer('use')}
      />
      <PillButton
        label={t('sharing.import.another')}
        onPress={() => answer('another')}
      />
    </>
  );
};

/** Draws whatever stores/sharing asks the user, or tells them. */
export const SharingSheet = () => {
  const { sheet } = useSharingSheet();
  if (!sheet) return null;
  const Content = {
    listening: Listening,
    failed: Failure,
    misfit: Misfit,
    clash: ClashChoices,
    found: FoundAudio,
  }[sheet.kind];
  return (
    <Sheet title={sheet.title} onClose={() => sheet.answer(null)}>
      <Content key={sheet.id} {...sheet} />
    </Sheet>
  );
};
