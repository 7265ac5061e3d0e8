import { mean, range } from '../numbers/index.js';

/** The sample rate that the analysis is made for, in Hz. */
export const ANALYSIS_RATE = 11025;

/** Octaves, from the güiro's above 2.8 kHz to the bass's below 170 Hz. */
export const BANDS = 6;

const FRAME_SAMPLES = 64;
// The work between two yields, and the stretch that loudness is judged over.
const BLOCK_FRAMES = 256;
// Frames compared on each side of an onset. Low notes take longer to show.
const AFTER_FRAMES = [2, 2, 2, 2, 3, 4];
const BEFORE_FRAMES = 5;
// Sound this far under a band's mean energy is as good as silence.
const QUIET_SHARE = 0.03;
const SILENT_ENERGY = 1e-8;
// A quiet passage is turned up, but not until its hiss looks like drums.
const SONG_SHARE = 0.25;
const LEAST_SPREAD = 0.02;

/*
 * Splits the top octave off `signal` with a half-band filter, adds its energy
 * to the frames, and leaves the rest in `signal` at half the rate.
 */
const splitOctave = (signal, perFrame, memory, energies, from, to) => {
  let [odd1, odd2, odd3, even1] = memory;
  let read = 0;
  let write = 0;
  for (let frame = from; frame < to; frame++) {
    let energy = 0;
    for (const end = read + perFrame; read < end; read += 2) {
      const odd0 = signal[read + 1];
      const high =
        0.5 * even1 - 0.28125 * (odd1 + odd2) + 0.03125 * (odd0 + odd3);
      const low = even1 - high;
      even1 = signal[read];
      signal[write++] = low;
      energy += high * high;
      odd3 = odd2;
      odd2 = odd1;
      odd1 = odd0;
    }
    energies[frame] += energy;
  }
  memory.set([odd1, odd2, odd3, even1]);
};

// How sharply the energy rises as each frame begins, from 0 to 1.
const measureRises = (energies, band, floor, strengths, { from, to }) => {
  const afterFrames = AFTER_FRAMES[band];
  // The two lowest bands leave the filters a frame late.
  const late = band >= BANDS - 2 ? 1 : 0;
  let before = 0;
  let after = 0;
  for (let step = -BEFORE_FRAMES; step < afterFrames; step++) {
    const energy = energies[from + late + step] ?? 0;
    if (step < 0) before += energy;
    else after += energy;
  }
  let total = 0;
  let squares = 0;
  for (let frame = from; frame < to; frame++) {
    const ratio =
      (before / BEFORE_FRAMES + floor) / (after / afterFrames + floor);
    if (ratio < 1) {
      const rise = 1 - Math.sqrt(ratio);
      strengths[frame * BANDS + band] = rise;
      total += rise;
      squares += rise * rise;
    }
    const at = frame + late;
    before +=
      energies[at] - (at < BEFORE_FRAMES ? 0 : energies[at - BEFORE_FRAMES]);
    after += energies[at + afterFrames] - energies[at];
  }
  const centre = total / (to - from);
  return { centre, variance: squares / (to - from) - centre ** 2 };
};

const standardise = (strengths, band, centre, spread, { from, to }) => {
  for (let at = from * BANDS + band; at < to * BANDS; at += BANDS) {
    strengths[at] = (strengths[at] - centre) / spread;
  }
};

const totalOf = (values) => {
  let total = 0;
  for (let index = 0; index < values.length; index++) total += values[index];
  return total;
};

export function* measureOnsets(samples, sampleRate) {
  const extraOctaves = Math.max(
    0,
    Math.round(Math.log2(sampleRate / ANALYSIS_RATE)),
  );
  const frameSamples = FRAME_SAMPLES << extraOctaves;
  const frames = Math.floor(samples.length / frameSamples);
  const blocks = range(Math.ceil(frames / BLOCK_FRAMES)).map((block) => ({
    from: block * BLOCK_FRAMES,
    to: Math.min(frames, (block + 1) * BLOCK_FRAMES),
  }));
  const energies = range(BANDS).map(() => new Float32Array(frames + 8));
  const memories = range(BANDS - 1 + extraOctaves).map(
    () => new Float64Array(4),
  );
  const signal = new Float32Array(BLOCK_FRAMES * frameSamples);
  for (const { from, to } of blocks) {
    signal.set(samples.subarray(from * frameSamples, to * frameSamples));
    memories.forEach((memory, octave) => {
      const band = energies[Math.max(0, octave - extraOctaves)];
      splitOctave(signal, frameSamples >> octave, memory, band, from, to);
    });
    const bass = energies[BANDS - 1];
    for (let frame = from, at = 0; frame < to; frame++, at += 2) {
      bass[frame] = signal[at] * signal[at] + signal[at + 1] * signal[at + 1];
    }
    yield (0.8 * to) / frames;
  }
  const strengths = new Float32Array(frames * BANDS);
  for (const band of range(BANDS)) {
    const floor =
      (QUIET_SHARE * totalOf(energies[band])) / frames + SILENT_ENERGY;
    const stats = [];
    for (const block of blocks) {
      stats.push(measureRises(energies[band], band, floor, strengths, block));
      if (stats.length % 32 === 0) yield 0.8 + (0.2 * band) / BANDS;
    }
    const songVariance = mean(stats.map(({ variance }) => variance));
    blocks.forEach((block, index) => {
      const near = stats.slice(Math.max(0, index - 1), index + 2);
      const variance =
        SONG_SHARE * songVariance +
        (1 - SONG_SHARE) * mean(near.map((each) => each.variance));
      standardise(
        strengths,
        band,
        stats[index].centre,
        Math.max(LEAST_SPREAD, Math.sqrt(variance)),
        block,
      );
    });
    yield 0.8 + (0.2 * (band + 1)) / BANDS;
  }
  return { strengths, frames, frameMs: (1000 * frameSamples) / sampleRate };
}
