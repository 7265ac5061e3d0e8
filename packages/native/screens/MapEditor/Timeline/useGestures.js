import { mean } from '@unocho/core/numbers';
import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { oncePerFrame } from '../../../device/frames';
import { useSteadyHandler } from '../../../hooks/useSteadyHandler';
import { LANE_HEIGHT } from './sizes';

const withNewest = (draw) => oncePerFrame((touches) => draw(touches.at(-1)));

/** Dragging and pinching the timeline, and tapping above its lane. */
export const useGestures = (viewport, scroller, onTap) => {
  const tapped = useSteadyHandler(onTap);
  // Null once a second finger has made the drag a pinch.
  const lastX = useSharedValue(null);

  return useMemo(() => {
    const { pannedPx, isPanning, limits, panBy } = scroller;
    // An object, since Babel gives each gesture callback its own copy of a `let`.
    const touch = {};
    const hold = () => viewport.change({ isHeld: true });
    // Not at once: a browser ends a drag with a click on the band under it.
    const letGo = () =>
      requestAnimationFrame(() => viewport.change({ isHeld: false }));

    const scroll = Gesture.Pan()
      .activeOffsetX([-6, 6])
      .failOffsetY([-14, 14])
      .onBegin(({ absoluteX }) => {
        'worklet';
        cancelAnimation(pannedPx);
        lastX.set(absoluteX);
      })
      .onStart(() => {
        'worklet';
        isPanning.set(true);
        scheduleOnRN(hold);
      })
      .onUpdate(({ absoluteX, numberOfPointers }) => {
        'worklet';
        if (numberOfPointers > 1) lastX.set(null);
        if (lastX.get() === null) return;
        panBy(lastX.get() - absoluteX);
        lastX.set(absoluteX);
      })
      .onEnd(({ velocityX }) => {
        'worklet';
        const velocity = lastX.get() === null ? 0 : -velocityX;
        pannedPx.set(
          withDecay({ velocity, clamp: limits() }, () => isPanning.set(false)),
        );
        scheduleOnRN(letGo);
      });

    const pinch = Gesture.Pinch()
      .runOnJS(true)
      // The pinch's own focal point is in the view on phones, but in the window on web.
      .onTouchesDown(({ allTouches }) => {
        touch.pinched = {
          x: mean(allTouches.map(({ x }) => x)),
          eightPx: viewport.getState().eightPx,
        };
      })
      // Passed by name, Babel makes these two worklets, which `scheduleOnRN` refuses.
      .onStart(() => hold())
      .onUpdate(
        withNewest(({ scale }) =>
          viewport.zoomBy(
            (touch.pinched.eightPx * scale) / viewport.getState().eightPx,
            touch.pinched.x,
          ),
        ),
      )
      .onEnd(() => letGo());

    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(6)
      // The lane's taps are its sections' own.
      .hitSlop({ bottom: -LANE_HEIGHT })
      .onStart(tapped);

    return {
      scroll,
      all: Gesture.Race(Gesture.Simultaneous(scroll, pinch), tap),
    };
  }, [viewport, scroller, lastX, tapped]);
};
