import { withNudge } from '@unocho/core/clock';
import { NO_SESSION } from '@unocho/core/counting';
import { create } from 'zustand';

/** The song being counted. It outlives its screen, in the docked player. */
export const useCountAlong = create(() => NO_SESSION);

const { getState } = useCountAlong;

/** The time in the map that the dancer hears. */
export const countClock = withNudge(
  {
    timeAt: (atMs) => getState().player?.heardAt(atMs) ?? 0,
    isRunning: () => Boolean(getState().player?.clock.isRunning()),
  },
  () => getState().nudgeMs,
);

export const mapTimeNow = () => countClock.timeAt(performance.now());
