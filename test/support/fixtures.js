import { readdirSync, readFileSync } from 'node:fs';
import { extname, join, sep } from 'node:path';

/** The stored files in a fixture's folder, by the app's own paths. */
export const storedFilesIn = (folder) =>
  Object.fromEntries(
    readdirSync(folder, { recursive: true })
      .filter((path) => extname(path))
      .map((path) => [
        path.replaceAll(sep, '/'),
        new Uint8Array(readFileSync(join(folder, path))),
      ]),
  );
