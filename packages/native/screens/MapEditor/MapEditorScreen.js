import { misnamedIn, overlapsIn } from '@unocho/core/sections';
import { withSections } from '@unocho/core/songs';
import Plus from 'lucide-react-native/icons/plus';
import { AppText } from '../../components/AppText';
import { Notice, ProblemNotice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { songScreen } from '../../components/song/songScreen';
import { UndoRedo } from '../../components/UndoRedo';
import { useAction } from '../../hooks/useAction';
import { useAwake } from '../../hooks/useAwake';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSaveMap } from '../../hooks/useSaveMap';
import { useTranslator } from '../../hooks/useTranslator';
import { NameNotice, OverlapFooter } from './FaultNotices';
import { SectionCard } from './SectionCard';
import { SuggestButton, SuggestionNotice } from './Suggestions';
import { Timeline } from './Timeline/Timeline';
import { Transport } from './Transport';
import { useDraft } from './useDraft';
import { useEditorPlayback } from './useEditorPlayback';

const MapEditor = ({ song, navigation }) => {
  const t = useTranslator();
  const draft = useDraft(song);
  const playback = useEditorPlayback(song, draft.reach);
  const { edit } = draft;
  const allowLeaving = useLeaveGuard(draft.isChanged);
  useAwake();

  const overlaps = overlapsIn(draft.sections);
  const misnamed = misnamedIn(draft.sections);
  // The selected section's own field says what is wrong with its name.
  const unseen = misnamed.find((section) => section !== draft.selected);

  const saveMap = useSaveMap(song);
  const save = useAction(async () => {
    if (!(await saveMap((stored) => withSections(stored, draft.sections))))
      return;
    allowLeaving();
    navigation.popTo('SongDetail', { songId: song.id });
  });

  const footer = (
    <>
      {misnamed.length > 0 && (
        <AppText
          variant="note"
          tone="danger"
          isCentred
          style={{ marginVertical: -6 }}>
          {t('editor.misnamed.blocks')}
        </AppText>
      )}
      <ProblemNotice error={save.error} />
      <PillButton
        label={t('editor.save')}
        isBusy={save.isBusy}
        isDisabled={misnamed.length > 0}
        onPress={save.run}
      />
    </>
  );

  return (
    <Screen
      isWide
      title={t('songs.detail.editMap')}
      actions={<UndoRedo {...draft.history} />}
      footer={
        overlaps.length ? (
          <OverlapFooter overlaps={overlaps} draft={draft} />
        ) : (
          footer
        )
      }>
      <Timeline song={song} draft={draft} playback={playback} />
      <Transport song={song} playback={playback} edit={edit} />
      <SuggestionNotice draft={draft} />
      {draft.selected ? (
        <SectionCard song={song} draft={draft} />
      ) : (
        <Notice text={t('editor.empty')} />
      )}
      {unseen && <NameNotice song={song} section={unseen} edit={edit} />}
      <PillButton
        kind="outline"
        icon={Plus}
        label={t('editor.add')}
        onPress={() => edit({ type: 'add', ms: playback.player.heardAt() })}
      />
      {song.fileUri && <SuggestButton song={song} edit={edit} />}
    </Screen>
  );
};

export const MapEditorScreen = songScreen(MapEditor, {
  needsBeats: true,
  needsOwnSong: true,
});
