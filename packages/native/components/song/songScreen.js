import { useIsFocused, useNavigation } from '@react-navigation/native';
import { isOwnSong } from '@unocho/core/songs';
import Music from 'lucide-react-native/icons/music';
import Pointer from 'lucide-react-native/icons/pointer';
import { useLocks } from '../../hooks/useLocks';
import { useSong } from '../../hooks/useSong';
import { useTranslator } from '../../hooks/useTranslator';
import { EmptyState } from '../EmptyState';
import { LockedScreen } from '../LockedScreen';
import { Screen } from '../Screen';

const SongGone = () => {
  const t = useTranslator();
  const navigation = useNavigation();
  // A song deleted from its own screen must not flash this on the way out.
  if (!useIsFocused()) return null;
  return (
    <Screen title={t('songs.gone.header')}>
      <EmptyState
        icon={Music}
        title={t('songs.gone.title')}
        text={t('songs.gone.text')}
        action={{
          label: t('songs.gone.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'LibraryTab' }),
        }}
      />
    </Screen>
  );
};

const BeatsFirst = ({ song }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  return (
    <Screen title={song.title}>
      <EmptyState
        icon={Pointer}
        title={t('songs.unmapped.title')}
        text={t('songs.unmapped.text')}
        action={{
          label: t('songs.markBeats'),
          onPress: () => navigation.replace('BeatMarker', { songId: song.id }),
        }}
      />
    </Screen>
  );
};

/** Hands a screen the `song` of its address, or says why there is none. */
export const songScreen = (Content, { needsBeats, needsOwnSong } = {}) =>
  function SongScreen(props) {
    const song = useSong(props.route.params.songId);
    const isLocked = useLocks();
    if (!song || (needsOwnSong && !isOwnSong(song))) return <SongGone />;
    if (needsBeats && isLocked(song))
      return <LockedScreen title={song.title} />;
    if (needsBeats && !song.beatMap) return <BeatsFirst song={song} />;
    return <Content key={song.id} song={song} {...props} />;
  };
