import { create } from 'zustand';
import { afterPaint } from '../device/afterPaint';
import { SCREENS_SLIDE } from '../device/motion';

export const useIsLeaving = create(() => false);

/**
 * Answers a press that replaces the screen. Where screens do not slide, the one
 * in front starts to fade, and goes on fading while `change` draws the next.
 */
export const changeScreen = async (change) => {
  if (SCREENS_SLIDE) return change();
  if (useIsLeaving.getState()) return;
  useIsLeaving.setState(true);
  await afterPaint();
  useIsLeaving.setState(false);
  change();
};
