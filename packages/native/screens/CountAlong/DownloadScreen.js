import { describeError } from '@unocho/core/problems';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffectEvent, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { PillButton } from '../../components/PillButton';
import { ProgressRing } from '../../components/ProgressRing';
import { Screen } from '../../components/Screen';
import {
  useDownloadProblem,
  useDownloadProgress,
} from '../../hooks/useAvailability';
import { useTranslator } from '../../hooks/useTranslator';
import { cancelDownload, downloadSong } from '../../stores/downloads';

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});

const Progress = ({ song, share }) => {
  const t = useTranslator();
  const label = t('catalogue.downloading', { title: song.title });
  return (
    <Column gap={20} style={styles.centre}>
      <ProgressRing label={label} share={share} size={140}>
        <AppText variant="title">
          {t('common.percent', { percent: Math.floor(share * 100) })}
        </AppText>
      </ProgressRing>
      <Column gap={4}>
        <AppText variant="heading" isCentred numberOfLines={3}>
          {label}
        </AppText>
        <AppText tone="note" isCentred>
          {t('catalogue.onlyOnce')}
        </AppText>
      </Column>
    </Column>
  );
};

const NotDownloaded = ({ song }) => {
  const t = useTranslator();
  const problem = useDownloadProblem(song);
  return (
    <EmptyState
      icon={problem ? CloudOff : CloudDownload}
      title={t('catalogue.notDownloaded')}
      text={problem ? describeError(t, problem) : t('catalogue.onlyOnce')}
      action={{
        label: t('common.tryAgain'),
        onPress: () => downloadSong(song),
      }}
    />
  );
};

/** Fetches a catalogue song's audio before its count. */
export const DownloadScreen = ({ song, navigation }) => {
  const t = useTranslator();
  const progress = useDownloadProgress(song);
  const start = useEffectEvent(() => song.fileUri || downloadSong(song));
  // Before the first frame, which would otherwise say "not downloaded".
  useLayoutEffect(() => {
    start();
  }, []);

  const isRunning = progress !== undefined;
  // Copying the song that is inside the app is over in a blink.
  if (isRunning && song.isBundled && !progress)
    return <Screen title={song.title} />;
  const wayOut = isRunning
    ? {
        label: t('common.cancel'),
        onPress: () => {
          navigation.goBack();
          cancelDownload(song);
        },
      }
    : {
        label: t('catalogue.inMusicApp'),
        onPress: () => navigation.setParams({ via: 'link' }),
      };
  return (
    <Screen
      title={song.title}
      footer={<PillButton kind="outline" {...wayOut} />}>
      {isRunning ? (
        <Progress song={song} share={progress} />
      ) : (
        <NotDownloaded song={song} />
      )}
    </Screen>
  );
};
