import { Problem } from '@unocho/core/problems';
import {
  createSong,
  haveSameMap,
  inspectAudio,
  MAX_AUDIO_BYTES,
  withMap,
} from '@unocho/core/songs';
import { documents } from '../device/files';
import { newId } from '../device/ids';
import { pickFile } from '../device/picker';
import { checkPlayable, forgetSongAudio } from '../playback';
import { dropSong, ownSongById, saveSong } from './songs';

// Pickers call an m4a all sorts of things, or nothing at all.
export const AUDIO_TYPES = ['audio/*', 'video/mp4', 'application/octet-stream'];

/** A `{ name, bytes }` with its tags, if it is audio that this device plays. */
export const checkAudio = async (file) => {
  const audio = { ...file, ...(await inspectAudio(file)) };
  await checkPlayable(audio);
  return audio;
};

/** Asks for an audio file, and resolves to it with its tags, or to null. */
export const chooseAudio = async () => {
  const file = await pickFile({
    types: AUDIO_TYPES,
    maxBytes: MAX_AUDIO_BYTES,
  });
  return file && checkAudio(file);
};

/** The fields of a song that say where its audio is to be stored. */
export const newAudioFile = ({ extension, durationMs }) => ({
  source: 'file',
  fileUri: `songs/${newId()}.${extension}`,
  durationMs,
  downloaded: true,
});

export const notStored = (cause) =>
  new Problem('songs.problems.notStored', {}, { cause });

// Leaves the song and its audio both stored, or else everything as it was.
const storeWhole = async (song, audio) => {
  const before = ownSongById(song.id);
  const file = audio && newAudioFile(audio);
  try {
    if (file) await documents.write(file.fileUri, audio.bytes);
    if (!(await saveSong({ ...song, ...file }))) throw new Error('Not saved');
  } catch (cause) {
    if (file) await documents.remove(file.fileUri);
    await (before ? saveSong(before) : dropSong(song.id));
    throw notStored(cause);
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

/** Stores a song's new audio, with its `map` as it lies on that audio. */
export const replaceAudio = async (linedUp, audio, map) => {
  const song = ownSongById(linedUp.id);
  if (!song || !haveSameMap(song, linedUp)) {
    throw new Problem('songs.problems.changedMeanwhile');
  }
  // A player that holds the old file takes up the new one. A link's cannot.
  if (song.source === 'link') await forgetSongAudio(song);
  await storeWhole(withMap(song, map), audio);
  if (song.fileUri) await documents.remove(song.fileUri);
};

export const replaceWithLink = async (id, link) => {
  const song = ownSongById(id);
  await storeWhole({
    ...song,
    source: 'link',
    link,
    fileUri: null,
    downloaded: false,
  });
  await removeAudio(song);
};

export const deleteOwnSong = async (song) => {
  // The audio goes first: on a full disk, that makes room to save the list.
  await removeAudio(song);
  await dropSong(song.id);
};
