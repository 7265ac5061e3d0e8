import { useLayoutEffect, useState } from 'react';
import { afterPaint } from '../device/afterPaint';

/**
 * Follows `value` once the frame that brought it is on the screen.
 * `useDeferredValue` would starve while a playhead renders on every frame.
 */
export const useAFrameLate = (value, first = value) => {
  const [late, setLate] = useState(first);
  useLayoutEffect(() => {
    let isWanted = true;
    afterPaint().then(() => isWanted && setLate(value));
    return () => {
      isWanted = false;
    };
  }, [value]);
  return late;
};
