import { isUtf8 } from 'node:buffer';
import { Platform } from 'react-native';

// Stands in for expo-file-system, with the habits of its iOS and Android code.

export const disk = {
  files: new Map(),
  folders: new Set(),
  container: 'file:///app-1',
  roomBytes: Infinity,
};

export const emptyDisk = () => {
  disk.files.clear();
  disk.folders.clear();
  disk.roomBytes = Infinity;
};

/** Moves the app's folders, as an iOS update does. */
export const moveContainer = (container) => {
  const moved = (uri) => uri.replace(disk.container, container);
  disk.files = new Map(
    [...disk.files].map(([uri, file]) => [moved(uri), file]),
  );
  disk.folders = new Set([...disk.folders].map(moved));
  disk.container = container;
};

/** Every file in the app's folders, by its path there. */
export const appFiles = () =>
  [...disk.files.keys()]
    .filter((uri) => uri.startsWith(disk.container))
    .map((uri) => decodeURIComponent(uri.slice(disk.container.length + 1)));

class Entry {
  // The first part is an address already. The rest are plain names.
  constructor(base, ...paths) {
    const names = paths.flatMap((path) => path.split('/'));
    this.uri = [base.uri ?? base, ...names.map(encodeURIComponent)].join('/');
    // The library leaves these as they are, and java.net.URI refuses them.
    if (Platform.OS === 'android' && /[[\]|]/.test(paths.join('')))
      throw new Error(`Illegal character in path: ${paths.join('/')}`);
  }
  get name() {
    return decodeURIComponent(this.uri.split('/').at(-1));
  }
  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }
  mustExist() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
  }
  delete() {
    this.mustExist();
    for (const entries of [disk.files, disk.folders]) {
      for (const uri of entries.keys()) {
        if (`${uri}/`.startsWith(`${this.uri}/`)) entries.delete(uri);
      }
    }
  }
}

export class Directory extends Entry {
  get exists() {
    return [...disk.folders].some((uri) =>
      `${uri}/`.startsWith(`${this.uri}/`),
    );
  }
  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} exists`);
    if (!intermediates) this.parentDirectory.mustExist();
    disk.folders.add(this.uri);
  }
  list() {
    this.mustExist();
    return [...disk.files.keys()]
      .map((uri) => new File(uri))
      .filter((file) => file.parentDirectory.uri === this.uri);
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    const file = disk.files.get(this.uri);
    return file?.isSizeUnknown ? 0 : (file?.content.length ?? null);
  }
  get lastModified() {
    return disk.files.get(this.uri)?.writtenAt ?? null;
  }
  // A write that fails leaves behind as much as there was room for.
  write(textOrBytes, { append } = {}) {
    this.parentDirectory.mustExist();
    const before = append ? disk.files.get(this.uri)?.content : null;
    const whole = Buffer.concat(
      [before ?? '', textOrBytes].map((part) => Buffer.from(part)),
    );
    const content = whole.subarray(0, disk.roomBytes);
    disk.files.set(this.uri, { content, writtenAt: Date.now() });
    // Android ignores the count that its one FileChannel.write returns.
    const isUnnoticed =
      Platform.OS === 'android' &&
      typeof textOrBytes !== 'string' &&
      content.length > 0;
    if (content.length < whole.length && !isUnnoticed)
      throw new Error('No space left on device');
  }
  async bytes() {
    this.mustExist();
    return new Uint8Array(disk.files.get(this.uri).content);
  }
  open() {
    this.mustExist();
    const { content } = disk.files.get(this.uri);
    return {
      offset: 0,
      readBytes(length) {
        return new Uint8Array(
          content.subarray(this.offset, this.offset + length),
        );
      },
      close() {},
    };
  }
  async text() {
    const content = Buffer.from(await this.bytes());
    if (Platform.OS === 'ios' && !isUtf8(content))
      throw new Error('The text encoding of the contents can’t be determined');
    return content.toString();
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  get document() {
    return new Directory(disk.container, 'Documents');
  },
  get cache() {
    return new Directory(disk.container, 'Caches');
  },
};
