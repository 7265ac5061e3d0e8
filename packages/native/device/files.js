import { Directory, File, Paths } from 'expo-file-system';

// iOS refuses text that was cut off inside a letter such as “ó”.
const textOf = (file) =>
  file.text().catch(async () => new TextDecoder().decode(await file.bytes()));

// Paths are relative and resolved on each use: iOS moves the app's folders.
const filesUnder = (systemFolder) => {
  const folderAt = (...path) =>
    new Directory(systemFolder(), 'unocho', ...path);
  const fileAt = (path) => new File(folderAt(), path);
  const ifPresent = async (entry, action) =>
    entry.exists ? action(entry) : null;

  return {
    write: async (path, content) => {
      const file = fileAt(path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      file.write(content);
      // Android writes as many bytes as there is room for, and says nothing.
      if (file.size < content.length) throw new Error('The disk is full');
    },
    readText: (path) => ifPresent(fileAt(path), textOf),
    readBytes: (path) => ifPresent(fileAt(path), (file) => file.bytes()),
    uriOf: (path) => ifPresent(fileAt(path), (file) => file.uri),
    list: async (path) => {
      const files = await ifPresent(folderAt(path), (folder) => folder.list());
      return (files ?? []).map((file) => ({
        path: `${path}/${file.name}`,
        size: file.size,
        writtenAt: file.lastModified,
      }));
    },
    remove: (path) => ifPresent(fileAt(path), (file) => file.delete()),
    clear: () => ifPresent(folderAt(), (folder) => folder.delete()),
  };
};

/** What users made. A missing file reads as null. */
export const documents = filesUnder(() => Paths.document);

/** What can be made again. The system may empty it at any time. */
export const cache = filesUnder(() => Paths.cache);
