import { clamp } from '@unocho/core/numbers';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { TOUCH } from '../config/theme';
import { useIsMeant } from '../hooks/useIsMeant';
import { useSteadyHandler } from '../hooks/useSteadyHandler';
import { adjustable } from './adjustable';
import { GestureCover } from './GestureCover';

const DRAG_SLOP = 6;

const styles = StyleSheet.create({
  area: { minHeight: TOUCH, justifyContent: 'center' },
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
  const shareAt = ({ x }) => clamp(x / width.current, 0, 1);
  const drag = useSteadyHandler((touch) => onDrag(shareAt(touch)));
  const letGo = useSteadyHandler(() => onDrag(null));
  const choose = useSteadyHandler(
    (touch, isDone) => isDone && onChoose(shareAt(touch)),
  );
  const isMeant = useIsMeant();
  const tap = useSteadyHandler((touch, isDone) => {
    const { absoluteX: x, absoluteY: y } = touch;
    choose(touch, isDone && isMeant({ x, y, atMs: performance.now() }));
  });
  const [gesture] = useState(() =>
    Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        // A finger that goes up or down is scrolling the screen.
        .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
        .onUpdate(drag)
        .onEnd(choose)
        .onFinalize(letGo),
      Gesture.Tap().runOnJS(true).onEnd(tap),
    ),
  );

  return (
    <View {...adjustable(slider)} style={[styles.area, style]}>
      {children}
      <GestureCover
        gesture={gesture}
        touchAction="pan-y"
        onLayout={(event) => (width.current = event.nativeEvent.layout.width)}
      />
    </View>
  );
};
