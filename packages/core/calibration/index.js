import { clickStrokes, mixWav } from '../audio/index.js';
import { withoutBounces } from '../beats/index.js';
import { median, percentile, range, wrap } from '../numbers/index.js';

export const MIN_LATENCY_MS = -150;
export const MAX_LATENCY_MS = 550;
export const LEAST_CALIBRATION_TAPS = 10;
export const LISTENING_CLICKS = 4;
export const TAPPED_CLICKS = 16;

// Slow enough that Bluetooth's late tap is never taken for an early one.
const CLICK_GAP_MS = 850;
const EARLIEST_TAP_MS = -225;
const FIRST_CLICK_MS = 700;
// Three taps in four have to be this near the median.
const STEADY_WITHIN_MS = 60;

const CLICKS = LISTENING_CLICKS + TAPPED_CLICKS;

export const timeOfClick = (click) => FIRST_CLICK_MS + click * CLICK_GAP_MS;

/** The last click to have sounded, from 0, with the share of its gap gone by. */
export const clickAtTime = (ms) => (ms - FIRST_CLICK_MS) / CLICK_GAP_MS;

/** The clicks to listen to are low, and those to tap on are high. */
export const calibrationWav = () => {
  const clicks = range(CLICKS).map((click) => ({
    ms: timeOfClick(click),
    count: click < LISTENING_CLICKS ? 2 : 1,
  }));
  return mixWav(clickStrokes(clicks), timeOfClick(CLICKS) + EARLIEST_TAP_MS);
};

/**
 * Reads taps, timed by the player with no latency applied. Gives `latencyMs`,
 * or a `refusal`: 'tooFew', 'unsteady' or 'outOfRange'.
 */
export const measureLatency = (tapsMs) => {
  const opensMs = timeOfClick(LISTENING_CLICKS) + EARLIEST_TAP_MS;
  const delaysMs = withoutBounces(tapsMs)
    .filter((ms) => ms >= opensMs)
    .map((ms) => wrap(ms - opensMs, CLICK_GAP_MS) + EARLIEST_TAP_MS);
  if (delaysMs.length < LEAST_CALIBRATION_TAPS) return { refusal: 'tooFew' };

  const latencyMs = Math.round(median(delaysMs)) + 0;
  const straysMs = delaysMs.map((delayMs) => Math.abs(delayMs - latencyMs));
  if (percentile(straysMs, 0.75) > STEADY_WITHIN_MS) {
    return { refusal: 'unsteady' };
  }
  const isInRange = MIN_LATENCY_MS <= latencyMs && latencyMs <= MAX_LATENCY_MS;
  return isInRange ? { latencyMs } : { refusal: 'outOfRange' };
};
