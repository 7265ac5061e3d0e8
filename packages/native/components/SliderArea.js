import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TOUCH } from '../config/theme';
import { afterPaint } from '../device/afterPaint';
import { useMeantTap } from '../hooks/useIsMeant';
import { useSteadyHandler } from '../hooks/useSteadyHandler';
import { adjustable } from './adjustable';
import { GestureCover } from './GestureCover';

const DRAG_SLOP = 6;

const styles = StyleSheet.create({
  area: { minHeight: TOUCH, justifyContent: 'center' },
});

/**
 * Makes a picture a slider. A place in it is a share of its width: `onDrag`
 * follows the finger and ends with null, as does the shared value `dragged` on
 * the UI thread, and `onChoose` is where it let go. The other props are those
 * of `adjustable`.
 */
export const SliderArea = ({
  dragged,
  isDragOnly,
  onDrag,
  onChoose,
  style,
  children,
  ...slider
}) => {
  const width = useSharedValue(1);
  const drag = useSteadyHandler(onDrag);
  const drop = useSteadyHandler((share, isDone) => {
    if (isDone) onChoose(share);
    onDrag(null);
    // Once the choice has been drawn, or the old place would flash.
    afterPaint().then(() => dragged?.set(null));
  });
  const tap = useMeantTap(!isDragOnly && onChoose);
  const gesture = useMemo(() => {
    const shareAt = ({ x }) => {
      'worklet';
      return clamp(x / width.get(), 0, 1);
    };
    return Gesture.Race(
      Gesture.Pan()
        // A finger that goes up or down is scrolling the screen.
        .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
        .onUpdate((touch) => {
          'worklet';
          dragged?.set(shareAt(touch));
          scheduleOnRN(drag, shareAt(touch));
        })
        .onEnd((touch, isDone) => {
          'worklet';
          scheduleOnRN(drop, shareAt(touch), isDone);
        }),
      Gesture.Tap().onStart((touch) => {
        'worklet';
        scheduleOnRN(tap, touch, shareAt(touch));
      }),
    );
  }, [width, dragged, drag, drop, tap]);

  return (
    <View {...adjustable(slider)} style={[styles.area, style]}>
      {children}
      <GestureCover
        gesture={gesture}
        touchAction="pan-y"
        onLayout={(event) => width.set(event.nativeEvent.layout.width)}
      />
    </View>
  );
};
