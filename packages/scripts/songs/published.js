import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readManifest } from '@unocho/core/catalogue';

const CONTENT = join(import.meta.dirname, '../../catalogue/content');

/** A score's entry in the catalogue, with the path of its audio. */
export const publishedSong = ({ id }) => {
  const manifest = readFileSync(join(CONTENT, 'manifest.json'), 'utf8');
  const song = readManifest(manifest).songs.find((each) => each.id === id);
  return { ...song, audioFile: join(CONTENT, song.download.url) };
};
