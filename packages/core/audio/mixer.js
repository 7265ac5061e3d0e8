import { clamp, range } from '../numbers/index.js';
import { finish } from '../slices/index.js';
import { restoreLevel, withHeadroom } from './limiter.js';
import { framesIn, msAfterAttack, resample, SAMPLE_RATE } from './sound.js';
import { createWav, FULL_SCALE, readWav } from './wav.js';

/*
 * A stroke is { sound, ms, gain = 1, holdMs }. The sound's attack lands on
 * `ms`. It rings out, or is damped after `holdMs`.
 */

// Gains are whole 4096ths: without a JIT, fractions cost three times as much.
const GAIN_BITS = 12;
const UNIT_GAIN = 1 << GAIN_BITS;
const RELEASE_MS = 40;
const RELEASE_STEPS = 64;

const addSamples = (source, from, to, gain, target, firstAt, step) => {
  const [top, bottom, bits] = [FULL_SCALE, -FULL_SCALE, GAIN_BITS];
  for (let frame = from, at = firstAt; frame < to; frame++, at += step) {
    const value = target[at] + ((source[frame] * gain) >> bits);
    target[at] = value > top ? top : value < bottom ? bottom : value;
  }
};

// A song is mixed in pieces, each of which wants the same sounds at its rate.
const resampled = new WeakMap();

const soundAt = (sound, sampleRate) => {
  if (resampled.get(sound)?.sampleRate !== sampleRate)
    resampled.set(sound, resample(sound, sampleRate));
  return resampled.get(sound);
};

const placeStrokes = (strokes, sampleRate) =>
  strokes
    .map(({ sound, ms, gain = 1, holdMs = Infinity }) => {
      const { samples, attackFrames } = soundAt(sound, sampleRate);
      return {
        source: samples,
        start: framesIn(ms, sampleRate) - attackFrames,
        held: Math.min(
          samples.length,
          attackFrames + framesIn(holdMs, sampleRate),
        ),
        gain: Math.round(gain * UNIT_GAIN),
      };
    })
    .sort((a, b) => a.start - b.start);

function* mixInto({ samples, channelCount, sampleRate }, strokes, isSilent) {
  const frames = Math.floor(samples.length / channelCount);
  const stepFrames = framesIn(RELEASE_MS / RELEASE_STEPS, sampleRate);
  let silentFrom = isSilent ? 0 : frames;

  const play = ({ source, start }, fromFrame, toFrame, gain) => {
    const from = Math.max(fromFrame, 0 - start);
    const to = Math.min(toFrame, source.length, frames - start);
    if (from >= to) return;
    // Where nothing sounds yet, copying is many times faster than adding.
    const copyFrom =
      gain === UNIT_GAIN ? clamp(silentFrom - start, from, to) : to;
    for (let channel = 0; channel < channelCount; channel++) {
      const at = (start + from) * channelCount + channel;
      addSamples(source, from, copyFrom, gain, samples, at, channelCount);
    }
    if (copyFrom < to)
      samples.set(source.subarray(copyFrom, to), start + copyFrom);
    silentFrom = Math.max(silentFrom, start + to);
  };

  for (const stroke of placeStrokes(strokes, sampleRate)) {
    const { source, held, gain } = stroke;
    play(stroke, 0, held, gain);
    let from = held;
    for (let left = RELEASE_STEPS - 1; left && from < source.length; left--) {
      const faded = Math.round((gain * left) / RELEASE_STEPS);
      play(stroke, from, from + stepFrames, faded);
      from += stepFrames;
    }
    yield;
  }
}

const createSilence = (frames) =>
  createWav({ frames, channelCount: 1, sampleRate: SAMPLE_RATE });

function* mixTrack(strokes, frames, isLimited) {
  const track = createSilence(frames);
  yield* mixInto(track, isLimited ? withHeadroom(strokes) : strokes, true);
  if (isLimited) restoreLevel(track.samples);
  return track;
}

/** `mixWav` for minutes of sound, which yields as it goes. */
export function* mixWavInSteps(strokes, durationMs, { isLimited } = {}) {
  const frames = framesIn(durationMs, SAMPLE_RATE);
  return (yield* mixTrack(strokes, frames, isLimited)).wav;
}

/**
 * A mono wav of the strokes. What falls outside it is cut off. `isLimited`
 * rounds off the peaks where many strokes coincide, so that none clips.
 */
export const mixWav = (strokes, durationMs, options) =>
  finish(mixWavInSteps(strokes, durationMs, options));

/** Adds strokes to every channel of a 16-bit wav, and yields as it goes. */
export const mixIntoWav = (wav, strokes) =>
  mixInto(readWav(wav), strokes, false);

/** A copy of a 16-bit wav, at any rate, with the strokes on every channel. */
export const mixOverWav = (wav, strokes) => {
  const copy = new Uint8Array(wav);
  finish(mixIntoWav(copy, strokes));
  return copy;
};

/**
 * A mono wav that repeats one cycle of strokes. The cycle is mixed once, with
 * what rings in from its neighbours, and each copy is placed from the exact
 * cycle length, so that rounding never adds up.
 */
export const repeatWav = (strokes, { cycleMs, durationMs, isLimited }) => {
  const ringMs = Math.max(
    0,
    ...strokes.map(({ sound }) => msAfterAttack(sound)),
  );
  const neighbours = range(Math.ceil(ringMs / cycleMs) + 2).flatMap((back) =>
    strokes.map((stroke) => ({
      ...stroke,
      ms: stroke.ms + (1 - back) * cycleMs,
    })),
  );
  const cycleFrames = framesIn(cycleMs, SAMPLE_RATE) + 1;
  const cycle = finish(mixTrack(neighbours, cycleFrames, isLimited));

  const { wav, samples } = createSilence(framesIn(durationMs, SAMPLE_RATE));
  for (let turn = 0; turn * cycleMs < durationMs; turn++) {
    const start = framesIn(turn * cycleMs, SAMPLE_RATE);
    samples.set(cycle.samples.subarray(0, samples.length - start), start);
  }
  return wav;
};
