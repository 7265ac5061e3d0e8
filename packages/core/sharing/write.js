import { Problem } from '../problems/index.js';
import { MEGABYTE } from '../songs/index.js';
import {
  FORMAT,
  MAX_SHARED_BYTES,
  MAX_SHARED_SONGS,
  VERSION,
} from './schema.js';
import { sharedPartOf } from './sharedSong.js';

const LONGEST_FILE_TITLE = 50;

/** The text of a shared file, a song to a line. */
export const writeSharedMaps = (songs) => {
  const lines = songs.map((song) => JSON.stringify(sharedPartOf(song)));
  const text = `{"format":"${FORMAT}","version":${VERSION},"songs":[\n${lines.join(',\n')}\n]}\n`;
  // A backup that could not be opened again would be worse than none.
  if (
    songs.length > MAX_SHARED_SONGS ||
    new TextEncoder().encode(text).length > MAX_SHARED_BYTES
  ) {
    throw new Problem('sharing.problems.tooMuchToExport', {
      songs: MAX_SHARED_SONGS,
      megabytes: MAX_SHARED_BYTES / MEGABYTE,
    });
  }
  return text;
};

/** A file name that every system and chat app takes, made from a title. */
export const sharedFileName = (title) => {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['map'];
  const stem = [...words.join('-')].slice(0, LONGEST_FILE_TITLE).join('');
  return `${stem}.unocho.json`;
};
