import {
  mixWavInSteps,
  voiceInstrument,
  voiceStrokes,
} from '@unocho/core/audio';
import { planVoiceClip } from '@unocho/core/counting';
import { runAudioWork } from './audioWork';
import { loadBank } from './soundBank';
import { sleep } from './timers';
import { openDeck } from './deck';
import { openSource } from './sources';

/** The words of `{ language, pattern }` on the beats. */
export const loadVoiceStrokes = async (beats, words) =>
  voiceStrokes(beats, words, await loadBank([voiceInstrument(words.language)]));

const render = async ({ beats, durationMs }, script) => {
  // The press that asked for the voice shows first.
  await sleep(0);
  const strokes = await loadVoiceStrokes(beats, script);
  return runAudioWork(mixWavInSteps(strokes, durationMs));
};

/** What `planVoiceClip` lays out, on two decks: one is cued while the other speaks. */
export const openVoiceClip = (script, aroundMs) => {
  const plan = planVoiceClip(script, aroundMs);
  const file = openSource({ wav: render(plan, script) });
  const openings = [1, 2].map(async () =>
    openDeck({ file: { uri: (await file).uri } }),
  );

  return {
    ...plan,
    script,
    decks: Promise.all(openings),
    release: async () => {
      const [written, ...decks] = await Promise.allSettled([file, ...openings]);
      decks.forEach(({ value }) => value?.release());
      written.value?.close();
    },
  };
};
