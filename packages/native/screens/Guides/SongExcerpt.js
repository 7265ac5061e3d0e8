import { useNavigation } from '@react-navigation/native';
import { positionAt } from '@unocho/core/beats';
import { spanOfExcerpt } from '@unocho/core/learning';
import { joinFacts } from '@unocho/core/songs';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { CountDots } from '../../components/CountDots';
import { Notice } from '../../components/Notice';
import { DownloadNotice } from '../../components/song/DownloadNotice';
import { useIsOffline } from '../../hooks/useAvailability';
import { useFrameValue } from '../../hooks/useFrameValue';
import { useLocks } from '../../hooks/useLocks';
import { usePracticeTime } from '../../hooks/usePracticeTime';
import { useSong } from '../../hooks/useSong';
import { usePlayer } from '../../hooks/usePlayer';
import { useTranslator } from '../../hooks/useTranslator';
import { whenHeard } from '../../playback/whenHeard';
import { useCatalogueHealth } from '../../stores/catalogue';
import { downloadSong } from '../../stores/downloads';
import { ExampleCard } from './ExampleCard';

const useExcerptPlayback = (song, span) => {
  const navigation = useNavigation();
  const { player, isPlaying, problem } = usePlayer();
  usePracticeTime(isPlaying);

  const endMs = span?.endMs ?? 0;
  useEffect(() => {
    if (isPlaying) return whenHeard(player, endMs, player.release);
  }, [isPlaying, player, endMs]);

  const play = async () => {
    const held = await downloadSong(song);
    // The reader may have left while it downloaded.
    if (!held || !navigation.isFocused()) return;
    player.load({ song: held }, { fromMs: span.startMs, plays: true });
  };
  return {
    player,
    isPlaying,
    problem,
    toggle: isPlaying ? player.release : play,
  };
};

/** A stretch of a catalogue song, which is downloaded when first played. */
export const SongExcerpt = ({ example: { songId, section }, caption }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const song = useSong(songId);
  const isLocked = useLocks()(song ?? {});
  const isOffline = useIsOffline();
  const isRefreshing = useCatalogueHealth((health) => health.isRefreshing);
  const span = song && spanOfExcerpt(song, section);
  const { player, isPlaying, problem, toggle } = useExcerptPlayback(song, span);

  const heard = () =>
    isPlaying && song ? positionAt(song, player.heardAt()) : {};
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
      isDisabled={!span || !isWithinReach || isLocked}
      problem={problem}
      onPress={toggle}>
      <CountDots count={count} />
      {isLocked ? (
        <Notice
          icon={Lock}
          text={t('common.locked.title')}
          action={{
            label: t('common.locked.action'),
            onPress: () => navigation.navigate('Store'),
          }}
        />
      ) : (
        <DownloadNotice song={song} />
      )}
      {!span && !isOffline && !isRefreshing && (
        <Notice text={t('learn.example.gone')} />
      )}
    </ExampleCard>
  );
};
