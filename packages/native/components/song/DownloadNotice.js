import { describeError } from '@unocho/core/problems';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {
  useDownloadProblem,
  useDownloadProgress,
} from '../../hooks/useAvailability';
import { useTranslator } from '../../hooks/useTranslator';
import { refreshCatalogue, useCatalogueHealth } from '../../stores/catalogue';
import {
  cancelDownload,
  downloadSong,
  retryDownload,
} from '../../stores/downloads';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Column, Row } from '../Layout';
import { Note } from '../Note';
import { Notice } from '../Notice';
import { ProgressRing } from '../ProgressRing';

/** Why the catalogue is out of reach, while it is, and then `consequence`. */
export const OfflineNotice = ({ consequence }) => {
  const t = useTranslator();
  const { failure, isRefreshing } = useCatalogueHealth();
  if (!failure) return null;
  return (
    <Notice
      kind="warning"
      icon={CloudOff}
      text={`${t(`catalogue.offline.${failure}`)} ${consequence}`}
      action={{
        label: t(isRefreshing ? 'catalogue.offline.trying' : 'common.tryAgain'),
        onPress: refreshCatalogue,
      }}
    />
  );
};

/** A song's download as it runs or fails, or why there can be none. */
export const DownloadNotice = ({ song }) => {
  const t = useTranslator();
  const progress = useDownloadProgress(song);
  const problem = useDownloadProblem(song);
  if (problem) {
    const action = {
      label: t('common.tryAgain'),
      // A guide can show several of these.
      spokenLabel: `${t('common.tryAgain')}: ${song.title}`,
      onPress: () => retryDownload(song),
    };
    return (
      <Notice kind="danger" text={describeError(t, problem)} action={action} />
    );
  }
  if (progress === undefined) {
    return song?.fileUri || song?.isBundled ? null : (
      <OfflineNotice consequence={t('catalogue.offline.song')} />
    );
  }
  const label = t('catalogue.downloading', { title: song.title });
  return (
    <Card>
      <Row>
        <ProgressRing label={label} share={progress} size={32} />
        <Column fills gap={0}>
          <AppText variant="label" numberOfLines={2}>
            {label}
          </AppText>
          <Note>
            {t('common.percent', { percent: Math.floor(progress * 100) })}
          </Note>
        </Column>
        <Chip label={t('common.cancel')} onPress={() => cancelDownload(song)} />
      </Row>
    </Card>
  );
};

/** Offers to fetch a downloaded song whose file has gone from the device. */
export const MissingDownload = ({ song }) => {
  const t = useTranslator();
  return (
    <>
      <Notice
        kind="warning"
        text={t('catalogue.missing.text')}
        action={{
          label: t('catalogue.missing.action'),
          onPress: () => downloadSong(song),
        }}
      />
      <DownloadNotice song={song} />
    </>
  );
};
