const LONGEST_LAG_MS = 5000;

let offsetMs = 0;

/**
 * An input event's own timestamp, on the clock of `performance.now()`. A stamp
 * from the future or the far past is on another clock, as on a phone that has
 * slept, and the promptest event then gives the offset between the two.
 */
export const eventTimeMs = (stampMs) => {
  const lagMs = performance.now() - (stampMs + offsetMs);
  if (lagMs < -1 || lagMs > LONGEST_LAG_MS) offsetMs += lagMs;
  return stampMs + offsetMs;
};
