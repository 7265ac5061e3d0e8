import { beatsBetween } from '../beats/index.js';
import { clamp } from '../numbers/index.js';
import { isCounted } from './beatCounter.js';

// 19 MB as a wav, and the whole of most songs.
const LONGEST_CLIP_MS = 5 * 60_000;
const MARGIN_MS = 5000;

/** The beats of a span that a voice or a click sounds on. */
export const countedBeats = (beatMap, fromMs, toMs) =>
  beatsBetween(beatMap, fromMs, toMs).filter(isCounted);

/**
 * Lays out the voice for the minutes of a song around `aroundMs`. Its times are
 * real ones at the song's `rate`, so the words themselves are never stretched.
 * `placeOf` turns a time in the song into one in the clip, and `covers` says
 * whether the clip still serves there.
 */
export const planVoiceClip = ({ beatMap, endMs, rate }, aroundMs) => {
  const spanMs = LONGEST_CLIP_MS * rate;
  const [firstMs, lastMs] = [-MARGIN_MS, endMs + 2 * MARGIN_MS];
  const latestFromMs = Math.max(firstMs, lastMs - spanMs);
  const fromMs = clamp(aroundMs - spanMs / 3, firstMs, latestFromMs);
  const toMs = fromMs === latestFromMs ? lastMs : fromMs + spanMs;
  const placeOf = (ms) => (ms - fromMs) / rate;
  const beats = countedBeats(beatMap, fromMs, Math.min(toMs, endMs));
  return {
    beats: beats.map(({ ms, count }) => ({ ms: placeOf(ms), count })),
    durationMs: placeOf(toMs),
    placeOf,
    covers: (ms) =>
      (fromMs === firstMs || ms >= fromMs) &&
      (toMs === lastMs || ms < toMs - MARGIN_MS),
  };
};
