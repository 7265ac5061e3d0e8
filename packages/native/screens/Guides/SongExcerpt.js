import { useNavigation } from '@react-navigation/native';
import { positionAt } from '@unocho/core/beats';
import { spanOfExcerpt } from '@unocho/core/learning';
import { joinFacts } from '@unocho/core/songs';
import { useEffect } from 'react';
import { CountDots } from '../../components/CountDots';
import { Notice } from '../../components/Notice';
import { DownloadNotice } from '../../components/song/DownloadNotice';
import { useIsOffline } from '../../hooks/useAvailability';
import { useFrameValue } from '../../hooks/useFrameValue';
import { usePracticeTime } from '../../hooks/usePracticeTime';
import { useSong } from '../../hooks/useSong';
import { useTrack } from '../../hooks/useTrack';
import { useTranslator } from '../../hooks/useTranslator';
import { useCatalogueHealth } from '../../stores/catalogue';
import { downloadSong } from '../../stores/downloads';
import { ExampleCard } from './ExampleCard';

const useExcerptTrack = (song, span) => {
  const navigation = useNavigation();
  const { track, isPlaying, problem } = useTrack();
  usePracticeTime(isPlaying);

  const isOver = useFrameValue(
    () => isPlaying && track.heardAt() >= (span?.endMs ?? 0),
    isPlaying,
  );
  useEffect(() => {
    if (isOver) track.release();
  }, [isOver, track]);

  const play = async () => {
    const held = await downloadSong(song);
    // The reader may have left while it downloaded.
    if (!held || !navigation.isFocused()) return;
    track.load({ song: held }, { fromMs: span.startMs, plays: true });
  };
  return {
    track,
    isPlaying,
    problem,
    toggle: isPlaying ? track.release : play,
  };
};

/** A stretch of a catalogue song, which is downloaded when first played. */
export const SongExcerpt = ({ example: { songId, section }, caption }) => {
  const t = useTranslator();
  const song = useSong(songId);
  const isOffline = useIsOffline();
  const isRefreshing = useCatalogueHealth((health) => health.isRefreshing);
  const span = song && spanOfExcerpt(song, section);
  const { track, isPlaying, problem, toggle } = useExcerptTrack(song, span);

  const heard = () =>
    isPlaying && song ? positionAt(song, track.heardAt()) : {};
  const count = useFrameValue(() => heard().count, isPlaying);
  const name = useFrameValue(() => heard().section?.name, isPlaying);
  const isWithinReach = song?.fileUri || song?.isBundled || !isOffline;

  return (
    <ExampleCard
      caption={caption}
      note={
        song
          ? joinFacts(song.title, name ?? section)
          : t('learn.example.fromCatalogue')
      }
      isOn={isPlaying}
      isDisabled={!span || !isWithinReach}
      problem={problem}
      onPress={toggle}>
      <CountDots count={count} />
      <DownloadNotice song={song} />
      {!span && !isOffline && !isRefreshing && (
        <Notice text={t('learn.example.gone')} />
      )}
    </ExampleCard>
  );
};
