import { mean, range } from '../numbers/index.js';
import { BANDS, createOctaveMeter, frameSamplesAt } from './octaves.js';

// 1.5 s: the work between two yields.
const BLOCK_FRAMES = 128;
// An onset is a rise over the sound just before it, which fades in 30 ms.
const FADE = 0.66;
// The share of a rise that each neighbouring frame gets.
const BLUR = 0.28;
// Sound this far under a band's mean energy is as good as silence.
const QUIET_SHARE = 0.03;
const SILENT_ENERGY = 1e-7;
// A dull passage is turned up, but not until its ripples look like drums.
const WHOLE_SONG_SHARE = 0.25;
const LEAST_SPREAD = 0.05;
// The first of the three passes takes about this much of the time.
const FILTER_SHARE = 0.8;

const totalOf = (values, { from, to }) => {
  let total = 0;
  for (let frame = from; frame < to; frame++) total += values[frame];
  return total;
};

/*
 * Writes how sharply a band rises at each frame, from 0 to 1 whatever its
 * loudness, blurred over three frames since players never strike quite
 * together. Call the result with each block in turn.
 */
const createRiseMeter = (energies, floor, strengths, band) => {
  let memory = [floor, 0, 0];
  return ({ from, to }) => {
    let [before, earlier, middle] = memory;
    let total = 0;
    let squares = 0;
    for (let frame = from; frame < to; frame++) {
      const energy = energies[frame] + floor;
      const rise = energy > before ? 1 - Math.sqrt(before / energy) : 0;
      const strength = middle + BLUR * (earlier - 2 * middle + rise);
      if (frame > 0) strengths[(frame - 1) * BANDS + band] = strength;
      total += strength;
      squares += strength * strength;
      before = FADE * before + (1 - FADE) * energy;
      earlier = middle;
      middle = rise;
    }
    memory = [before, earlier, middle];
    const centre = total / (to - from);
    return { centre, variance: squares / (to - from) - centre ** 2 };
  };
};

const standardise = (strengths, band, centre, variance, { from, to }) => {
  const spread = Math.sqrt(Math.max(LEAST_SPREAD ** 2, variance));
  for (let at = from * BANDS + band; at < to * BANDS; at += BANDS) {
    strengths[at] = (strengths[at] - centre) / spread;
  }
};

/**
 * Finds where notes begin in mono samples, and yields its progress from 0 to 1.
 * The `onsets` that it gives hold
 *
 * - `strengths[frame * BANDS + band]`, how sharply each octave band rises. It is
 *   in standard deviations of the seconds around it, so a soft verse counts as
 *   much as a loud chorus
 * - `energies[band][frame]`, how loud each band is
 * - `frameMs`, the length of a frame, and `durationMs`, that of them all
 */
export function* measureOnsets(samples, sampleRate) {
  const octaves = createOctaveMeter(samples, sampleRate, BLOCK_FRAMES);
  const frames = octaves.energies[0].length;
  const blocks = range(Math.ceil(frames / BLOCK_FRAMES)).map((index) => ({
    index,
    from: index * BLOCK_FRAMES,
    to: Math.min(frames, (index + 1) * BLOCK_FRAMES),
  }));
  const laterProgress = (pass, { to }) =>
    FILTER_SHARE + ((1 - FILTER_SHARE) * (pass + to / frames)) / 2;

  const floors = range(BANDS).fill(SILENT_ENERGY);
  for (const block of blocks) {
    octaves.measure(block);
    octaves.energies.forEach((energies, band) => {
      floors[band] += (QUIET_SHARE * totalOf(energies, block)) / frames;
    });
    yield (FILTER_SHARE * block.to) / frames;
  }

  const strengths = new Float32Array(frames * BANDS);
  const meters = octaves.energies.map((energies, band) =>
    createRiseMeter(energies, floors[band], strengths, band),
  );
  const rises = [];
  for (const block of blocks) {
    rises.push(meters.map((measure) => measure(block)));
    yield laterProgress(0, block);
  }

  const varianceIn = (some, band) =>
    mean(some.map((bands) => bands[band].variance));
  const songVariances = range(BANDS).map((band) => varianceIn(rises, band));
  for (const block of blocks) {
    const near = rises.slice(Math.max(0, block.index - 1), block.index + 2);
    rises[block.index].forEach(({ centre }, band) => {
      const variance =
        WHOLE_SONG_SHARE * songVariances[band] +
        (1 - WHOLE_SONG_SHARE) * varianceIn(near, band);
      standardise(strengths, band, centre, variance, block);
    });
    yield laterProgress(1, block);
  }

  const frameMs = (1000 * frameSamplesAt(sampleRate)) / sampleRate;
  const { energies } = octaves;
  return { strengths, energies, frameMs, durationMs: frames * frameMs };
}
