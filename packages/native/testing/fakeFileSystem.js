// Stands in for expo-file-system, and refuses what its native code refuses.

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

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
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
    return disk.files.get(this.uri)?.content.length ?? 0;
  }
  get lastModified() {
    return disk.files.get(this.uri)?.writtenAt ?? null;
  }
  // A write that fails leaves behind as much as there was room for.
  write(textOrBytes) {
    this.parentDirectory.mustExist();
    const content = Buffer.from(textOrBytes);
    disk.files.set(this.uri, {
      content: content.subarray(0, disk.roomBytes),
      writtenAt: Date.now(),
    });
    if (content.length > disk.roomBytes)
      throw new Error('No space left on device');
  }
  async bytes() {
    this.mustExist();
    return new Uint8Array(disk.files.get(this.uri).content);
  }
  async text() {
    return Buffer.from(await this.bytes()).toString();
  }
}

export const Paths = {
  get document() {
    return new Directory(disk.container, 'Documents');
  },
  get cache() {
    return new Directory(disk.container, 'Caches');
  },
};
