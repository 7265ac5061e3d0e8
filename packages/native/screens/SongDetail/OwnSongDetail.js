import { useNavigation } from '@react-navigation/native';
import { mapStateOf } from '@unocho/core/songs';
import ChartGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Pointer from 'lucide-react-native/icons/pointer';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { ShareMapAction } from '../../components/MapSharing';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { MissingFile } from '../../components/song/MissingFile';
import { OpeningNotice } from '../../components/song/OpeningNotice';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useTranslator } from '../../hooks/useTranslator';
import { CountStatus } from './CountStatus';
import { OwnSongMenu } from './OwnSongMenu';
import { SectionList } from './SectionList';
import { SongSummary } from './SongSummary';
import { useIsFileMissing } from './useIsFileMissing';

export const OwnSongDetail = ({ song }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const isFileMissing = useIsFileMissing(song);
  const openLink = useOpenLink(song);
  const state = mapStateOf(song);
  const open = (screen, params) =>
    navigation.navigate(screen, { songId: song.id, ...params });
  const editMap = {
    kind: 'outline',
    icon: Pencil,
    label: t('songs.detail.editMap'),
    onPress: () => open('MapEditor'),
  };

  return (
    <Screen
      title={song.title}
      actions={
        <>
          <ShareMapAction song={song} />
          <OwnSongMenu song={song} />
        </>
      }>
      <SongSummary song={song} />
      {isFileMissing && <MissingFile song={song} />}
      {state === 'unmapped' ? (
        <EmptyState
          icon={Pointer}
          title={t('songs.unmapped.title')}
          text={t('songs.unmapped.text')}
          action={{
            label: t('songs.addMap'),
            onPress: () => open('BeatMarker'),
          }}
        />
      ) : (
        <Row wraps>
          <PillButton
            isIconFilled
            icon={Play}
            label={t('songs.countAlong')}
            onPress={() => open('CountAlong')}
            style={{ flexGrow: 4 }}
          />
          {state === 'mapped' && (
            <PillButton {...editMap} style={{ flexGrow: 1 }} />
          )}
        </Row>
      )}
      {openLink && <PillButton kind="outline" {...openLink} />}
      <OpeningNotice song={song} />
      {song.beatMap && (
        <CountStatus
          song={song}
          onCheck={(atMs) => open('BeatMarker', { step: 'check', atMs })}
        />
      )}
      {state === 'beatsMarked' && (
        <EmptyState
          icon={ChartGantt}
          title={t('songs.detail.noSections.title')}
          text={t('songs.detail.noSections.text')}
          action={editMap}
        />
      )}
      {state === 'mapped' && (
        <SectionList
          song={song}
          onChoose={(section) => open('CountAlong', { section })}
        />
      )}
    </Screen>
  );
};
