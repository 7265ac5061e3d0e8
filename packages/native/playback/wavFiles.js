import {
  createWav,
  createWavHeader,
  framesIn,
  readWav,
  WAV_HEADER_BYTES,
  wavByteOf,
  wavChunkEnd,
} from '@unocho/core/audio';
import { clamp } from '@unocho/core/numbers';
import { Problem } from '@unocho/core/problems';
import { cache } from '../device/files';
import { forEachPiece } from './audioWork';

/*
 * A song is too large to hold as one wav, so it is passed around as a reader:
 * `{ durationMs, channelCount, sampleRate, read(fromMs, toMs) }`. `read`
 * resolves with a wav of that span, which is silent past either end.
 */

const refuseFullDisk = (cause) => {
  throw new Problem('playback.problems.noRoom', {}, { cause });
};

const removingOnFailure = (path, write) =>
  write().catch(async (error) => {
    await cache.remove(path);
    throw error;
  });

export const writeCacheFile = (path, bytes) =>
  removingOnFailure(path, () => cache.write(path, bytes).catch(refuseFullDisk));

export const headerOf = ({ durationMs, ...format }) =>
  createWavHeader({
    ...format,
    frames: framesIn(durationMs, format.sampleRate),
  });

/** Writes all of a reader to the cache. If it cannot, it leaves no file. */
export const writeWavFile = (path, reader, isWanted) =>
  removingOnFailure(path, async () => {
    await writeCacheFile(path, headerOf(reader).header);
    await forEachPiece(reader.durationMs, async (fromMs, toMs) => {
      const wav = await reader.read(fromMs, toMs);
      if (!isWanted()) throw new Problem('playback.problems.cannotPlay');
      await cache
        .append(path, wav.subarray(WAV_HEADER_BYTES))
        .catch(refuseFullDisk);
    });
  });

/** A reader of a file that `writeWavFile` wrote. */
export const openWavFile = async (path) => {
  const header = await cache.readPart(path, 0, WAV_HEADER_BYTES);
  const { channelCount, sampleRate } = readWav(header);
  const byteOf = (frame) => wavByteOf(frame, channelCount);
  const frames = (wavChunkEnd(header, 0) - byteOf(0)) / (byteOf(1) - byteOf(0));

  const read = async (fromMs, toMs) => {
    const [from, to] = [fromMs, toMs].map((ms) => framesIn(ms, sampleRate));
    const { wav } = createWav({ frames: to - from, channelCount, sampleRate });
    const [first, last] = [from, to].map((frame) => clamp(frame, 0, frames));
    if (first < last) {
      const bytes = await cache.readPart(path, byteOf(first), byteOf(last));
      wav.set(bytes, byteOf(first - from));
    }
    return wav;
  };
  const durationMs = (frames * 1000) / sampleRate;
  return { durationMs, channelCount, sampleRate, read };
};
