import {
  autoScrollPx,
  scrollBy,
  snapToEight,
  xOfTime,
} from '@unocho/core/timeline';
import { useCallback, useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * The gesture that drags an `edge` from `ms`. The UI thread follows the finger
 * and scrolls at the sides. React gets `{ edge, eight }` through `onDrag` when
 * the edge snaps to another eight, and through `onDrop` when the finger lifts.
 * A drag that turns into a pinch, or is cancelled, ends with `onDrag(null)`.
 */
export const useEdgeDrag = (
  ms,
  {
    viewport: { view, isHeld, move },
    gestures: { scroll, pinch, isPinch },
    edge,
    eightTimes,
    onDrag,
    onDrop,
  },
) => {
  // The compiler would drop the `useCallback`, and each render would restart the frames.
  'use no memo';
  // Shared, so that the gesture is not rebuilt while it moves the edge.
  const edgeMs = useDerivedValue(() => ms);
  const offsetPx = useSharedValue(0);
  const x = useSharedValue(null);
  const snapped = useSharedValue(null);

  const follow = useCallback(
    ({ timeSincePreviousFrame }) => {
      'worklet';
      // A frame can come between the drop and the end of the frames.
      if (x.get() === null) return;
      if (isPinch.get()) {
        x.set(null);
        return scheduleOnRN(onDrag, null);
      }
      const px = autoScrollPx(view.get(), x.get(), timeSincePreviousFrame ?? 0);
      if (px) move(scrollBy, px);
      const eight = snapToEight(view.get(), x.get(), eightTimes);
      if (eight !== snapped.get()) scheduleOnRN(onDrag, { edge, eight });
      snapped.set(eight);
    },
    [view, move, isPinch, x, snapped, edge, eightTimes, onDrag],
  );
  const { setActive } = useFrameCallback(follow, false);
  // Another finger may delete the section in the middle of a drag.
  useEffect(
    () => () => {
      isHeld.set(false);
      onDrag(null);
    },
    [isHeld, onDrag],
  );

  return useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-3, 3])
        .blocksExternalGesture(scroll)
        .simultaneousWithExternalGesture(pinch)
        .onBegin(({ absoluteX }) => {
          'worklet';
          offsetPx.set(xOfTime(view.get(), edgeMs.get()) - absoluteX);
        })
        .onStart(({ absoluteX }) => {
          'worklet';
          x.set(absoluteX + offsetPx.get());
          snapped.set(null);
          isHeld.set(true);
          scheduleOnRN(setActive, true);
        })
        .onUpdate(({ absoluteX }) => {
          'worklet';
          if (x.get() !== null) x.set(absoluteX + offsetPx.get());
        })
        .onEnd((_, hasLifted) => {
          'worklet';
          if (hasLifted && x.get() !== null && !isPinch.get()) {
            const eight = snapToEight(view.get(), x.get(), eightTimes);
            scheduleOnRN(onDrop, { edge, eight });
          } else scheduleOnRN(onDrag, null);
          x.set(null);
          isHeld.set(false);
          scheduleOnRN(setActive, false);
        }),
    [
      view,
      isHeld,
      scroll,
      pinch,
      isPinch,
      edge,
      eightTimes,
      onDrag,
      onDrop,
      edgeMs,
      offsetPx,
      x,
      snapped,
      setActive,
    ],
  );
};
