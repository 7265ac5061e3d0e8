import { audioPathOf } from '@unocho/core/catalogue';
import { documents } from '../device/files';
import { listSetAside } from './allData';
import { useDownloads } from './catalogue';
import { useSongs } from './songs';

// A younger file may be waiting for its song to be saved, in this tab or another.
const SETTLED_MS = 10 * 60_000;

/** Removes audio left with no song, when the app was closed between the two. */
export const sweepStrayAudio = async () => {
  // What could not be read may be the very song that a file belongs to.
  if ((await listSetAside()).length) return;
  const files = await Promise.all(['songs', 'catalogue'].map(documents.list));
  const wanted = new Set([
    ...useSongs.getState().songs.map(({ fileUri }) => fileUri),
    ...useDownloads.getState().entries.map(audioPathOf),
  ]);
  for (const { path, writtenAt } of files.flat()) {
    const isStray = !wanted.has(path) && Date.now() - writtenAt > SETTLED_MS;
    if (isStray) await documents.remove(path);
  }
};
