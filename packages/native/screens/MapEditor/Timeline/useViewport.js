import { firstView, hasMoved } from '@unocho/core/timeline';
import { useState } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore } from 'zustand';

const HELD_SLACK_PX = 64;
const SLACK_PX = 8;

/**
 * The timeline's view, which lives on the UI thread. `view` and its `scrollPx`
 * are shared values, as is `isHeld`, which lasts as long as a gesture and its
 * glide. `move(change, ...values)` applies a change of view from core, and can
 * be called on either thread.
 *
 * `copy` is a store of the view, from which React chooses what to draw. It is
 * renewed only when the real one has moved some way from it.
 */
export const useViewport = (extent) => {
  const [first] = useState(() => firstView(extent));
  const [copy] = useState(() => createStore(() => first));
  const { setState: setCopy } = copy;
  const copied = useSharedValue(first);
  const moved = useSharedValue(first);
  // A value of its own, so that a glide can animate it.
  const scrollPx = useSharedValue(0);
  const isHeld = useSharedValue(false);
  const view = useDerivedValue(() => ({
    ...moved.get(),
    scrollPx: scrollPx.get(),
  }));

  const move = (change, ...values) => {
    'worklet';
    moved.modify((before) => {
      'worklet';
      const next = change({ ...before, scrollPx: scrollPx.get() }, ...values);
      scrollPx.set(next.scrollPx);
      return next;
    });
  };

  useAnimatedReaction(
    () =>
      hasMoved(
        view.get(),
        copied.get(),
        isHeld.get() ? HELD_SLACK_PX : SLACK_PX,
      ),
    (isStale) => {
      if (!isStale) return;
      copied.set(view.get());
      scheduleOnRN(setCopy, view.get());
    },
  );

  return { view, scrollPx, isHeld, move, copy };
};
