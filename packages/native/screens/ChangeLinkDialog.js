import { useState } from 'react';
import { Notice, ProblemNotice } from '../components/Notice';
import { PillButton } from '../components/PillButton';
import { Screen } from '../components/Screen';
import { checkLink, LinkField } from '../components/song/LinkField';
import { songScreen } from '../components/song/songScreen';
import { useAction } from '../hooks/useAction';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useTranslator } from '../hooks/useTranslator';
import { changeLink } from '../stores/sharing/changeSource';

const ChangeLink = ({ song, navigation }) => {
  const t = useTranslator();
  const [typed, setTyped] = useState(null);
  const pasted = typed ?? song.link ?? '';
  const { link, error } = checkLink(pasted);
  const allowLeaving = useLeaveGuard(Boolean(typed));
  const save = useAction(async () => {
    if (!(await changeLink(song, link))) return;
    allowLeaving();
    navigation.popTo('SongDetail', { songId: song.id });
  });
  const footer = (
    <>
      <ProblemNotice error={save.error} />
      <PillButton
        label={t('common.save')}
        isBusy={save.isBusy}
        isDisabled={!link}
        onPress={save.run}
      />
    </>
  );
  return (
    <Screen title={t(`songs.source.${song.source}.toLink`)} footer={footer}>
      <LinkField
        link={link}
        error={pasted ? error : null}
        value={pasted}
        onChangeText={setTyped}
      />
      {song.beatMap && <Notice text={t('songs.source.keepsMap')} />}
      {song.fileUri && (
        <Notice kind="warning" text={t('songs.source.removesAudio')} />
      )}
    </Screen>
  );
};

export const ChangeLinkDialog = songScreen(ChangeLink, { needsOwnSong: true });
