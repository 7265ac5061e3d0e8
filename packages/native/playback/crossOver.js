import { FIRST_READING_ERROR_MS } from '../device/playerTraits';
import { sleep } from './timers';
import { INAUDIBLE, noticeNeededMs, startInStep } from './inStep';

const CLOSE_ENOUGH_MS = 24 + FIRST_READING_ERROR_MS;
const MOST_TRIES = 4;
// With this long to go, another try costs nothing.
const SPARE_TIME_MS = 800;
const CLOSE_WITH_TIME_MS = 8;

/**
 * Brings the deck `to` into step with the playing deck `from`, unheard, and
 * resolves at the moment to cross over: when `from` reaches `atMs`, or else as
 * soon as they are in step. With `byMs`, there is time until then to get closer.
 * `placeOf` turns a time in `from` into a time in `to`.
 */
export const prepareCrossOver = async (from, to, options) => {
  const { placeOf, atMs, byMs = atMs, rate, isWanted } = options;
  const timeUntil = (ms) =>
    ms === undefined ? 0 : (ms - from.clock.timeAt(performance.now())) / rate;
  const untilDueMs = () => timeUntil(atMs);

  while (isWanted() && !from.clock.isRunning()) await sleep(10);
  let hurriedTries = 0;
  while (isWanted()) {
    // At two tempos the decks agree at one instant only, so that is the aim.
    const aimMs = performance.now() + Math.max(untilDueMs(), noticeNeededMs());
    const placeMs = placeOf(from.clock.timeAt(aimMs));
    const targetAt = (instantMs) => placeMs + (instantMs - aimMs) * rate;
    // With no run-up, an unheard start would swallow the first stroke.
    const hasRunUp = placeMs > noticeNeededMs();
    to.setVolume(hasRunUp ? INAUDIBLE : 1);
    const aheadMs = await startInStep(to, targetAt, { rate, isWanted });
    const hasTime = timeUntil(byMs) > SPARE_TIME_MS;
    const closeMs = hasTime ? CLOSE_WITH_TIME_MS : CLOSE_ENOUGH_MS;
    if (!hasRunUp || Math.abs(aheadMs) <= closeMs) break;
    if (!hasTime && ++hurriedTries >= MOST_TRIES) break;
  }
  // A change of volume takes about as long to be heard as a start does.
  while (isWanted() && untilDueMs() > noticeNeededMs()) {
    await sleep(Math.min(100, untilDueMs() - noticeNeededMs()));
  }
};
