import { runInSlices } from '@unocho/core/slices';
import { isAnyPlaying } from './openPlayers';
import { sleep } from './timers';

// 3.5 MB as a wav, and twice that while it is decoded.
export const PIECE_MS = 20_000;
// On a phone each slice waits for a frame, so short ones take twice the time.
// With no count to draw, a slice need only be short enough for a press.
const QUIET_SLICE_MS = 60;

// Our own timer, since the work may be needed in Android's background.
const betweenSlices = () => sleep(0);

/** Runs a generator that mixes or converts sound, without freezing the screen. */
export const runAudioWork = (generator) =>
  runInSlices(generator, {
    betweenSlices,
    sliceMs: isAnyPlaying() ? undefined : QUIET_SLICE_MS,
  });

/** Awaits `action(fromMs, toMs)` for each piece of a song in turn. */
export const forEachPiece = async (durationMs, action) => {
  for (let fromMs = 0; fromMs < durationMs; fromMs += PIECE_MS) {
    if (fromMs) await betweenSlices();
    await action(fromMs, Math.min(durationMs, fromMs + PIECE_MS));
  }
};
