import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clickMp3, decodeClickMp3 } from '../../../test/support/mp3.js';
import {
  encodeWav,
  mp3Reader,
  readMp3,
  readWav,
  strokesInSpan,
  wavHeaderOf,
  wavReader,
} from './index.js';

test('a span of a wav is silent past either end', async () => {
  const channels = [Float32Array.of(1, -1, 1)];
  const wav = encodeWav({ channels, sampleRate: 1000 });
  const reader = await wavReader((from, to) => wav.slice(from, to));
  const { samples } = readWav(await reader.read(-1, 5));
  assert.deepEqual([...samples].map(Math.sign), [0, 1, -1, 1, 0, 0]);
  assert.equal(wavHeaderOf(reader).size, wav.length);
});

test('a span of an mp3 has its click where a browser plays it', async () => {
  const format = { header: 'Info', encoder: 'LAME3.100', rateHz: 48_000 };
  const mp3 = clickMp3({ durationMs: 9000, clicksMs: [5250], ...format });
  const reader = mp3Reader(readMp3(mp3), decodeClickMp3);
  const [left] = await reader.read(5000, 6000);
  assert.deepEqual([left.length, left.indexOf(1)], [48_000, 12_000]);
});

test('a stroke that may ring on into a span is mixed into it too', () => {
  const strokes = [1000, 19_900, 25_000, 50_000].map((ms) => ({ ms }));
  assert.deepEqual(strokesInSpan(strokes, 20_000, 40_000), [
    { ms: -100 },
    { ms: 5000 },
  ]);
});
