import { eightAtTime, timeOfEight } from '@unocho/core/beats';
import { clamp } from '@unocho/core/numbers';
import { formatTime, songLengthMs } from '@unocho/core/songs';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Layout';
import { SectionBands } from '../../components/SectionBands';
import { TOUCH } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import { countClock, useCountAlong } from '../../stores/countAlongState';

const ADJUST = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS = { increment: 1, ArrowRight: 1, decrement: -1, ArrowLeft: -1 };

const useStyles = themedStyles(({ colors }) => ({
  target: { height: TOUCH, justifyContent: 'center', cursor: 'pointer' },
  playhead: {
    position: 'absolute',
    width: 4,
    height: 28,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
  times: { marginTop: -7, pointerEvents: 'none' },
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
  // The whole session, so that this follows each beat and each seek.
  const { song } = useCountAlong();
  const [draggedMs, setDraggedMs] = useState(null);
  const lengthMs = songLengthMs(song);
  const ms = draggedMs ?? countClock.timeAt(performance.now());

  const width = useRef(1);
  const drag = useMemo(() => {
    const timeAt = ({ x }) => clamp(x / width.current, 0, 1) * lengthMs;
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin((touch) => setDraggedMs(timeAt(touch)))
      .onUpdate((touch) => setDraggedMs(timeAt(touch)))
      .onFinalize((touch) => {
        onSeek(timeAt(touch));
        setDraggedMs(null);
      });
  }, [lengthMs, onSeek]);

  const step = (name) => {
    if (!STEPS[name]) return;
    const eight = eightAtTime(song.beatMap, ms) + STEPS[name];
    onSeek(timeOfEight(song.beatMap, Math.max(0, eight)));
  };

  return (
    <View>
      <GestureDetector gesture={drag}>
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label={t('count.place')}
          aria-valuemin={0}
          aria-valuemax={Math.ceil(lengthMs / 1000)}
          aria-valuenow={Math.floor(clamp(ms, 0, lengthMs) / 1000)}
          aria-valuetext={formatTime(ms)}
          accessibilityActions={ADJUST}
          onAccessibilityAction={(event) => step(event.nativeEvent.actionName)}
          onKeyDown={({ key }) => step(key)}
          onLayout={(event) => (width.current = event.nativeEvent.layout.width)}
          style={styles.target}>
          <SectionBands song={song} height={18} />
          <View
            style={[
              styles.playhead,
              { left: `${clamp(ms / lengthMs, 0, 1) * 100}%` },
            ]}
          />
        </View>
      </GestureDetector>
      {caption && (
        <Row style={styles.times}>
          <AppText variant="note" tone="note" style={styles.time}>
            {formatTime(ms)}
          </AppText>
          <AppText variant="note" tone="note">
            {caption}
          </AppText>
          <AppText variant="note" tone="note" style={styles.length}>
            {song.durationMs && formatTime(song.durationMs)}
          </AppText>
        </Row>
      )}
    </View>
  );
};
