import { SAMPLE_RATE } from '@unocho/core/audio';
import {
  amplify,
  concat,
  fade,
  floatsFrom,
  framesOf,
  peakOf,
  rmsOf,
  sox,
} from './shaping.js';

// From Debian's asterisk-core-sounds-en-g722 and -es-g722.
const digitFile = (language, count) =>
  `/usr/share/asterisk/sounds/${language}/digits/${count}.g722`;

// In each digit's recording: where speech starts, its vowel, and its end.
const MARKS_MS = {
  en: [
    [130, 286, 620],
    [98, 190, 520],
    [162, 250, 630],
    [148, 245, 630],
    [139, 212, 650],
    [162, 332, 700],
    [100, 264, 610],
    [132, 132, 560],
  ],
  es: [
    [45, 45, 630],
    [46, 134, 640],
    [43, 68, 630],
    [51, 85, 790],
    [51, 232, 830],
    [49, 231, 780],
    [50, 263, 780],
    [42, 42, 640],
  ],
};

export const LANGUAGES = Object.keys(MARKS_MS);

// A short word fits one beat at 220 BPM, and a long one at 136.
const PACES = {
  short: { leadMs: 60, restMs: 180 },
  long: { leadMs: 100, restMs: 310 },
};

// The way into the vowel is what makes a word known, so it keeps its speed.
const UNHURRIED_MS = 30;
const SPLICE_MS = 5;
const WORD_RMS = 0.33;
const WORD_PEAK = 0.95;
const EVEN_OUT =
  'gain -12 highpass 180 equalizer 2200 2o 5 treble 3 gain -n -3 compand 0.001,0.04 -60,-54,-30,-20,0,-10 0 -10 0.002';

const squeeze = (word, fromFrame, restMs) => {
  const overlap = framesOf(SPLICE_MS);
  const rest = word.subarray(fromFrame - overlap);
  const factor = Math.max(1, rest.length / framesOf(restMs));
  const head = fade(word.subarray(0, fromFrame), 0, SPLICE_MS);
  const tail = fade(sox(rest, `tempo ${factor} 20 8 6`), SPLICE_MS, 20);
  const splice = head.subarray(-overlap).map((value, at) => value + tail[at]);
  return concat([head.subarray(0, -overlap), splice, tail.subarray(overlap)]);
};

const clipOf = (digit, [startMs, vowelMs, endMs], { leadMs, restMs }) => {
  const fromMs = Math.max(startMs - SPLICE_MS, vowelMs - leadMs);
  const word = fade(
    digit.subarray(framesOf(fromMs), framesOf(endMs)),
    SPLICE_MS,
    SPLICE_MS,
  );
  const attackFrames = framesOf(vowelMs - fromMs);
  const clip = squeeze(word, attackFrames + framesOf(UNHURRIED_MS), restMs);
  const gain = Math.min(WORD_RMS / rmsOf(clip), WORD_PEAK / peakOf(clip));
  return { samples: amplify(clip, gain), attackFrames };
};

/** A language's words, as `{ 'short-1': { samples, attackFrames }, … }`. */
export const recordVoice = (language) =>
  Object.fromEntries(
    MARKS_MS[language].flatMap((marks, index) => {
      const count = index + 1;
      const decoding = `-v error -f g722 -i ${digitFile(language, count)} -ar ${SAMPLE_RATE} -f f32le -`;
      const digit = sox(floatsFrom('ffmpeg', decoding.split(' ')), EVEN_OUT);
      return Object.entries(PACES).map(([name, pace]) => [
        `${name}-${count}`,
        clipOf(digit, marks, pace),
      ]);
    }),
  );
