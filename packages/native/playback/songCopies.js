import { wavHeaderOf } from '@unocho/core/audio';
import { cache } from '../device/files';
import { loadedSongIds } from './openPlayers';
import { writeWavFile } from './wavFiles';

// About five songs of four minutes.
const MOST_BYTES = 220 * 1024 * 1024;
const FOLDER = 'decoded';

const slug = (text) => text.replace(/[^\w-]/g, '_');

// Version 1 copies of an mp3 began with the encoder's delay.
const VERSION = 2;

const songPrefix = (songId) => `${FOLDER}/${slug(songId)}.`;

// The size in the name shows up a write that was cut off.
const pathOf = ({ id, fileUri, durationMs }, size) =>
  `${songPrefix(id)}${slug(fileUri)}.${Math.round(durationMs)}.${size}.v${VERSION}.wav`;

const removeAll = (copies) =>
  Promise.all(copies.map(({ path }) => cache.remove(path)));

const makeRoomFor = async (size) => {
  const copies = await cache.list(FOLDER);
  const inUse = loadedSongIds().map(songPrefix);
  let bytes = size;
  await removeAll(
    copies
      .sort((a, b) => b.writtenAt - a.writtenAt)
      .filter((copy) => (bytes += copy.size) > MOST_BYTES)
      .filter(({ path }) => !inUse.some((prefix) => path.startsWith(prefix))),
  );
};

/** The path in the cache of a song's decoded copy, if it has a whole one. */
export const findCopy = async (song) => {
  const copies = await cache.list(FOLDER);
  return copies.find(({ path, size }) => path === pathOf(song, size))?.path;
};

export const removeCopies = async ({ id }) => {
  const copies = await cache.list(FOLDER);
  await removeAll(copies.filter(({ path }) => path.startsWith(songPrefix(id))));
};

/** Writes a song's copy from a wav reader, and resolves with its path. */
export const saveCopy = async (song, reader, isWanted) => {
  const { size } = wavHeaderOf(reader);
  await removeCopies(song);
  await makeRoomFor(size);
  await writeWavFile(pathOf(song, size), reader, isWanted);
  return pathOf(song, size);
};
