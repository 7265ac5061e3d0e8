import { clamp } from '@unocho/core/numbers';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { TOUCH } from '../config/theme';
import { adjustable } from './adjustable';

const DRAG_SLOP = 6;

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, justifyContent: 'center', cursor: 'pointer' },
});

/**
 * Makes a picture a slider. A place in it is a share of its width: `onDrag`
 * follows the finger and ends with null, and `onChoose` is where it let go.
 * The other props are those of `adjustable`.
 */
export const SliderArea = ({
  onDrag,
  onChoose,
  style,
  children,
  ...slider
}) => {
  const width = useRef(1);
  const latest = useRef();
  latest.current = { onDrag, onChoose };
  const gesture = useMemo(() => {
    const shareAt = ({ x }) => clamp(x / width.current, 0, 1);
    const choose = (touch, isDone) =>
      isDone && latest.current.onChoose(shareAt(touch));
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        // A finger that goes up or down is scrolling the screen.
        .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
        .onUpdate((touch) => latest.current.onDrag(shareAt(touch)))
        .onEnd(choose)
        .onFinalize(() => latest.current.onDrag(null)),
      Gesture.Tap().runOnJS(true).onEnd(choose),
    );
  }, []);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...adjustable(slider)}
        onLayout={(event) => (width.current = event.nativeEvent.layout.width)}
        style={[styles.target, style]}>
        {children}
      </View>
    </GestureDetector>
  );
};
