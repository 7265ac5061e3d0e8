const { setImmediate } = jest.requireActual('node:timers/promises');

/**
 * Lets time pass on the tests' own clock, and promises settle on the way.
 * jest's `advanceTimersByTimeAsync` sleeps a real millisecond for each timer.
 */
export const passTime = async (ms) => {
  await setImmediate();
  let isOver = false;
  setTimeout(() => (isOver = true), Math.max(0, ms));
  while (!isOver) {
    jest.advanceTimersToNextTimer();
    await setImmediate();
  }
};
