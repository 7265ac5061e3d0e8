import { mean } from '../numbers/index.js';

const READINGS_KEPT = 16;
// Chromium makes a false start: it moves by one buffer, then rests until heard.
const FALSE_START_MS = 30;
// Some browsers move the position in steps, so a short rest is not a stop.
const LONGEST_REST_MS = 60;
// A reading further off than this is news, not jitter.
const JITTER_MS = 30;
// A player that is this far behind was moved, by the lock screen for one.
const OUTSIDE_SEEK_MS = 750;
const HISTORY_MS = 3000;

/**
 * The clock of a player whose position is read now and then. It runs only once
 * the position has been seen to move. When it finds itself ahead it waits for
 * the player, so that only a seek ever takes it backwards.
 */
export const createPlayerClock = () => {
  // What was shown stays as it was: each stretch answers from its instant on.
  let stretches;
  let lastReading;
  let offsets;
  let isRunning;
  let rate = 1;
  let leadMs = 0;

  const timeAt = (atMs) =>
    stretches
      .findLast(({ fromMs }, index) => fromMs <= atMs || !index)
      .at(atMs);

  const carryOn = (fromMs, line) => {
    const reachedMs = timeAt(fromMs);
    while (stretches[1]?.fromMs < fromMs - HISTORY_MS) stretches.shift();
    stretches.push({ fromMs, at: (atMs) => Math.max(reachedMs, line(atMs)) });
  };

  const offsetOf = (ms, atMs) => ms + leadMs - atMs * rate;

  const fittedLine = () => {
    const [offset, slope] = [mean(offsets), rate];
    return (atMs) => offset + atMs * slope;
  };

  const jumpTo = (ms) => {
    stretches = [{ fromMs: -Infinity, at: () => ms }];
    lastReading = { ms, atMs: -Infinity };
    isRunning = false;
  };

  const stop = (ms, atMs) => {
    if (ms < timeAt(atMs) - OUTSIDE_SEEK_MS) return jumpTo(ms);
    carryOn(atMs, () => ms);
    lastReading = { ms, atMs };
    isRunning = false;
  };

  const start = (ms, atMs) => {
    const movedAtMs = atMs - (ms - lastReading.ms) / rate;
    offsets = [offsetOf(ms, atMs)];
    carryOn(Math.max(movedAtMs, stretches.at(-1).fromMs), fittedLine());
    lastReading = { ms, atMs };
    isRunning = true;
  };

  const follow = (ms, atMs) => {
    const isNews = Math.abs(offsetOf(ms, atMs) - mean(offsets)) > JITTER_MS;
    const earlier = isNews ? [] : offsets.slice(1 - READINGS_KEPT);
    offsets = [...earlier, offsetOf(ms, atMs)];
    carryOn(atMs, fittedLine());
    lastReading = { ms, atMs };
  };

  jumpTo(0);

  return {
    timeAt,
    isRunning: () => isRunning,
    /** A seek: the clock stands at `ms` until the player moves past it. */
    jumpTo,
    /** A pause, with the position that the player stopped at. */
    stop,

    /** The player said that it was at `ms` at that instant. */
    observe: (ms, atMs) => {
      if (ms < timeAt(atMs) - OUTSIDE_SEEK_MS) jumpTo(ms);
      else if (!isRunning) {
        if (ms > lastReading.ms + FALSE_START_MS * rate) start(ms, atMs);
      } else if (ms > lastReading.ms) follow(ms, atMs);
      else if (atMs - lastReading.atMs > LONGEST_REST_MS) stop(ms, atMs);
    },

    /** At this rate, the sound runs `newLeadMs` ahead of the position. */
    setRate: (newRate, atMs, newLeadMs = 0) => {
      rate = newRate;
      leadMs = newLeadMs;
      if (!isRunning) return;
      offsets = [timeAt(atMs) - atMs * rate];
      carryOn(atMs, fittedLine());
    },

    /** Takes over from another player, whose `timeAt` tells the past. */
    inherit: (earlierTimeAt, atMs) => {
      const { at } = stretches.at(-1);
      stretches = [{ fromMs: -Infinity, at: earlierTimeAt }];
      carryOn(atMs, at);
    },
  };
};
