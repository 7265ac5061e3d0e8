import { execFileSync } from 'node:child_process';
import { framesIn, SAMPLE_RATE } from '@unocho/core/audio';

// Everything here works on mono Float32Arrays at the mixer's rate.

export const framesOf = (ms) => framesIn(ms, SAMPLE_RATE);

export const peakOf = (samples) =>
  samples.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);

export const rmsOf = (samples) =>
  Math.sqrt(
    samples.reduce((total, value) => total + value ** 2, 0) / samples.length,
  );

export const amplify = (samples, gain) => samples.map((value) => value * gain);

export const concat = (pieces) =>
  Float32Array.from(pieces.flatMap((piece) => [...piece]));

/** The first frame that reaches a share of the peak. */
export const frameReaching = (samples, share) => {
  const level = peakOf(samples) * share;
  return samples.findIndex((value) => Math.abs(value) >= level);
};

export const fade = (samples, inMs, outMs) =>
  samples.map(
    (value, frame) =>
      value *
      Math.min(
        1,
        (frame + 1) / framesOf(inMs),
        (samples.length - 1 - frame) / framesOf(outMs),
      ),
  );

/** Runs a tool that writes raw 32-bit floats. */
export const floatsFrom = (tool, args, input) => {
  const output = execFileSync(tool, args, { input, maxBuffer: Infinity });
  return new Float32Array(new Uint8Array(output).buffer);
};

/** Applies sox effects, and brings the samples to the mixer's rate. */
export const sox = (samples, effects = '', fromRate = SAMPLE_RATE) => {
  const raw = (rate) => `-t f32 -c 1 -r ${rate} -`;
  const command = `-V1 -R ${raw(fromRate)} ${raw(SAMPLE_RATE)} ${effects}`;
  return floatsFrom('sox', command.trim().split(' '), samples);
};
