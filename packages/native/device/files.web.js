import { runInSlices } from '@unocho/core/slices';
import * as keyval from 'idb-keyval';

const PART_BYTES = 2 << 20;

// A Blob copies what it is given, and a whole song at once would freeze the page.
function* blobOf(content) {
  if (typeof content === 'string') return new Blob([content]);
  const parts = [];
  for (let at = 0; at < content.length; at += PART_BYTES) {
    if (at) yield;
    parts.push(new Blob([content.subarray(at, at + PART_BYTES)]));
  }
  return new Blob(parts);
}

const filesIn = (shelf) => {
  const uris = new Map();
  const dropUri = (path) => {
    URL.revokeObjectURL(uris.get(path));
    uris.delete(path);
  };
  const ifPresent = async (path, action) => {
    const entry = await shelf.get(path);
    return entry ? action(entry.blob) : null;
  };

  return {
    write: async (path, content) => {
      const blob = await runInSlices(blobOf(content));
      await shelf.set(path, { blob, writtenAt: Date.now() });
      dropUri(path);
    },
    readText: (path) => ifPresent(path, (blob) => blob.text()),
    readBytes: (path) =>
      ifPresent(path, async (blob) => new Uint8Array(await blob.arrayBuffer())),
    uriOf: (path) =>
      ifPresent(path, (blob) => {
        if (!uris.has(path)) uris.set(path, URL.createObjectURL(blob));
        return uris.get(path);
      }),
    list: async (folder) =>
      [...(await shelf.entries())]
        .filter(([path]) => path.startsWith(`${folder}/`))
        .map(([path, { blob, writtenAt }]) => ({
          path,
          size: blob.size,
          writtenAt,
        })),
    remove: async (path) => {
      await shelf.delete(path);
      dropUri(path);
    },
    clear: async () => {
      await shelf.clear();
      [...uris.keys()].forEach(dropUri);
    },
  };
};

const database = keyval.createStore('unocho', 'documents');
let persistence;

export const documents = filesIn({
  get: (path) => keyval.get(path, database),
  set: (path, entry) => {
    // Otherwise the browser may drop the user's maps when its disk fills.
    persistence ??= navigator.storage?.persist();
    return keyval.set(path, entry, database);
  },
  entries: () => keyval.entries(database),
  delete: (path) => keyval.del(path, database),
  clear: () => keyval.clear(database),
});

export const cache = filesIn(new Map());
