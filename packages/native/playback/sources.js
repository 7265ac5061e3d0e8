import { Problem } from '@unocho/core/problems';
import { cache } from '../device/files';
import { openSongFile } from './songAudio';

const FOLDER = 'rendered';

let filesWritten = 0;
let sweeping;

// A run that was killed while it played has left its files behind.
const sweep = async () => {
  const leftovers = await cache.list(FOLDER);
  await Promise.allSettled(leftovers.map(({ path }) => cache.remove(path)));
};

/** Puts bytes in a file that lasts until its `close`. */
export const openBytes = async (bytes, extension) => {
  await (sweeping ??= sweep());
  const path = `${FOLDER}/${++filesWritten}.${extension}`;
  const close = () => cache.remove(path);
  await cache.write(path, bytes).catch(async (cause) => {
    await close();
    throw new Problem('playback.problems.noRoom', {}, { cause });
  });
  return { uri: await cache.uriOf(path), close };
};

/** The file, `{ uri, close? }`, of a source: `{ wav }`, `{ song }` or `{ file }`. */
export const openSource = async ({ wav, song, file }) => {
  if (wav) return openBytes(await wav, 'wav');
  return song ? openSongFile(song) : file;
};
