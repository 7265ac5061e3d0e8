import { useIsFocused } from '@react-navigation/native';
import { hasFinished, hasLostSong, viaOf } from '@unocho/core/counting';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { HeaderAction } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { songScreen } from '../../components/song/songScreen';
import { VoiceOptions } from '../../components/VoiceOptions';
import { useAvailability } from '../../hooks/useAvailability';
import { useAwake } from '../../hooks/useAwake';
import { ThemeProvider } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import {
  leaveCountAlong,
  openCountAlong,
} from '../../stores/countAlong/session';
import { useCountAlong } from '../../stores/countAlong/state';
import { CountFace } from './CountFace';
import { DownloadScreen } from './DownloadScreen';
import { JoinSong } from './JoinSong';
import { KeepPlayingRow } from './KeepPlayingRow';
import { NoSound } from './NoSound';
import { SongEnd, SongEndButtons } from './SongEnd';
import { SyncControls } from './SyncControls';
import { WatchIndicator } from './WatchIndicator';

const bodyFor = (session) => {
  if (session.playback.status === 'failed') return NoSound;
  if (hasFinished(session)) return SongEnd;
  return hasLostSong(session) ? JoinSong : CountFace;
};

const FOOTERS = new Map([
  [CountFace, SyncControls],
  [SongEnd, SongEndButtons],
]);

const CountAlong = ({ song, route, navigation }) => {
  const t = useTranslator();
  const [showsOptions, setShowsOptions] = useState(false);
  const via = viaOf(song, route.params.via);
  const Body = useCountAlong(
    (session) => session.song?.id === song.id && bodyFor(session),
  );
  const Footer = FOOTERS.get(Body);
  useAwake();

  const hasOpened = useRef(false);
  const open = useEffectEvent(() => {
    const { section, from } = route.params;
    // Coming back to this screen must not jump to the section or play again.
    const resumes = !hasOpened.current && from !== 'dock';
    hasOpened.current = true;
    openCountAlong(song, { via, section: song.sections[section], resumes });
    if (section !== undefined || from)
      navigation.setParams({ section: undefined, from: undefined });
  });
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    open();
    const stopFollowing = useCountAlong.subscribe((session, before) => {
      if (session.song && session.song.id !== before.song?.id)
        navigation.setParams({ songId: session.song.id });
    });
    return () => {
      stopFollowing();
      leaveCountAlong(song.id);
    };
  }, [isFocused, navigation, song.id, via]);

  return (
    <>
      <Screen
        isWide
        title={song.title}
        footer={Footer && <Footer song={song} />}
        actions={
          <>
            <WatchIndicator />
            <HeaderAction
              icon={SlidersHorizontal}
              label={t('count.options')}
              onPress={() => setShowsOptions(true)}
            />
          </>
        }>
        {Body && <Body song={song} />}
      </Screen>
      {showsOptions && (
        <Sheet
          title={t('count.options')}
          onClose={() => setShowsOptions(false)}>
          <VoiceOptions dance={song.dance}>
            {via === 'app' && <KeepPlayingRow />}
          </VoiceOptions>
        </Sheet>
      )}
    </>
  );
};

const DownloadOrCount = (props) => {
  const { song, route } = props;
  const isDownloading = useAvailability(song) === 'downloading';
  const wantsAudio = song.download && route.params.via !== 'link';
  const mustWait = wantsAudio && (isDownloading || !song.fileUri);
  return (
    <ThemeProvider mode="dark">
      {mustWait ? <DownloadScreen {...props} /> : <CountAlong {...props} />}
    </ThemeProvider>
  );
};

export const CountAlongScreen = songScreen(DownloadOrCount, {
  needsBeats: true,
});
