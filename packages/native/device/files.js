import { Directory, File, FileMode, Paths } from 'expo-file-system';

// iOS refuses text that was cut off inside a letter such as “ó”.
const textOf = (file) =>
  file.text().catch(async () => new TextDecoder().decode(await file.bytes()));

const partOf = (file, from, to) => {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = from;
    return handle.readBytes(to - from);
  } finally {
    handle.close();
  }
};

// Paths are relative and resolved on each use: iOS moves the app's folders.
const filesUnder = (systemFolder) => {
  const folderAt = (...path) =>
    new Directory(systemFolder(), 'unocho', ...path);
  const fileAt = (path) => new File(folderAt(), path);
  const ifPresent = async (entry, action) =>
    entry.exists ? action(entry) : null;

  const write = async (path, content, { append }) => {
    const file = fileAt(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    const size = (append ? file.size : 0) + content.length;
    file.write(content, { append });
    // Android writes as many bytes as there is room for, and says nothing.
    if (file.size < size) throw new Error('The disk is full');
  };

  return {
    write: (path, content) => write(path, content, { append: false }),
    append: (path, bytes) => write(path, bytes, { append: true }),
    readText: (path) => ifPresent(fileAt(path), textOf),
    readBytes: (path) => ifPresent(fileAt(path), (file) => file.bytes()),
    readPart: (path, from, to) =>
      ifPresent(fileAt(path), (file) => partOf(file, from, to)),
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
