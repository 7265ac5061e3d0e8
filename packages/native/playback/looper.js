import { setTimer } from './timers';

const NOTICE_MS = 2500;
const CHECK_EVERY_MS = 200;

/** Takes a player from `endMs` back to `startMs` until the result is called. */
export const keepLooping = (player, { startMs, endMs }) => {
  let isTurning = false;
  let cancelCheck;

  const check = async () => {
    cancelCheck = setTimer(check, CHECK_EVERY_MS);
    const { status, rate, source } = player.getState();
    const leftMs = (endMs - player.clock.timeAt(performance.now())) / rate;
    if (status === 'ended') {
      // The file ran out before the last eight did.
      player.seek(startMs);
      player.play();
    } else if (status === 'playing' && leftMs < NOTICE_MS && !isTurning) {
      isTurning = true;
      const placeOf = (ms) => ms - endMs + startMs;
      await player.switchTo(source, { atMs: endMs, placeOf });
      isTurning = false;
    }
  };

  check();
  return () => {
    cancelCheck();
    player.cancelSwitch();
  };
};
