import { setTimer } from './timers';

const NOTICE_MS = 2500;
const CHECK_EVERY_MS = 200;

/** Takes a player from `endMs` back to `startMs` until the result is called. */
export const keepLooping = (player, { startMs, endMs }) => {
  let isTurning = false;
  let cancelCheck;

  const turn = async (source) => {
    isTurning = true;
    const placeOf = (ms) => ms - endMs + startMs;
    const problem = await player.switchTo(source, { atMs: endMs, placeOf });
    isTurning = false;
    // With no second player to be had, a seek does it, with a small gap.
    if (problem && player.heardAt() >= endMs) player.seek(startMs);
  };

  const check = () => {
    cancelCheck = setTimer(check, CHECK_EVERY_MS);
    const { status, rate, source } = player.getState();
    const leftMs = (endMs - player.clock.timeAt(performance.now())) / rate;
    if (status === 'playing' && leftMs < NOTICE_MS && !isTurning) turn(source);
  };

  // The file can run out before the last eight does. A locked phone may run no
  // timer after that, so this does not wait for one.
  const restartIfEnded = () => {
    if (player.getState().status !== 'ended') return;
    player.seek(startMs);
    player.play();
  };

  const unsubscribe = player.subscribe(restartIfEnded);
  restartIfEnded();
  check();
  return () => {
    unsubscribe();
    cancelCheck();
    player.cancelSwitch();
  };
};
