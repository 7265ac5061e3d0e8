import { cache } from '../device/files';
import { loadedSongIds } from './openPlayers';

// About five songs of four minutes.
const MOST_BYTES = 220 * 1024 * 1024;
const FOLDER = 'decoded';

const slug = (text) => text.replace(/[^\w-]/g, '_');

// A name is song.file.length.size.wav. The size shows up a write that was cut off.
const songPrefix = (songId) => `${FOLDER}/${slug(songId)}.`;

const pathOf = ({ id, fileUri, durationMs }, size) =>
  `${songPrefix(id)}${slug(fileUri)}.${Math.round(durationMs)}.${size}.wav`;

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

export const saveCopy = async (song, wav) => {
  await removeCopies(song);
  await makeRoomFor(wav.length);
  await cache.write(pathOf(song, wav.length), wav);
};
