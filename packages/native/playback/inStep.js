import { createDelay } from '@unocho/core/clock';
import { sleep } from './timers';

// Not 0: a browser may move a silent player off the sound card and its clock.
export const INAUDIBLE = 0.0001;

const GLANCE_MS = 4;
const LONGEST_START_MS = 1500;

// The longer of the last two counts: files differ, and spare time does no harm.
let seeksMs = [4];
// From `play()` until the position moves.
const starting = createDelay(64);

/** How far ahead a deck must be asked for, to be playing by then. */
export const noticeNeededMs = () => Math.max(...seeksMs) + starting.usualMs();

/**
 * Starts a deck so that its time matches `targetAt(instant)`. No player takes a
 * start time, so it is cued ahead and started early by the usual lag. Resolves
 * with how far ahead it landed, in real ms, or with null if it was not wanted.
 */
export const startInStep = async (deck, targetAt, { rate, isWanted }) => {
  const isOff = () => deck.isReleased() || !isWanted();
  const lagMs = starting.usualMs();
  const cuedAtMs = performance.now();
  const cueMs = Math.max(0, targetAt(cuedAtMs + noticeNeededMs()));
  deck.pause();
  await deck.seek(cueMs);
  seeksMs = [...seeksMs.slice(-1), performance.now() - cuedAtMs];
  const waitMs = (cueMs - targetAt(performance.now())) / rate - lagMs;
  // On a phone, even the shortest sleep lasts until the next frame or event.
  if (waitMs > GLANCE_MS) await sleep(waitMs);
  if (isOff()) return null;

  const askedAtMs = performance.now();
  deck.play();
  while (!deck.clock.isRunning()) {
    await sleep(GLANCE_MS);
    if (isOff()) return null;
    if (performance.now() - askedAtMs > LONGEST_START_MS) return -Infinity;
  }
  const nowMs = performance.now();
  const playedMs = (deck.clock.timeAt(nowMs) - cueMs) / rate;
  starting.note(nowMs - playedMs - askedAtMs);
  return (deck.clock.timeAt(nowMs) - targetAt(nowMs)) / rate;
};
