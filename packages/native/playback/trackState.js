import { Problem } from '@unocho/core/problems';
import { createStore } from 'zustand';
import { tellOfClockChange } from './watchClocks';

export const EMPTY_TRACK = {
  status: 'empty',
  problem: null,
  source: null,
  durationMs: null,
  seeksRoughly: false,
};

/** `jumps` counts the times that the clock has been moved. */
export const createTrackState = () => {
  const store = createStore(() => ({ ...EMPTY_TRACK, rate: 1, jumps: 0 }));
  store.subscribe(tellOfClockChange);
  return {
    ...store,
    is: (status) => store.getState().status === status,
    jump: (changes) =>
      store.setState(({ jumps }) => ({ ...changes, jumps: jumps + 1 })),
  };
};

export const asPlaybackProblem = (cause) =>
  cause instanceof Problem
    ? cause
    : new Problem('playback.problems.cannotPlay', {}, { cause });
