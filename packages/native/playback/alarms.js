const alarms = new Set();

/** A `setTimeout` that `ringDueAlarms` can also fire. Returns its cancel. */
export const setAlarm = (action, afterMs) => {
  const cancel = () => {
    clearTimeout(timer);
    return alarms.delete(alarm);
  };
  const ring = () => cancel() && action();
  const alarm = { dueMs: performance.now() + afterMs, ring };
  const timer = setTimeout(ring, Math.max(0, Math.ceil(afterMs)));
  alarms.add(alarm);
  return cancel;
};

/** Android stops timers in the background, but not a player's events. */
export const ringDueAlarms = () =>
  [...alarms]
    .filter(({ dueMs }) => dueMs <= performance.now())
    .forEach(({ ring }) => ring());

export const sleep = (ms) => new Promise((wake) => setAlarm(wake, ms));
