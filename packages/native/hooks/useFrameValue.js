import { useCallback, useRef, useSyncExternalStore } from 'react';

/**
 * A primitive that depends on the clock. It is read on every render, and on
 * every frame while `isActive`; only a change renders, within that frame.
 */
export const useFrameValue = (read, isActive = true) => {
  const latest = useRef();
  latest.current = { read, value: read() };

  const watchFrames = useCallback(
    (onChange) => {
      if (!isActive) return () => {};
      let frame;
      const onFrame = () => {
        frame = requestAnimationFrame(onFrame);
        latest.current.value = latest.current.read();
        onChange();
      };
      frame = requestAnimationFrame(onFrame);
      return () => cancelAnimationFrame(frame);
    },
    [isActive],
  );

  return useSyncExternalStore(watchFrames, () => latest.current.value);
};
