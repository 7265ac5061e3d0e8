import { eightAtTime, timeOfEight } from '@unocho/core/beats';
import { clamp } from '@unocho/core/numbers';
import { formatTime, songLengthMs } from '@unocho/core/songs';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Layout';
import { SectionBands } from '../../components/SectionBands';
import { SeekArea } from '../../components/SeekArea';
import { useFrameValue } from '../../hooks/useFrameValue';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import { mapTimeNow, useCountAlong } from '../../stores/countAlongState';

const useStyles = themedStyles(({ colors }) => ({
  playhead: {
    position: 'absolute',
    width: 4,
    height: 28,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
  bands: { height: 34, justifyContent: 'center' },
  time: { flex: 1 },
  length: { flex: 1, textAlign: 'right' },
}));

/**
 * The song's sections with a playhead. A press or a drag calls `onSeek(ms)`,
 * and so do arrow keys and screen readers, an eight at a time.
 */
export const Timeline = ({ caption, onSeek }) => {
  const t = useTranslator();
  const styles = useStyles();
  const song = useCountAlong((session) => session.song);
  const { status } = useCountAlong((session) => session.playback);
  const lengthMs = songLengthMs(song);
  // By the second, which keeps this work out of the frames that show a new count.
  const ms = useFrameValue(
    () => Math.floor(mapTimeNow() / 1000) * 1000,
    status === 'playing',
  );
  const step = (eights) => {
    const eight = eightAtTime(song.beatMap, mapTimeNow()) + eights;
    onSeek(timeOfEight(song.beatMap, Math.max(0, eight)));
  };

  const drawAt = (shownMs) => (
    <>
      <View style={styles.bands}>
        <SectionBands song={song} height={18} />
        <View
          style={[
            styles.playhead,
            { left: `${clamp(shownMs / lengthMs, 0, 1) * 100}%` },
          ]}
        />
      </View>
      {caption && (
        <Row>
          <AppText variant="note" tone="note" style={styles.time}>
            {formatTime(shownMs)}
          </AppText>
          <AppText variant="note" tone="note">
            {caption}
          </AppText>
          <AppText variant="note" tone="note" style={styles.length}>
            {song.durationMs && formatTime(song.durationMs)}
          </AppText>
        </Row>
      )}
    </>
  );

  return (
    <SeekArea
      label={t('count.place')}
      ms={ms}
      toMs={lengthMs}
      onSeek={onSeek}
      onStep={step}>
      {(draggedMs) => drawAt(draggedMs ?? ms)}
    </SeekArea>
  );
};
