import { isRemovable } from '@unocho/core/catalogue';
import { formatMegabytes } from '@unocho/core/songs';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import {
  DownloadNotice,
  MissingDownload,
} from '../../components/song/DownloadNotice';
import { useAvailability } from '../../hooks/useAvailability';
import { useRemoveDownload } from '../../hooks/useRemoveDownload';
import { useTranslator } from '../../hooks/useTranslator';
import { downloadSong, updateDownload } from '../../stores/downloads';
import { SectionList } from './SectionList';
import { SongSummary } from './SongSummary';
import { useIsFileMissing } from './useIsFileMissing';

const AudioRow = ({ song, icon, title, action }) => {
  const t = useTranslator();
  const size = formatMegabytes(song.download.sizeBytes);
  return (
    <ListCard>
      <ListRow
        leading={<Icon as={icon} tone="accent" />}
        title={title}
        note={t('catalogue.size', { size })}
        control={action && <Chip {...action} />}
      />
    </ListCard>
  );
};

const HeldAudio = ({ song, onGone }) => {
  const t = useTranslator();
  const removeDownload = useRemoveDownload();
  const isMissing = useIsFileMissing(song);
  return (
    <>
      {isMissing ? (
        <MissingDownload song={song} />
      ) : (
        <DownloadNotice song={song} />
      )}
      {song.hasNewAudio && !isMissing && (
        <Notice
          text={t('catalogue.newAudio.text')}
          action={{
            label: t('catalogue.newAudio.action'),
            onPress: () => updateDownload(song),
          }}
        />
      )}
      <AudioRow
        song={song}
        icon={Smartphone}
        title={t(`catalogue.${isMissing ? 'notDownloaded' : 'onDevice'}`)}
        action={
          isRemovable(song) && {
            label: t('catalogue.remove.confirm'),
            spokenLabel: t('catalogue.remove.action'),
            onPress: () => removeDownload(song, onGone),
          }
        }
      />
    </>
  );
};

export const CatalogueSongDetail = ({ song, navigation }) => {
  const t = useTranslator();
  const availability = useAvailability(song);
  const isLocked = availability === 'locked';
  const open = (params) =>
    isLocked
      ? navigation.navigate('Store')
      : navigation.navigate('CountAlong', { songId: song.id, ...params });
  const playsInApp = !['offline', 'linkOnly'].includes(availability);

  return (
    <Screen title={song.title}>
      <SongSummary song={song} />
      {isLocked ? (
        <>
          <Notice icon={Lock} text={t('catalogue.locked')} />
          <PillButton label={t('common.locked.action')} onPress={open} />
        </>
      ) : (
        <>
          {playsInApp && (
            <PillButton
              isIconFilled
              icon={Play}
              label={t('songs.countAlong')}
              onPress={open}
            />
          )}
          <PillButton
            kind={playsInApp ? 'outline' : 'solid'}
            icon={ExternalLink}
            label={t('catalogue.inMusicApp')}
            onPress={() => open({ via: 'link' })}
          />
        </>
      )}
      {['downloadable', 'downloading', 'offline'].includes(availability) && (
        <DownloadNotice song={song} />
      )}
      {availability === 'downloadable' && (
        <AudioRow
          song={song}
          icon={CloudDownload}
          title={t('catalogue.notDownloaded')}
          action={{
            label: t('catalogue.download'),
            onPress: () => downloadSong(song),
          }}
        />
      )}
      {availability === 'ready' && (
        <HeldAudio song={song} onGone={navigation.goBack} />
      )}
      {song.sections.length > 0 && (
        <SectionList
          song={song}
          onChoose={(section) =>
            open(playsInApp ? { section } : { section, via: 'link' })
          }
        />
      )}
    </Screen>
  );
};
