import { Problem } from '@unocho/core/problems';
import {
  MAX_SHARED_BYTES,
  planImport,
  readSharedMaps,
  sharedFileName,
  songsToImport,
  writeSharedMaps,
} from '@unocho/core/sharing';
import { afterPaint } from '../device/afterPaint';
import { newId } from '../device/ids';
import { pickFile } from '../device/picker';
import { shareFile } from '../device/share';
import { saveSongs, useSongs } from './songs';

export const shareMaps = async (songs, title) => {
  await afterPaint();
  await shareFile({
    name: sharedFileName(title),
    text: writeSharedMaps(songs),
  });
};

/** Asks for a shared file, and resolves to the plan of its import, or null. */
export const chooseSharedMaps = async () => {
  // Chat and mail apps give a forwarded file any type they like.
  const file = await pickFile({ types: '*/*', maxBytes: MAX_SHARED_BYTES });
  return file && planImport(readSharedMaps(file), useSongs.getState().songs);
};

/** Saves all of a plan's songs and gives them, or else changes nothing. */
export const importMaps = async (plan, choices) => {
  const before = useSongs.getState();
  const songs = songsToImport(plan, choices, newId);
  if (songs.length && !(await saveSongs(songs))) {
    await useSongs.setState(before);
    throw new Problem('sharing.problems.notStored');
  }
  return songs;
};
