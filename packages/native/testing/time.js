const { setImmediate } = jest.requireActual('node:timers/promises');

/** A timer function for tests and native fakes, which locking does not stop. */
export const outsideApp = (schedule) => schedule.outsideApp ?? schedule;

/**
 * Lets time pass on the tests' own clock, and promises settle on the way.
 * jest's `advanceTimersByTimeAsync` sleeps a real millisecond for each timer.
 */
export const passTime = async (ms) => {
  await setImmediate();
  let isOver = false;
  outsideApp(setTimeout)(() => (isOver = true), Math.max(0, ms));
  while (!isOver) {
    jest.advanceTimersToNextTimer();
    await setImmediate();
  }
};
