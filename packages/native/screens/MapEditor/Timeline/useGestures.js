import { mean } from '@unocho/core/numbers';
import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { oncePerFrame } from '../../../device/frames';
import { useReducedMotion } from '../../../device/motion';
import { useSteadyHandler } from '../../../hooks/useSteadyHandler';
import { LANE_HEIGHT } from './sizes';

const withNewest = (draw) => oncePerFrame((touches) => draw(touches.at(-1)));

/** Dragging and pinching the timeline, and tapping above its lane. */
export const useGestures = (viewport, onTap) => {
  const tapped = useSteadyHandler(onTap);
  const glides = !useReducedMotion();
  useEffect(() => () => viewport.glide(0), [viewport]);

  return useMemo(() => {
    // One object, since Babel gives each gesture callback its own copy of a `let`.
    const touch = {};
    const hold = () => viewport.change({ isHeld: true });
    // Not at once: a browser ends a drag with a click on the band under it.
    const letGo = () =>
      requestAnimationFrame(() => viewport.change({ isHeld: false }));

    const scroll = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-14, 14])
      .onBegin(({ absoluteX }) => {
        viewport.glide(0);
        touch.lastX = absoluteX;
        touch.hasPinched = false;
      })
      .onStart(hold)
      .onUpdate(
        withNewest(({ absoluteX, numberOfPointers }) => {
          touch.hasPinched ||= numberOfPointers > 1;
          if (!touch.hasPinched) viewport.scrollBy(touch.lastX - absoluteX);
          touch.lastX = absoluteX;
        }),
      )
      .onEnd(({ velocityX }) => {
        if (glides && !touch.hasPinched) viewport.glide(-velocityX / 1000);
        letGo();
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
      .onStart(hold)
      .onUpdate(
        withNewest(({ scale }) =>
          viewport.zoomBy(
            (touch.pinched.eightPx * scale) / viewport.getState().eightPx,
            touch.pinched.x,
          ),
        ),
      )
      .onEnd(letGo);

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
  }, [viewport, glides, tapped]);
};
