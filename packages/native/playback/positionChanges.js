import { onEveryFrame } from '../device/frames';

const listeners = new Set();

export const notifyPositionChange = () =>
  listeners.forEach((listener) => listener());

/**
 * Calls `listener` when any player starts, stops or jumps, and on every frame
 * too if `isPlaying`, until the result is called.
 */
export const onPositionChange = (listener, isPlaying) => {
  listeners.add(listener);
  const stopFrames = isPlaying ? onEveryFrame(listener) : undefined;
  return () => {
    listeners.delete(listener);
    stopFrames?.();
  };
};
