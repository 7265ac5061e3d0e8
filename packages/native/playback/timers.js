const timers = new Set();

/** A `setTimeout` that `runDueTimers` can also fire. Returns its cancel. */
export const setTimer = (action, afterMs) => {
  const cancel = () => {
    clearTimeout(timeout);
    return timers.delete(timer);
  };
  const run = () => cancel() && action();
  const timer = { dueMs: performance.now() + afterMs, run };
  const timeout = setTimeout(run, Math.max(0, Math.ceil(afterMs)));
  timers.add(timer);
  return cancel;
};

/** Android stops timeouts in the background, but not a player's events. */
export const runDueTimers = () =>
  [...timers]
    .filter(({ dueMs }) => dueMs <= performance.now())
    .forEach(({ run }) => run());

export const sleep = (ms) => new Promise((wake) => setTimer(wake, ms));
