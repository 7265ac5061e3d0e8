import { useNavigation } from '@react-navigation/native';
import { isOwnSong } from '@unocho/core/songs';
import { useAction } from '../../hooks/useAction';
import { useSong } from '../../hooks/useSong';
import { useTranslator } from '../../hooks/useTranslator';
import { changeAudio } from '../../stores/sharing/changeSource';
import { Notice, ProblemNotice } from '../Notice';
import { MissingDownload } from './DownloadNotice';

/** Offers to give an own song its audio, keeping the map. */
const Reimport = ({ song }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const reimport = useAction(() => changeAudio(song, navigation));
  // A round may still hold the song as it was before.
  if (useSong(song.id)?.fileUri !== song.fileUri) return null;
  const cause = song.fileUri ? 'lost' : 'shared';
  return (
    <Notice
      kind="warning"
      text={t(`songs.missing.${cause}.text`)}
      action={{
        label: t(`songs.missing.${cause}.action`),
        onPress: reimport.run,
      }}
    />
  );
};

export const isFileMissing = (problem) =>
  problem?.code === 'playback.problems.fileMissing';

/** The way to get a song's audio back: from the user, or from the catalogue. */
export const MissingFile = ({ song }) =>
  isOwnSong(song) ? <Reimport song={song} /> : <MissingDownload song={song} />;

/** Why a song's player failed, if it did, and the way on. */
export const PlayerProblem = ({ song, player, problem, plays }) =>
  isFileMissing(problem) ? (
    <MissingFile song={song} />
  ) : (
    <ProblemNotice
      error={problem}
      onRetry={() => player.load({ song }, { fromMs: player.heardAt(), plays })}
    />
  );
