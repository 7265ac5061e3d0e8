/** Sound cannot arrive early: a negative latency is a habit of tapping early. */
export const soundDelayOf = (latencyMs) => Math.max(0, latencyMs);

/** The music as it reaches the ear, `latencyMs()` after it is played. */
export const withLatency = (clock, latencyMs) => ({
  timeAt: (atMs) => clock.timeAt(atMs - latencyMs()),
  isRunning: clock.isRunning,
});

/** A positive nudge makes every count come that much later in the music. */
export const withNudge = (clock, nudgeMs) => ({
  timeAt: (atMs) => clock.timeAt(atMs) - nudgeMs(),
  isRunning: clock.isRunning,
});
