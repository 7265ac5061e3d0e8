import { clamp } from '@unocho/core/numbers';
import { formatTime } from '@unocho/core/songs';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { TOUCH } from '../config/theme';

const ADJUST = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS = { increment: 1, ArrowRight: 1, decrement: -1, ArrowLeft: -1 };
const DRAG_SLOP = 6;

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, justifyContent: 'center', cursor: 'pointer' },
});

/**
 * A picture of a stretch of a song. A press or a drag calls `onSeek(ms)`; arrow
 * keys and screen readers call `onStep` with -1 or 1. `children` is a function
 * of the time under the finger, which is null when there is none.
 */
export const SeekArea = ({
  label,
  ms,
  fromMs = 0,
  toMs,
  onSeek,
  onStep,
  style,
  children,
}) => {
  const [draggedMs, setDraggedMs] = useState(null);
  const width = useRef(1);
  const gesture = useMemo(() => {
    const timeAt = ({ x }) =>
      fromMs + clamp(x / width.current, 0, 1) * (toMs - fromMs);
    const seek = (touch, isDone) => isDone && onSeek(timeAt(touch));
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        // A finger that goes up or down is scrolling the screen.
        .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
        .onUpdate((touch) => setDraggedMs(timeAt(touch)))
        .onEnd(seek)
        .onFinalize(() => setDraggedMs(null)),
      Gesture.Tap().runOnJS(true).onEnd(seek),
    );
  }, [fromMs, toMs, onSeek]);
  const step = (name) => STEPS[name] && onStep(STEPS[name]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={Math.floor(fromMs / 1000)}
        aria-valuemax={Math.ceil(toMs / 1000)}
        aria-valuenow={Math.floor(clamp(ms, fromMs, toMs) / 1000)}
        aria-valuetext={formatTime(ms)}
        accessibilityActions={ADJUST}
        onAccessibilityAction={(event) => step(event.nativeEvent.actionName)}
        onKeyDown={({ key }) => step(key)}
        onLayout={(event) => (width.current = event.nativeEvent.layout.width)}
        style={[styles.target, style]}>
        {children(draggedMs)}
      </View>
    </GestureDetector>
  );
};
