import {
  BANDS,
  createOctaveMeter,
  frameSamplesAt,
} from '../following/index.js';
import { MONO_RATE_HZ } from '../waveform/index.js';

// Stored signatures depend on every number in this file.

const FRAME_MS = (1000 * frameSamplesAt(MONO_RATE_HZ)) / MONO_RATE_HZ;
const STEP_FRAMES = 8;

/** 93 ms: about a sixteenth note of salsa. */
export const STEP_MS = STEP_FRAMES * FRAME_MS;

// Each step is compared with the one this far before it.
const LAG_STEPS = 2;
// A held note wavers, and so does hiss. Neither may count as a rise.
const LEAST_RISE = 1.02;
const HISS_SHARE = 0.001;
// 3 s: the work between two yields.
const BLOCK_FRAMES = 256;

const accumulate = (energies, totals, from, to) => {
  for (let frame = from; frame < to; frame++) {
    totals[frame + 1] = totals[frame] + energies[frame];
  }
};

/**
 * The loudness of mono samples at MONO_RATE_HZ: its length in `steps`, and the
 * running `totals` of each octave's energy. Yields its progress from 0 to 1.
 */
export function* measureLoudness(mono) {
  const { energies, measure } = createOctaveMeter(
    mono,
    MONO_RATE_HZ,
    BLOCK_FRAMES,
  );
  const frames = energies[0].length;
  const totals = energies.map(() => new Float64Array(frames + 1));
  for (let from = 0; from < frames; from += BLOCK_FRAMES) {
    const to = Math.min(frames, from + BLOCK_FRAMES);
    measure({ from, to });
    energies.forEach((band, index) =>
      accumulate(band, totals[index], from, to),
    );
    yield to / frames;
  }
  return { steps: Math.floor(frames / STEP_FRAMES), totals };
}

// Steps need not start on a frame. Outside the audio there is only hiss.
const energiesOfSteps = (totals, firstFrame, stepFrames, steps) => {
  const last = totals.length - 1;
  const hiss = (HISS_SHARE * STEP_FRAMES * totals[last]) / last;
  const energies = new Float64Array(steps);
  for (let edge = 0, before = 0; edge <= steps; edge++) {
    const place = firstFrame + edge * stepFrames;
    let total = place <= 0 ? 0 : totals[last];
    if (place > 0 && place < last) {
      const frame = place | 0;
      total =
        totals[frame] + (place - frame) * (totals[frame + 1] - totals[frame]);
    }
    if (edge > 0) energies[edge - 1] = total - before + hiss;
    before = total;
  }
  return energies;
};

/**
 * Cuts a span into equal steps, and gives each a bit for every octave that rose
 * more than the others did. Comparing octaves with each other makes the bits
 * deaf to volume, to tone controls and to a remaster's compression.
 */
export const risesBetween = ({ totals }, { startMs, endMs }, steps) => {
  const stepFrames = (endMs - startMs) / steps / FRAME_MS;
  const firstFrame = startMs / FRAME_MS - LAG_STEPS * stepFrames;
  const octaves = totals.map((band) =>
    energiesOfSteps(band, firstFrame, stepFrames, steps + LAG_STEPS),
  );
  const rises = new Uint8Array(steps);
  const growths = new Float64Array(BANDS);
  for (let step = 0; step < steps; step++) {
    let product = 1;
    for (let band = 0; band < BANDS; band++) {
      growths[band] = octaves[band][step + LAG_STEPS] / octaves[band][step];
      product *= growths[band];
    }
    const least = LEAST_RISE * product ** (1 / BANDS);
    for (let band = 0; band < BANDS; band++) {
      if (growths[band] > least) rises[step] |= 1 << band;
    }
  }
  return rises;
};
