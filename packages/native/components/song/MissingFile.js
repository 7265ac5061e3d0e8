import { formatTime, isOwnSong, mayBeAnotherEdit } from '@unocho/core/songs';
import { useAction } from '../../hooks/useAction';
import { useTranslator } from '../../hooks/useTranslator';
import { confirm, showMessage } from '../../stores/dialogs';
import { chooseAudio, replaceAudio } from '../../stores/ownSongs';
import { Notice, ProblemNotice } from '../Notice';
import { MissingDownload } from './DownloadNotice';

/** Offers to give an own song its audio, keeping the map. */
const Reimport = ({ song }) => {
  const t = useTranslator();
  const reimport = useAction(async () => {
    const audio = await chooseAudio();
    if (!audio) return;
    const isWanted =
      !mayBeAnotherEdit(song, audio) ||
      (await confirm({
        title: t('songs.missing.otherEdit.title'),
        text: t('songs.missing.otherEdit.text', {
          mapped: formatTime(song.durationMs),
          chosen: formatTime(audio.durationMs),
        }),
        confirmLabel: t('songs.missing.otherEdit.use'),
      }));
    if (!isWanted) return;
    await replaceAudio(song.id, audio);
    showMessage(t('songs.missing.restored'));
  });
  const cause = song.fileUri ? 'lost' : 'shared';
  return (
    <>
      <Notice
        kind="warning"
        text={t(`songs.missing.${cause}.text`)}
        action={{
          label: t(`songs.missing.${cause}.action`),
          onPress: reimport.run,
        }}
      />
      <ProblemNotice error={reimport.error} />
    </>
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
