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

const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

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

  const save = async (path, blob) => {
    await shelf.set(path, { blob, writtenAt: Date.now() });
    dropUri(path);
  };

  return {
    write: async (path, content) =>
      save(path, await runInSlices(blobOf(content))),
    append: (path, bytes) =>
      ifPresent(path, (blob) => save(path, new Blob([blob, bytes]))),
    readText: (path) => ifPresent(path, (blob) => blob.text()),
    readBytes: (path) => ifPresent(path, bytesOf),
    readPart: (path, from, to) =>
      ifPresent(path, (blob) => bytesOf(blob.slice(from, to))),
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
