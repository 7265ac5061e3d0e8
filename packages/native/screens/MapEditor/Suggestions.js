import { danceOf } from '@unocho/core/dances';
import { suggestSections } from '@unocho/core/listening';
import { Problem } from '@unocho/core/problems';
import { runInSlices } from '@unocho/core/slices';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Notice, ProblemNotice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { useAction } from '../../hooks/useAction';
import { useTranslator } from '../../hooks/useTranslator';
import { loadSongOutline } from '../../playback';

export const SuggestButton = ({ song, edit }) => {
  const t = useTranslator();
  const listen = useAction(async () => {
    const { mono } = await loadSongOutline(song);
    const found = await runInSlices(
      suggestSections(mono, song.beatMap, danceOf(song.dance)),
    );
    if (!found.length) throw new Problem('editor.problems.nothingHeard');
    edit({ type: 'suggest', found });
  });
  return (
    <>
      <ProblemNotice error={listen.error} />
      <PillButton
        kind="outline"
        icon={Sparkles}
        label={t('editor.suggest.action')}
        isBusy={listen.isBusy}
        onPress={listen.run}
      />
    </>
  );
};

export const SuggestionNotice = ({ draft }) => {
  const t = useTranslator();
  const count = draft.suggested.length;
  if (!count) return null;
  const decline = () => draft.edit({ type: 'decline' });
  return (
    <Notice
      icon={Sparkles}
      text={t('editor.suggest.text', { count })}
      action={{ label: t('editor.suggest.decline'), onPress: decline }}
    />
  );
};
