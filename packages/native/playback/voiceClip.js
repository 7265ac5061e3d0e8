import {
  mixWavInSteps,
  voiceInstrument,
  voiceStrokes,
} from '@unocho/core/audio';
import { beatsBetween } from '@unocho/core/beats';
import { isCounted } from '@unocho/core/counting';
import { clamp } from '@unocho/core/numbers';
import { runAudioWork } from './audioWork';
import { sleep } from './timers';
import { openDeck } from './deck';
import { loadBank } from './soundBank';
import { openSource } from './sources';

// 19 MB, and the whole of most songs.
const LONGEST_CLIP_MS = 5 * 60_000;
const MARGIN_MS = 5000;

const render = async ({ beatMap, rate, endMs, ...words }, fromMs, toMs) => {
  // The press that asked for the voice shows first.
  await sleep(0);
  const bank = await loadBank([voiceInstrument(words.language)]);
  const beats = beatsBetween(beatMap, fromMs, Math.min(toMs, endMs))
    .filter(isCounted)
    .map(({ ms, count }) => ({ ms: (ms - fromMs) / rate, count }));
  const strokes = voiceStrokes(beats, words, bank);
  return runAudioWork(mixWavInSteps(strokes, (toMs - fromMs) / rate));
};

/**
 * The voice for the minutes of a song around `aroundMs`, on two decks so that
 * one can be cued while the other speaks. It is rendered for the song's speed,
 * so the words themselves are never stretched.
 */
export const openVoiceClip = (script, aroundMs) => {
  const spanMs = LONGEST_CLIP_MS * script.rate;
  const [firstMs, lastMs] = [-MARGIN_MS, script.endMs + 2 * MARGIN_MS];
  const latestFromMs = Math.max(firstMs, lastMs - spanMs);
  const fromMs = clamp(aroundMs - spanMs / 3, firstMs, latestFromMs);
  const toMs = fromMs === latestFromMs ? lastMs : fromMs + spanMs;

  const file = openSource({ wav: render(script, fromMs, toMs) });
  const openings = [1, 2].map(async () =>
    openDeck({ file: { uri: (await file).uri } }),
  );

  return {
    script,
    decks: Promise.all(openings),
    covers: (ms) =>
      (fromMs === firstMs || ms >= fromMs) &&
      (toMs === lastMs || ms < toMs - MARGIN_MS),
    placeOf: (ms) => (ms - fromMs) / script.rate,
    release: async () => {
      const [written, ...decks] = await Promise.allSettled([file, ...openings]);
      decks.forEach(({ value }) => value?.release());
      written.value?.close();
    },
  };
};
