import { mixWav, voiceInstrument, voiceStrokes } from '@unocho/core/audio';
import { beatsBetween } from '@unocho/core/beats';
import { isCounted } from '@unocho/core/counting';
import { clamp } from '@unocho/core/numbers';
import { sleep } from './alarms';
import { openDeck } from './deck';
import { loadBank } from './soundBank';
import { openSource } from './sources';

// 19 MB, and the whole of most songs.
const LONGEST_TAKE_MS = 5 * 60_000;
const MARGIN_MS = 5000;
// The press that asked for it is drawn first. An alarm rings in the background too.
const PAINT_MS = 20;

const render = async ({ beatMap, rate, endMs, ...words }, fromMs, toMs) => {
  await sleep(PAINT_MS);
  const bank = await loadBank([voiceInstrument(words.language)]);
  const beats = beatsBetween(beatMap, fromMs, Math.min(toMs, endMs))
    .filter(isCounted)
    .map(({ ms, count }) => ({ ms: (ms - fromMs) / rate, count }));
  return mixWav(voiceStrokes(beats, words, bank), (toMs - fromMs) / rate);
};

/**
 * The voice for the minutes of a song around `aroundMs`, on two decks so that
 * one can be cued while the other speaks. It is rendered for the song's speed,
 * so the words themselves are never stretched.
 */
export const openVoiceTake = (script, aroundMs) => {
  const spanMs = LONGEST_TAKE_MS * script.rate;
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
