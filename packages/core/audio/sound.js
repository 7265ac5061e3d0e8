import { readWav } from './wav.js';

/*
 * A sound is { samples: Int16Array, sampleRate, attackFrames }, in mono. Its
 * attack is the moment that the ear takes for its beat: a drum's strike, or a
 * word's vowel. An instrument is its sounds by name, and a bank is instruments
 * by name.
 */

/** Bright enough for a güira, and a quarter less to mix than at CD rate. */
export const SAMPLE_RATE = 32_000;

export const framesIn = (ms, sampleRate) =>
  Math.round((ms * sampleRate) / 1000);

/** Frames of decoded channels, with silence where they run past either end. */
export const cutChannels = (channels, from, to) =>
  channels.map((channel) => {
    const inside = channel.subarray(Math.max(0, from), Math.max(0, to));
    if (inside.length === to - from) return inside;
    const padded = new Float32Array(to - from);
    if (inside.length) padded.set(inside, Math.max(0, -from));
    return padded;
  });

export const msBeforeAttack = ({ attackFrames, sampleRate }) =>
  (attackFrames * 1000) / sampleRate;

export const msAfterAttack = ({ samples, attackFrames, sampleRate }) =>
  ((samples.length - attackFrames) * 1000) / sampleRate;

export const resample = (sound, sampleRate) => {
  if (sound.sampleRate === sampleRate) return sound;
  const step = sound.sampleRate / sampleRate;
  const length = Math.floor((sound.samples.length - 1) / step);
  const [source, samples] = [sound.samples, new Int16Array(length)];
  for (let frame = 0; frame < length; frame++) {
    const before = Math.floor(frame * step);
    const rise = source[before + 1] - source[before];
    samples[frame] = source[before] + rise * (frame * step - before);
  }
  const attackFrames = Math.round(sound.attackFrames / step);
  return { samples, sampleRate, attackFrames };
};

const soundsInWav = (wav, clips) => {
  const { samples, sampleRate } = readWav(wav);
  return Object.entries(clips).map(([name, [start, end, attackFrames]]) => [
    name,
    { samples: samples.subarray(start, end), sampleRate, attackFrames },
  ]);
};

/**
 * An instrument from its bundled files, each `{ asset, clips }`, where a clip
 * is [start, end, attack] in frames. `readBytes` fetches an asset's Uint8Array.
 */
export const readInstrument = async (files, readBytes) => {
  const sounds = await Promise.all(
    files.map(async ({ asset, clips }) =>
      soundsInWav(await readBytes(asset), clips),
    ),
  );
  return Object.fromEntries(sounds.flat());
};
