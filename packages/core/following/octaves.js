import { range } from '../numbers/index.js';
import { MONO_RATE_HZ } from '../waveform/index.js';

/** Octaves, from the güiro's above 2.8 kHz to the bass's below 170 Hz. */
export const BANDS = 6;

// 11.6 ms. Players scatter by about as much, so shorter frames add nothing.
const FRAME_SAMPLES = 128;

// At a higher rate, the octaves above ours join the top band.
const extraOctavesAt = (sampleRate) =>
  Math.max(0, Math.round(Math.log2(sampleRate / MONO_RATE_HZ)));

export const frameSamplesAt = (sampleRate) =>
  FRAME_SAMPLES << extraOctavesAt(sampleRate);

/*
 * Splits the top octave off `signal` with a seven-tap half-band filter, adds
 * its energy to the frames, and leaves the rest in `signal` at half the rate.
 * So all the octaves together cost only twice the first.
 */
const splitOctave = (signal, frameSamples, memory, energies) => {
  let odd1 = memory[0];
  let odd2 = memory[1];
  let odd3 = memory[2];
  let middle = memory[3];
  for (let frame = 0, read = 0, write = 0; frame < energies.length; frame++) {
    let energy = 0;
    for (const end = read + frameSamples; read < end; read += 2) {
      const odd0 = signal[read + 1];
      const high =
        0.5 * middle - 0.28125 * (odd1 + odd2) + 0.03125 * (odd0 + odd3);
      const low = middle - high;
      middle = signal[read];
      signal[write++] = low;
      energy += high * high;
      odd3 = odd2;
      odd2 = odd1;
      odd1 = odd0;
    }
    energies[frame] += energy;
  }
  memory.set([odd1, odd2, odd3, middle]);
};

const addEnergy = (signal, frameSamples, energies) => {
  for (let frame = 0, read = 0; frame < energies.length; frame++) {
    for (const end = read + frameSamples; read < end; read++) {
      energies[frame] += signal[read] * signal[read];
    }
  }
};

/**
 * Gives `energies[band][frame]`, and `measure({ from, to })` to fill them in:
 * call it with each block of frames in turn.
 */
export const createOctaveMeter = (samples, sampleRate, blockFrames) => {
  const extraOctaves = extraOctavesAt(sampleRate);
  const frameSamples = frameSamplesAt(sampleRate);
  const frames = Math.floor(samples.length / frameSamples);
  const energies = range(BANDS).map(() => new Float32Array(frames));
  const splits = BANDS - 1 + extraOctaves;
  const memories = range(splits).map(() => new Float32Array(4));
  const signal = new Float32Array(blockFrames * frameSamples);

  const measure = ({ from, to }) => {
    const block = energies.map((band) => band.subarray(from, to));
    signal.set(samples.subarray(from * frameSamples, to * frameSamples));
    memories.forEach((memory, octave) => {
      const band = Math.max(0, octave - extraOctaves);
      splitOctave(signal, frameSamples >> octave, memory, block[band]);
    });
    addEnergy(signal, frameSamples >> splits, block[BANDS - 1]);
  };
  return { energies, measure };
};
