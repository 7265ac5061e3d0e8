// Cuts and joins songs of the form { samples, beats, counts }, at the rate at
// which the app listens.
import { MONO_RATE_HZ } from '@unocho/core/waveform';

// A cut falls just before its beat, so that the stroke stays whole.
const LEAD_MS = 25;

const samplesIn = (ms) => Math.round((ms * MONO_RATE_HZ) / 1000);

/** A song from one beat up to another, or to its end. */
export const cutSong = ({ samples, beats, counts }, from, to) => {
  const fromMs = Math.max(0, beats[from] - LEAD_MS);
  return {
    samples: samples.subarray(
      samplesIn(fromMs),
      to && samplesIn(beats[to] - LEAD_MS),
    ),
    beats: beats.slice(from, to).map((ms) => ms - fromMs),
    counts: counts.slice(from, to),
  };
};

export const joinSongs = (first, silenceMs, second) => {
  const start = first.samples.length + samplesIn(silenceMs);
  const samples = new Float32Array(start + second.samples.length);
  samples.set(first.samples);
  samples.set(second.samples, start);
  const startMs = (1000 * start) / MONO_RATE_HZ;
  return {
    samples,
    beats: [...first.beats, ...second.beats.map((ms) => startMs + ms)],
    counts: [...first.counts, ...second.counts],
  };
};
