import { useLayoutEffect, useState } from 'react';
import { afterPaint } from '../device/afterPaint';

/**
 * False until a component's first frame is on the screen. `useDeferredValue`
 * would starve while a playhead renders on every frame.
 */
export const useIsPainted = () => {
  const [isPainted, setPainted] = useState(false);
  useLayoutEffect(() => {
    afterPaint().then(() => setPainted(true));
  }, []);
  return isPainted;
};
