import { WAV_HEADER_BYTES, wavHeaderOf } from '@unocho/core/audio';
import { Problem } from '@unocho/core/problems';
import { cache } from '../device/files';
import { forEachPiece } from './audioWork';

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

/** Writes all of a wav reader to the cache. If it cannot, it leaves no file. */
export const writeWavFile = (path, reader, isWanted) =>
  removingOnFailure(path, async () => {
    await writeCacheFile(path, wavHeaderOf(reader).header);
    await forEachPiece(reader.durationMs, async (fromMs, toMs) => {
      const wav = await reader.read(fromMs, toMs);
      if (!isWanted()) throw new Problem('playback.problems.cannotPlay');
      await cache
        .append(path, wav.subarray(WAV_HEADER_BYTES))
        .catch(refuseFullDisk);
    });
  });
