import { isOwnSong } from '@unocho/core/songs';
import { useNavigation } from '@react-navigation/native';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { MissingDownload } from '../../components/DownloadNotice';
import { EmptyState } from '../../components/EmptyState';
import { MissingFile } from '../../components/MissingFile';
import { ProblemNotice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { useTranslator } from '../../hooks/useTranslator';
import { useCountAlong } from '../../stores/countAlongState';

const Reason = () => {
  const t = useTranslator();
  const { song, track, playback } = useCountAlong();
  if (playback.problem.code !== 'playback.problems.fileMissing') {
    const onPress = () =>
      track.load({ song }, { fromMs: track.heardAt(), plays: true });
    return (
      <ProblemNotice
        error={playback.problem}
        action={{ label: t('common.tryAgain'), onPress }}
      />
    );
  }
  return isOwnSong(song) ? (
    <MissingFile song={song} />
  ) : (
    <MissingDownload song={song} />
  );
};

/** Why the song does not play, and the ways to count it all the same. */
export const NoSound = () => {
  const t = useTranslator();
  const navigation = useNavigation();
  return (
    <>
      <EmptyState icon={VolumeX} title={t('count.noSound')} />
      <Reason />
      <PillButton
        kind="outline"
        label={t('count.useMusicApp')}
        onPress={() => navigation.setParams({ via: 'link' })}
      />
    </>
  );
};
