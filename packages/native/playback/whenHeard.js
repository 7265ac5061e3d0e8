import { setTimer } from './timers';

// How often to look again at a player that stands just short of the place.
const SHORTEST_WAIT_MS = 10;

/**
 * Calls `action` once, when a playing player is heard to reach `ms`, unless the
 * result is called first. It needs no frames, so it works in the background.
 */
export const whenHeard = (player, ms, action) => {
  let cancelTimer;
  const leftMs = () => (ms - player.heardAt()) / player.getState().rate;

  const wait = () => {
    cancelTimer?.();
    if (player.getState().status !== 'playing') return;
    cancelTimer = setTimer(check, Math.max(SHORTEST_WAIT_MS, leftMs()));
  };
  const check = () => {
    if (leftMs() > 0) return wait();
    cancel();
    action();
  };
  const cancel = () => {
    cancelTimer?.();
    unsubscribe();
  };

  const unsubscribe = player.subscribe(wait);
  wait();
  return cancel;
};
