import * as keyval from 'idb-keyval';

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
      const blob = new Blob([content]);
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
