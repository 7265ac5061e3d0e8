import { measureOnsets } from '../following/index.js';
import { MONO_RATE_HZ } from '../waveform/index.js';

/**
 * What listening needs of a song before any beat is known: its `mono` samples,
 * and the `onsets` in them. Yields its progress from 0 to 1.
 */
export function* measureFeatures(mono) {
  return { mono, onsets: yield* measureOnsets(mono, MONO_RATE_HZ) };
}
