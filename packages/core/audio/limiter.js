import { FULL_SCALE } from './wav.js';

/*
 * A band's strokes coincide, and for an instant they pile up far above its
 * loudness. So it is mixed at half level and brought back up, with only those
 * instants bent in under full scale.
 */

const HEADROOM = 2;
const KNEE = Math.round(0.7 * FULL_SCALE);
const ABOVE_KNEE = 0.98 * FULL_SCALE - KNEE;

const bend = (size) =>
  KNEE + ABOVE_KNEE * Math.tanh((size - KNEE) / ABOVE_KNEE);

export const withHeadroom = (strokes) =>
  strokes.map(({ gain = 1, ...stroke }) => ({
    ...stroke,
    gain: gain / HEADROOM,
  }));

export const restoreLevel = (samples) => {
  const [frames, gain, top, bottom] = [samples.length, HEADROOM, KNEE, -KNEE];
  for (let frame = 0; frame < frames; frame++) {
    const value = samples[frame] * gain;
    samples[frame] =
      value > top ? bend(value) : value < bottom ? -bend(-value) : value;
  }
};
