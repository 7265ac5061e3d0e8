import { mixIntoWav, strokesInSpan } from '@unocho/core/audio';
import { cache } from '../device/files';
import { runAudioWork } from './audioWork';
import { openSongCopy, openSongFile } from './songAudio';
import { writeCacheFile, writeWavFile } from './wavFiles';

const FOLDER = 'rendered';

let filesWritten = 0;
let sweeping;

// A run that was killed while it played has left its files behind.
const sweep = async () => {
  const leftovers = await cache.list(FOLDER);
  await Promise.allSettled(leftovers.map(({ path }) => cache.remove(path)));
};

/** A file that lasts until its `close`. */
const openTemporary = async (extension, writeTo) => {
  await (sweeping ??= sweep());
  const path = `${FOLDER}/${++filesWritten}.${extension}`;
  await writeTo(path);
  return { uri: await cache.uriOf(path), close: () => cache.remove(path) };
};

export const openBytes = (bytes, extension) =>
  openTemporary(extension, (path) => writeCacheFile(path, bytes));

const openMixedSong = async (song, strokes, isWanted) => {
  const plain = await openSongCopy(song);
  const read = async (fromMs, toMs) => {
    const wav = await plain.read(fromMs, toMs);
    await runAudioWork(mixIntoWav(wav, strokesInSpan(strokes, fromMs, toMs)));
    return wav;
  };
  return openTemporary('wav', (path) =>
    writeWavFile(path, { ...plain, read }, isWanted),
  );
};

/**
 * The file, `{ uri, close? }`, of a source: `{ wav }`, `{ song }`, `{ song,
 * strokes }` or `{ file }`. Mixing stops, and rejects, once it is not wanted.
 */
export const openSource = async ({ wav, song, strokes, file }, isWanted) => {
  if (wav) return openBytes(await wav, 'wav');
  if (strokes) return openMixedSong(song, strokes, isWanted);
  return song ? openSongFile(song) : file;
};
