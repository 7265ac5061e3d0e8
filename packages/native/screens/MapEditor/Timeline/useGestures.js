import { scrollBy, timeAtX, zoomAt } from '@unocho/core/timeline';
import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useMeantTap } from '../../../hooks/useIsMeant';
import { LANE_HEIGHT } from './layout';

/**
 * Dragging and pinching the timeline, and a tap above its lane for `onTap(ms)`.
 * `isPinch` is a shared value that says whether a second finger has come down.
 */
export const useGestures = ({ view, scrollPx, isHeld, move }, onTap) => {
  const tapped = useMeantTap(onTap);
  // Null once a second finger has made the drag a pinch.
  const lastX = useSharedValue(null);
  const pinchX = useSharedValue(0);
  const isPinch = useSharedValue(false);

  return useMemo(() => {
    // Not at once: a browser ends a drag with a click on the band under it.
    const letGo = () => {
      'worklet';
      requestAnimationFrame(() => isHeld.set(false));
    };

    const scroll = Gesture.Pan()
      .activeOffsetX([-6, 6])
      .failOffsetY([-14, 14])
      .onBegin(({ absoluteX }) => {
        'worklet';
        cancelAnimation(scrollPx);
        lastX.set(absoluteX);
      })
      .onUpdate(({ absoluteX, numberOfPointers }) => {
        'worklet';
        if (numberOfPointers > 1) lastX.set(null);
        if (lastX.get() === null) return;
        isHeld.set(true);
        move(scrollBy, lastX.get() - absoluteX);
        lastX.set(absoluteX);
      })
      .onEnd(({ velocityX }) => {
        'worklet';
        const velocity = lastX.get() === null ? 0 : -velocityX;
        const clamp = [0, view.get().maxScrollPx];
        scrollPx.set(withDecay({ velocity, clamp }, letGo));
      });

    const pinch = Gesture.Pinch()
      // The pinch's own focal point is in the view on phones, but in the window on web.
      .onTouchesDown(({ allTouches: [first, second] }) => {
        'worklet';
        isPinch.set(Boolean(second));
        if (second) pinchX.set((first.x + second.x) / 2);
      })
      .onChange(({ scaleChange }) => {
        'worklet';
        isHeld.set(true);
        move(zoomAt, pinchX.get(), scaleChange);
      })
      .onEnd(letGo);

    const tap = Gesture.Tap()
      .maxDistance(6)
      // The lane's taps are its sections' own.
      .hitSlop({ bottom: -LANE_HEIGHT })
      .onStart((touch) => {
        'worklet';
        scheduleOnRN(tapped, touch, timeAtX(view.get(), touch.x));
      });

    return {
      scroll,
      pinch,
      isPinch,
      all: Gesture.Race(Gesture.Simultaneous(scroll, pinch), tap),
    };
  }, [view, scrollPx, isHeld, move, lastX, pinchX, isPinch, tapped]);
};
