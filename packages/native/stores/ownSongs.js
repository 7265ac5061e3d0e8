import { Problem } from '@unocho/core/problems';
import { createSong, inspectAudio, MAX_AUDIO_BYTES } from '@unocho/core/songs';
import { documents } from '../device/files';
import { newId } from '../device/ids';
import { pickFile } from '../device/picker';
import { canPlay, forgetSongAudio } from '../playback';
import { dropSong, ownSongById, saveSong } from './songs';

// Pickers call an m4a all sorts of things, or nothing at all.
const AUDIO_TYPES = ['audio/*', 'video/mp4', 'application/octet-stream'];

/** Asks for an audio file, and resolves to it with its tags, or to null. */
export const chooseAudio = async () => {
  const file = await pickFile({
    types: AUDIO_TYPES,
    maxBytes: MAX_AUDIO_BYTES,
  });
  if (!file) return null;
  const audio = { ...file, ...(await inspectAudio(file)) };
  if (await canPlay(audio.bytes, audio.extension)) return audio;
  const { name, codec } = audio;
  throw new Problem('songs.problems.file.unplayable', { name, codec });
};

// Leaves the song and its audio both stored, or else everything as it was.
const storeWhole = async (song, audio) => {
  const before = ownSongById(song.id);
  const file = audio && {
    fileUri: `songs/${newId()}.${audio.extension}`,
    durationMs: audio.durationMs,
    downloaded: true,
  };
  try {
    if (file) await documents.write(file.fileUri, audio.bytes);
    if (!(await saveSong({ ...song, ...file }))) throw new Error('Not saved');
  } catch (cause) {
    if (file) await documents.remove(file.fileUri);
    await (before ? saveSong(before) : dropSong(song.id));
    throw new Problem('songs.problems.notStored', {}, { cause });
  }
};

/** Saves an unmapped song from `audio` or from a `link`, and gives its id. */
export const addOwnSong = async ({ audio, ...details }) => {
  const id = newId();
  await storeWhole(
    createSong({ id, source: audio ? 'file' : 'link', ...details }),
    audio,
  );
  return id;
};

const removeAudio = async (song) => {
  await forgetSongAudio(song);
  if (song.fileUri) await documents.remove(song.fileUri);
};

export const replaceAudio = async (id, audio) => {
  const song = ownSongById(id);
  await storeWhole(song, audio);
  await removeAudio(song);
};

export const deleteOwnSong = async (song) => {
  // The audio goes first: on a full disk, that makes room to save the list.
  await removeAudio(song);
  await dropSong(song.id);
};
