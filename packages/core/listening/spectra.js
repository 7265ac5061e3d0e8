import { range } from '../numbers/index.js';
import { MONO_RATE_HZ } from '../waveform/index.js';
import { fft, FFT_SIZE } from './fft.js';

/** Semitones from the bass's low A, at 55 Hz, to the top of a trumpet's range. */
export const NOTES = 64;
const LOWEST_HZ = 55;

// At half the rate, one transform spans 186 ms and tells bass notes apart.
const RATE_HZ = MONO_RATE_HZ / 2;

const noteOfBin = (bin) =>
  12 * Math.log2((bin * RATE_HZ) / FFT_SIZE / LOWEST_HZ);
const BIN_NOTES = Float32Array.from(range(FFT_SIZE / 2), noteOfBin);
const FIRST_BIN = BIN_NOTES.findIndex((note) => note >= 0);
const END_BIN = BIN_NOTES.findIndex((note) => note >= NOTES - 1);

const WINDOW = Float32Array.from(range(FFT_SIZE), (index) =>
  Math.sin((Math.PI * (index + 0.5)) / FFT_SIZE),
);

const copyWindow = (mono, fromMs, toMs, into) => {
  const first = Math.max(1, Math.round((fromMs * MONO_RATE_HZ) / 1000));
  const length = Math.floor(
    Math.min(
      FFT_SIZE,
      ((toMs - fromMs) * RATE_HZ) / 1000,
      (mono.length - first) / 2,
    ),
  );
  const step = FFT_SIZE / length;
  into.fill(0);
  for (let index = 0, at = first; index < length; index++, at += 2) {
    into[index] =
      (mono[at - 1] + 2 * mono[at] + mono[at + 1]) * WINDOW[(index * step) | 0];
  }
};

// Two real signals share one transform: `sign` picks the first or the second.
const notesIn = (real, imaginary, sign) => {
  const powers = new Float32Array(NOTES);
  for (let bin = FIRST_BIN; bin < END_BIN; bin++) {
    const x = real[bin] + sign * real[FFT_SIZE - bin];
    const y = imaginary[bin] - sign * imaginary[FFT_SIZE - bin];
    const power = x * x + y * y;
    const below = BIN_NOTES[bin] | 0;
    const upper = power * (BIN_NOTES[bin] - below);
    powers[below] += power - upper;
    powers[below + 1] += upper;
  }
  return powers.map(Math.sqrt);
};

/** How loud each of the NOTES is, from each of the times to the next. */
export function* measureSpectra(mono, timesMs) {
  const real = new Float64Array(FFT_SIZE);
  const imaginary = new Float64Array(FFT_SIZE);
  const spectra = [];
  for (let at = 0; at + 1 < timesMs.length; at += 2) {
    const [firstMs, secondMs, endMs = secondMs] = timesMs.slice(at, at + 3);
    copyWindow(mono, firstMs, secondMs, real);
    copyWindow(mono, secondMs, endMs, imaginary);
    fft(real, imaginary);
    spectra.push(notesIn(real, imaginary, 1), notesIn(real, imaginary, -1));
    yield at / timesMs.length;
  }
  return spectra.slice(0, timesMs.length - 1);
}
