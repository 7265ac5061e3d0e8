import { setAlarm } from './alarms';

const NOTICE_MS = 2500;
const CHECK_EVERY_MS = 200;

/** Takes a track from `endMs` back to `startMs` until the result is called. */
export const keepLooping = (track, { startMs, endMs }) => {
  let isTurning = false;
  let cancelCheck;

  const check = async () => {
    cancelCheck = setAlarm(check, CHECK_EVERY_MS);
    const { status, rate, source } = track.getState();
    const leftMs = (endMs - track.clock.timeAt(performance.now())) / rate;
    if (status === 'ended') {
      // The file ran out before the last eight did.
      track.seek(startMs);
      track.play();
    } else if (status === 'playing' && leftMs < NOTICE_MS && !isTurning) {
      isTurning = true;
      const placeOf = (ms) => ms - endMs + startMs;
      await track.handOver(source, { atMs: endMs, placeOf });
      isTurning = false;
    }
  };

  check();
  return () => {
    cancelCheck();
    track.stay();
  };
};
