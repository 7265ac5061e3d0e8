import { range } from '@unocho/core/numbers';
import { loadAudioApi } from './audioApi';

/**
 * Whether the decoder turns each frame of an mp3 into sound, and knows nothing
 * of its header. It can then be given a piece of the file.
 */
export const DECODES_BARE_MP3_FRAMES = true;

// The decoder reads bytes on its own thread, and does not keep them alive.
const beingDecoded = new Set();

/** The channels, each a Float32Array, of a file's address or an ArrayBuffer. */
export const decodeAudio = async (source, sampleRate) => {
  beingDecoded.add(source);
  const audio = await loadAudioApi()
    .decodeAudioData(source, sampleRate)
    .finally(() => beingDecoded.delete(source));
  return range(audio.numberOfChannels).map((at) => audio.getChannelData(at));
};
