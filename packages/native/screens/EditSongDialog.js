import { checkForm, SongFormSchema } from '@unocho/core/songs';
import { useState } from 'react';
import { PillButton } from '../components/PillButton';
import { Screen } from '../components/Screen';
import { SongDetailsFields } from '../components/song/SongDetailsFields';
import { songScreen } from '../components/song/songScreen';
import { afterPaint } from '../device/afterPaint';
import { useAction } from '../hooks/useAction';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useTranslator } from '../hooks/useTranslator';
import { saveSong } from '../stores/songs';

const EditSong = ({ song, navigation }) => {
  const t = useTranslator();
  const [changes, setChanges] = useState(null);
  const details = { ...song, ...changes };
  const { values, errors } = checkForm(SongFormSchema, details);
  const allowLeaving = useLeaveGuard(changes !== null);
  const save = useAction(async () => {
    await afterPaint();
    await saveSong({ ...song, ...values });
    allowLeaving();
    navigation.popTo('SongDetail', { songId: song.id });
  });
  return (
    <Screen
      title={t('songs.detail.editDetails')}
      footer={
        <PillButton
          label={t('common.save')}
          isBusy={save.isBusy}
          isDisabled={!values}
          onPress={save.run}
        />
      }>
      <SongDetailsFields
        details={details}
        errors={errors}
        onChange={(change) => setChanges({ ...changes, ...change })}
      />
    </Screen>
  );
};

export const EditSongDialog = songScreen(EditSong, { needsOwnSong: true });
