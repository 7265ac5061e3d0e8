import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef, useState } from 'react';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Note } from '../../components/Note';
import { ProblemNotice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { LinkField } from '../../components/song/LinkField';
import { SongDetailsFields } from '../../components/song/SongDetailsFields';
import { afterPaint } from '../../device/afterPaint';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useTranslator } from '../../hooks/useTranslator';
import { addOwnSong } from '../../stores/ownSongs';
import { AudioField } from './AudioField';
import { SourcePicker } from './SourcePicker';
import { useSongForm } from './useSongForm';

export const AddSongScreen = ({ navigation }) => {
  const t = useTranslator();
  const scrollRef = useRef();
  const { input, change, choice, ...form } = useSongForm();
  const [hasTriedToSave, setTriedToSave] = useState(false);
  const errors = hasTriedToSave ? form.errors : {};
  const allowLeaving = useLeaveGuard(form.isStarted);

  const save = useAction(async () => {
    setTriedToSave(true);
    if (!form.song) return scrollRef.current?.scrollTo({ y: 0 });
    // A second press can still land while the screen slides away.
    if (!navigation.isFocused()) return;
    await afterPaint();
    const songId = await addOwnSong(form.song);
    allowLeaving();
    navigation.replace('BeatMarker', { songId });
  });

  const footer = (
    <>
      <ProblemNotice error={save.error} />
      <PillButton
        label={t('songs.add.save')}
        isBusy={save.isBusy}
        onPress={save.run}
      />
    </>
  );
  return (
    <Screen title={t('songs.add.title')} footer={footer} scrollRef={scrollRef}>
      <SourcePicker
        source={input.source}
        onChange={(source) => change({ source })}
      />
      {input.source === 'file' ? (
        <>
          <AudioField
            audio={input.audio}
            isBusy={choice.isBusy}
            onPress={choice.run}
          />
          <ProblemNotice error={choice.error ?? errors.origin} />
        </>
      ) : (
        <LinkField
          link={form.link}
          error={errors.origin}
          value={input.pasted}
          onChangeText={(pasted) => change({ pasted })}
        />
      )}
      <SongDetailsFields
        details={form.details}
        errors={errors}
        onChange={change}
      />
      <Row style={{ marginTop: 'auto' }}>
        <Icon as={ShieldCheck} tone="note" size={18} />
        <Note>{t('songs.add.private')}</Note>
      </Row>
    </Screen>
  );
};
