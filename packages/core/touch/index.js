/*
 * The one rule for stray taps: a control that has just appeared under a tapping
 * finger does not fire.
 *
 * A tap is { control, purpose, isTimed, x, y, atMs }. `control` is whatever
 * tells one control from another, and `purpose` is what it does at the moment,
 * so that Download and the Cancel that it turns into count as two. `isTimed`
 * marks a control that is tapped to music.
 */

/** How far a finger drifts between taps that were aimed only once. */
export const SAME_PLACE_POINTS = 32;

const DOUBLE_TAP_MS = 700;
// A single tap to music is taken to have this rhythm.
const USUAL_GAP_MS = 400;
// An eight at 80 BPM. Taps further apart are no rhythm.
const SLOWEST_GAP_MS = 6000;
// Wide, as a slider only learns of a tap when the finger lifts.
const IN_RHYTHM_WITHIN_MS = 200;

/**
 * How long a finger may go on after a tap. `gapMs` is the time since its
 * control was last tapped, if that was the tap before.
 */
export const tappingMs = ({ isTimed, gapMs = 0 }) => {
  if (!isTimed) return DOUBLE_TAP_MS;
  const paceMs = Math.max(USUAL_GAP_MS, gapMs < SLOWEST_GAP_MS ? gapMs : 0);
  return DOUBLE_TAP_MS + 1.25 * paceMs;
};

// After a single tap on a pad, the first one that follows sets the rhythm.
const keepsRhythm = ({ isTimed, atMs, gapMs, untilMs }, tap) =>
  isTimed &&
  (gapMs
    ? Math.abs(tap.atMs - atMs - gapMs) < IN_RHYTHM_WITHIN_MS
    : tap.atMs < untilMs);

/** Makes a function that is given every tap, and tells whether it was meant. */
export const createTapFilter = () => {
  let last = null;
  return (tap) => {
    const isRepeat =
      tap.control === last?.control && tap.purpose === last.purpose;
    const isUnderFinger =
      last &&
      !isRepeat &&
      Math.hypot(tap.x - last.x, tap.y - last.y) < SAME_PLACE_POINTS;
    // A finger that goes on keeping time has not noticed that its pad is gone.
    if (isUnderFinger && keepsRhythm(last, tap)) {
      const gapMs = last.gapMs || tap.atMs - last.atMs;
      last = { ...last, gapMs, atMs: tap.atMs };
      return false;
    }
    if (isUnderFinger && tap.atMs < last.untilMs) return false;
    const gapMs = isRepeat ? tap.atMs - last.atMs : 0;
    last = { ...tap, gapMs, untilMs: tap.atMs + tappingMs({ ...tap, gapMs }) };
    return true;
  };
};
