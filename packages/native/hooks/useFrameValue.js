import { useCallback, useRef, useSyncExternalStore } from 'react';
import { onPositionChange } from '../playback/positionChanges';

/**
 * A primitive that depends on a player's clock. It is read on every render, seek
 * and stop, and on every frame while `isActive`; only a change renders.
 */
export const useFrameValue = (read, isActive = true) => {
  'use no memo';
  const latest = useRef();
  latest.current = { read, value: read() };

  const subscribe = useCallback(
    (onChange) =>
      onPositionChange(() => {
        latest.current.value = latest.current.read();
        onChange();
      }, isActive),
    [isActive],
  );

  return useSyncExternalStore(subscribe, () => latest.current.value);
};
