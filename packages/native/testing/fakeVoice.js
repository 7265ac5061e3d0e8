import { range } from '@unocho/core/numbers';

// Stands in for playback/soundBank. "One" is a short plateau that starts on its
// vowel, so it is easy to find, and the other counts are silent.

export const ONE_LEVEL = 9000;

const wordOf = (count) => ({
  samples: new Int16Array(320).fill(count === 1 ? ONE_LEVEL : 0),
  sampleRate: 32_000,
  attackFrames: 0,
});

const words = Object.fromEntries(
  range(8).flatMap((at) =>
    ['short', 'long'].map((kind) => [`${kind}-${at + 1}`, wordOf(at + 1)]),
  ),
);

export const loadBank = jest.fn(async () => ({ 'voice-en': words }));
