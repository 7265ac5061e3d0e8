import { MANIFEST_NAME, readManifest } from '@unocho/core/catalogue';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** A CatalogueClient with no server: a manifest and its audio in a folder. */
export const standInCatalogue = (folder) => {
  const read = (path) =>
    existsSync(join(folder, path)) ? readFileSync(join(folder, path)) : null;

  const getManifest = async ({ signal } = {}) => {
    const file = await read(MANIFEST_NAME);
    if (signal?.aborted) return { status: 'cancelled' };
    if (!file) return { status: 'refused' };
    const manifest = readManifest(file.toString());
    return manifest?.isUsable
      ? { status: 'ok', entries: manifest.songs }
      : { status: 'invalid' };
  };

  const downloadSong = async (id, { signal, onProgress } = {}) => {
    const { status, entries } = await getManifest({ signal });
    if (!entries) return { status };
    const entry = entries.find((each) => each.id === id && each.download);
    if (!entry) return { status: 'missing' };
    const file = read(entry.download.url);
    if (!file) return { status: 'refused' };
    const share = file.length / entry.download.sizeBytes;
    if (share !== 1) return { status: share < 1 ? 'cutOff' : 'invalid' };
    onProgress?.(share);
    return { status, entry, bytes: new Uint8Array(file) };
  };

  return { getManifest, downloadSong };
};
