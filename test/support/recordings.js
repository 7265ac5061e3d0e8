// Seeded songs whose tune never repeats, and other people's copies of them.
import { encodeWav } from '@unocho/core/audio';
import { seededRandom } from '@unocho/core/numbers';
import { makeSong } from './madeSong.js';

const SAMPLE_RATE = 11025;

const indexAt = (ms) => Math.round((ms * SAMPLE_RATE) / 1000);

/** `makeSong` with a tune over its band, and with its true `beatMap`. */
export const makeRecording = ({ seed = 1, bpm = 180, ...options } = {}) => {
  const song = makeSong({ seed, bpm, looseMs: 4, ...options });
  const random = seededRandom(seed + 2);
  song.beats.forEach((ms, beat) => {
    const turn = (2 * Math.PI * 150 * 2 ** (4 * random())) / SAMPLE_RATE;
    const note = song.samples.subarray(
      indexAt(ms),
      indexAt(song.beats[beat + 1] ?? ms),
    );
    for (let at = 0; at < note.length; at++) {
      note[at] += 0.2 * (1 - at / note.length) * Math.sin(turn * at);
    }
  });
  const anchors = song.beats.map((ms, beat) => [beat, Math.round(ms)]);
  return { ...song, beatMap: { bpm, anchors, restarts: [] } };
};

/**
 * A quieter and duller copy of samples, with hiss. It is made of `parts`: each
 * is `[fromMs, toMs]` of the original, or a length of silence.
 */
export const copyOf = (samples, ...parts) => {
  const pieces = parts.map((part) =>
    Array.isArray(part)
      ? samples.subarray(...part.map(indexAt))
      : new Float32Array(indexAt(part)),
  );
  const copy = new Float32Array(
    pieces.reduce((total, { length }) => total + length, 0),
  );
  const random = seededRandom(0);
  let at = 0;
  for (const piece of pieces) {
    for (const sample of piece) {
      copy[at] =
        0.3 * sample + 0.4 * (copy[at - 1] ?? 0) + 0.001 * (random() - 0.5);
      at++;
    }
  }
  return copy;
};

export const wavOf = (samples) =>
  encodeWav({ channels: [samples], sampleRate: SAMPLE_RATE });
