import { formatTime, joinFacts } from '@unocho/core/songs';
import { tallBars } from '@unocho/core/waveform';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { Note } from '../../components/Note';
import { PillButton } from '../../components/PillButton';
import { PlayButton } from '../../components/PlayButton';
import { SeekArea } from '../../components/song/SeekArea';
import { Waveform } from '../../components/song/Waveform';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useSecond } from '../../hooks/useSecond';
import { useTheme } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import { describeTempo } from './TempoChips';

const BAR_WIDTH = 4;
const HEIGHT = 44;
const STEP_MS = 5000;

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  wave: { flex: 1, minWidth: 0 },
  toCome: { opacity: 0.55 },
  played: { position: 'absolute', overflow: 'hidden' },
  time: { fontVariant: ['tabular-nums'] },
});

const Overview = ({ peaks, lengthMs, share }) => {
  const { colors } = useTheme();
  const [width, setWidth] = useState(BAR_WIDTH);
  const bars = tallBars(peaks, 0, lengthMs, Math.ceil(width / BAR_WIDTH));
  const played = useAnimatedStyle(() => ({ width: share.get() * width }));
  return (
    <>
      <View
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.toCome}>
        <Waveform bars={bars} color={colors.faint} height={HEIGHT} />
      </View>
      <Animated.View style={[styles.played, played]}>
        <View style={{ width }}>
          <Waveform bars={bars} color={colors.accent} height={HEIGHT} />
        </View>
      </Animated.View>
    </>
  );
};

const FilePlayer = ({ song, playback, marking, tempo }) => {
  const t = useTranslator();
  const { peaks } = marking.analysis;
  const { player, isPlaying } = playback;
  const ms = useSecond(player.heardAt, isPlaying);
  return (
    <Card style={styles.card}>
      <PlayButton isPlaying={isPlaying} onPress={player.toggle} />
      <SeekArea
        label={t('count.place')}
        timeAt={player.heardAt}
        isPlaying={isPlaying}
        toMs={song.durationMs}
        onSeek={player.seek}
        onStep={(step) => player.seek(player.heardAt() + step * STEP_MS)}
        style={styles.wave}>
        {(share) => (
          <Overview peaks={peaks} lengthMs={song.durationMs} share={share} />
        )}
      </SeekArea>
      <Note style={styles.time}>{tempo ?? formatTime(ms)}</Note>
    </Card>
  );
};

const LinkPlayer = ({ song, playback, tempo }) => {
  const t = useTranslator();
  const openLink = useOpenLink(song);
  const ms = useSecond(playback.player.heardAt, playback.isPlaying);
  if (!playback.isPlaying && !tempo) {
    return <PillButton kind="outline" {...openLink} />;
  }
  const stop = {
    icon: CircleStop,
    label: t('marker.link.stop'),
    onPress: playback.player.pause,
  };
  return (
    <Card style={styles.card}>
      <Column fills gap={0}>
        <AppText variant="strong" numberOfLines={1}>
          {song.title}
        </AppText>
        <Note style={styles.time}>
          {joinFacts(playback.isPlaying && formatTime(ms), tempo)}
        </Note>
      </Column>
      <Chip {...(playback.isPlaying ? stop : openLink)} />
    </Card>
  );
};

/** Where the song is, and with `showsTempo` its BPM. */
export const SongPlayer = ({ showsTempo, ...parts }) => {
  const t = useTranslator();
  const Player = parts.song.source === 'link' ? LinkPlayer : FilePlayer;
  const tempo = showsTempo ? describeTempo(t, parts.marking) : null;
  return <Player {...parts} tempo={tempo} />;
};
