import { COUNTDOWN_MS } from '@unocho/core/joining';
import { useState } from 'react';
import { useSecond } from './useSecond';

const NOT_STARTED = { zeroAtMs: null, taps: [] };

/**
 * A song that is played in another app as a countdown ends, and the `taps` made
 * along with it. `ms` is the time in the song to the second, or null before
 * `start`. `timeAt` turns an instant, such as a touch's, into an exact one.
 */
export const useCountdown = () => {
  const [{ zeroAtMs, taps }, setRun] = useState(NOT_STARTED);
  const isRunning = zeroAtMs !== null;
  const timeAt = (atMs = performance.now()) => atMs - (zeroAtMs ?? atMs);
  const ms = useSecond(timeAt, isRunning);
  return {
    ms: isRunning ? ms : null,
    taps,
    timeAt,
    start: (atMs) => setRun({ zeroAtMs: atMs + COUNTDOWN_MS, taps: [] }),
    addTap: (atMs) =>
      setRun((run) => ({ ...run, taps: [...run.taps, timeAt(atMs)] })),
    reset: () => setRun(NOT_STARTED),
  };
};
