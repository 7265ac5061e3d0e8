import { useFocusEffect } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useCallback, useRef, useState } from 'react';
import { HeaderAction } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { songScreen } from '../../components/song/songScreen';
import { VoiceOptions } from '../../components/VoiceOptions';
import { useAwake } from '../../hooks/useAwake';
import { ThemeProvider } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import {
  leaveCountAlong,
  openCountAlong,
} from '../../stores/countAlong/session';
import { isCounting, useCountAlong } from '../../stores/countAlong/state';
import { CountFace } from './CountFace';
import { downloadingFirst } from './downloadingFirst';
import { JoinSong } from './JoinSong';
import { NoSound } from './NoSound';
import { SyncControls } from './SyncControls';
import { WatchIndicator } from './WatchStatus';

const viaOf = ({ source, fileUri }, asked) =>
  asked === 'link' || source === 'link' || (source === 'catalogue' && !fileUri)
    ? 'link'
    : 'app';

const bodyFor = (session) => {
  if (session.playback.status === 'failed') return NoSound;
  return session.via === 'link' && !isCounting(session) ? JoinSong : CountFace;
};

const CountAlong = ({ song, route, navigation }) => {
  const t = useTranslator();
  const [isChoosingVoice, setChoosingVoice] = useState(false);
  const via = viaOf(song, route.params.via);
  const Body = useCountAlong(
    (session) => session.song?.id === song.id && bodyFor(session),
  );
  useAwake();

  const opening = useRef();
  opening.current = { song, section: song.sections[route.params.section] };
  useFocusEffect(
    useCallback(() => {
      const { section } = opening.current;
      openCountAlong(opening.current.song, { via, section });
      // Coming back to this screen must not jump there a second time.
      if (section) navigation.setParams({ section: undefined });
      return () => leaveCountAlong(song.id);
    }, [navigation, song.id, via]),
  );

  return (
    <ThemeProvider mode="dark">
      <Screen
        isWide
        title={song.title}
        footer={Body === CountFace && <SyncControls />}
        actions={
          <>
            <WatchIndicator />
            <HeaderAction
              icon={SlidersHorizontal}
              label={t('count.voice.title')}
              onPress={() => setChoosingVoice(true)}
            />
          </>
        }>
        {Body && <Body />}
      </Screen>
      {isChoosingVoice && (
        <Sheet
          title={t('count.voice.title')}
          onClose={() => setChoosingVoice(false)}>
          <VoiceOptions />
        </Sheet>
      )}
    </ThemeProvider>
  );
};

export const CountAlongScreen = songScreen(downloadingFirst(CountAlong), {
  needsBeats: true,
});
