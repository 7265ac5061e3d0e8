import { createBeatCounter } from '@unocho/core/counting';
import { onEveryFrame } from '../device/frames';
import { setTimer } from './timers';

// A change waits for the next frame to be seen, so it is made a little early.
const FRAME_LEAD_MS = 12;
const WAITING_MS = 20;

/**
 * Tells `onPosition` where a clock is in a song, and `onStrike` of each beat as
 * it falls. It wakes on every frame, and on a timer for when nothing is drawn.
 */
export const createBeatTicker = (clock, { onPosition, onStrike }) => {
  const counter = createBeatCounter();

  /** Starts afresh. While playing, returns what stops it. */
  const follow = ({ song, span, rate, isPlaying }) => {
    let shown;
    let cancelTimer;
    const tick = () => {
      const atMs = performance.now();
      const ms = clock.timeAt(atMs + FRAME_LEAD_MS);
      const reading = counter.read(song, { ms, atMs, rate, span });
      if (isPlaying && reading.isStruck) onStrike(reading.position);
      if (reading.position !== shown) onPosition((shown = reading.position));
      return reading.nextInMs;
    };
    const onTimer = () => {
      const nextInMs = tick();
      cancelTimer = setTimer(
        onTimer,
        clock.isRunning() ? nextInMs : WAITING_MS,
      );
    };

    counter.reset();
    tick();
    if (!isPlaying) return;
    const stopFrames = onEveryFrame(tick);
    cancelTimer = setTimer(onTimer, 0);
    return () => {
      cancelTimer();
      stopFrames();
    };
  };

  return { follow };
};
