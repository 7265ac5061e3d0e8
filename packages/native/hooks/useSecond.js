import { useFrameValue } from './useFrameValue';

/** A time in ms, cut to the second, so that it renders only once in each. */
export const useSecond = (readMs, isPlaying) =>
  useFrameValue(() => Math.floor(readMs() / 1000) * 1000, isPlaying);
