/** A second touch this soon after a tap is the finger bouncing. */
export const BOUNCE_MS = 80;

/** The taps in order, without those that follow a kept one too closely. */
export const withoutBounces = (tapsMs, bounceMs = BOUNCE_MS) => {
  const kept = [];
  for (const ms of [...tapsMs].sort((a, b) => a - b)) {
    if (!kept.length || ms - kept.at(-1) >= bounceMs) kept.push(ms);
  }
  return kept;
};
