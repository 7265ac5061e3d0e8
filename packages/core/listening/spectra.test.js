import assert from 'node:assert/strict';
import { test } from 'node:test';
import { finish } from '../slices/index.js';
import { MONO_RATE_HZ } from '../waveform/index.js';
import { measureSpectra } from './spectra.js';
import { indexOfMax } from './vectors.js';

test('each stretch has its own note, and none of its neighbour in the transform', () => {
  const notes = [7, 36, 58];
  const mono = new Float32Array(notes.length * MONO_RATE_HZ).map((_, at) => {
    const hz = 55 * 2 ** (notes[Math.floor(at / MONO_RATE_HZ)] / 12);
    return Math.sin((2 * Math.PI * hz * at) / MONO_RATE_HZ);
  });
  const spectra = finish(measureSpectra(mono, [0, 1000, 2000, 3000]));
  assert.deepEqual(spectra.map(indexOfMax), notes);
  assert.ok(spectra[0][36] < 0.01 * spectra[0][7]);
});
