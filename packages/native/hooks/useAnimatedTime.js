import { useLayoutEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { onPositionChange } from '../playback/positionChanges';

const READ_EVERY_MS = 100;
const RUN_AHEAD = {
  duration: 2000,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/**
 * A player's clock, `timeAt(atMs)`, as a shared value. Between readings it runs
 * on by itself on the UI thread, so a busy moment does not stop a playhead.
 */
export const useAnimatedTime = (timeAt, isPlaying) => {
  const ms = useSharedValue(0);
  useLayoutEffect(() => {
    const read = () => {
      const nowMs = performance.now();
      ms.set(timeAt(nowMs));
      if (isPlaying) {
        ms.set(withTiming(timeAt(nowMs + RUN_AHEAD.duration), RUN_AHEAD));
      }
    };
    read();
    const timer = isPlaying ? setInterval(read, READ_EVERY_MS) : undefined;
    const stopListening = onPositionChange(read);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [ms, timeAt, isPlaying]);
  return ms;
};
