import { useLayoutEffect, useMemo } from 'react';
import {
  cancelAnimation,
  clamp,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * The viewport's half on the UI thread, where a finger and the playhead scroll
 * it. `view` is a copy of the viewport's state, `pannedPx` is how far those two
 * have moved it, `scrollPx` is where it stands, and `isPanning` lasts from a
 * drag's start to the end of its glide. All four are shared values.
 */
export const useScroller = ({ getState, subscribe, notePan }) => {
  const view = useSharedValue(getState());
  const pannedPx = useSharedValue(0);
  const isPanning = useSharedValue(false);
  const scrollPx = useDerivedValue(() => view.get().basePx + pannedPx.get());

  useLayoutEffect(() => {
    view.set(getState());
    return subscribe((state, before) => {
      view.set(state);
      // A jump or a zoom ends a glide.
      if (Math.abs(state.basePx - before.basePx) > 1) cancelAnimation(pannedPx);
    });
  }, [getState, subscribe, view, pannedPx]);
  useAnimatedReaction(
    () => pannedPx.get(),
    (px) => scheduleOnRN(notePan, px),
  );

  return useMemo(() => {
    const limits = () => {
      'worklet';
      const { basePx, lastPx } = view.get();
      return [-basePx, lastPx - basePx];
    };
    const panBy = (px) => {
      'worklet';
      const [least, most] = limits();
      pannedPx.set(clamp(pannedPx.get() + px, least, most));
    };
    return { view, pannedPx, scrollPx, isPanning, limits, panBy };
  }, [view, pannedPx, scrollPx, isPanning]);
};
