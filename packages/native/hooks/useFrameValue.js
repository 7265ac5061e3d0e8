import { useCallback, useRef, useSyncExternalStore } from 'react';
import { onEveryFrame } from '../device/frames';
import { onTrackChange } from '../playback/trackState';

/**
 * A primitive that depends on a track's clock. It is read on every render, seek
 * and stop, and on every frame while `isActive`; only a change renders.
 */
export const useFrameValue = (read, isActive = true) => {
  'use no memo';
  const latest = useRef();
  latest.current = { read, value: read() };

  const watchClock = useCallback(
    (onChange) => {
      const readAgain = () => {
        latest.current.value = latest.current.read();
        onChange();
      };
      const stops = [onTrackChange(readAgain)];
      if (isActive) stops.push(onEveryFrame(readAgain));
      return () => stops.forEach((stop) => stop());
    },
    [isActive],
  );

  return useSyncExternalStore(watchClock, () => latest.current.value);
};
