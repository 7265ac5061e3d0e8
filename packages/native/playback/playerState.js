import { Problem } from '@unocho/core/problems';
import { createStore } from 'zustand';
import { logError } from '../device/errorLog';
import { notifyPositionChange } from './positionChanges';

export const EMPTY_PLAYER = {
  status: 'empty',
  problem: null,
  source: null,
  durationMs: null,
  seeksRoughly: false,
};

/** `jumpCount` counts the times that the clock has been moved. */
export const createPlayerState = () => {
  const store = createStore(() => ({ ...EMPTY_PLAYER, rate: 1, jumpCount: 0 }));
  store.subscribe(notifyPositionChange);
  return {
    ...store,
    is: (status) => store.getState().status === status,
    jump: (changes) =>
      store.setState(({ jumpCount }) => ({
        ...changes,
        jumpCount: jumpCount + 1,
      })),
  };
};

/** Logs a failure, and gives the problem to show for it. */
export const asPlaybackProblem = (cause) => {
  logError(cause);
  return cause instanceof Problem
    ? cause
    : new Problem('playback.problems.cannotPlay', {}, { cause });
};
