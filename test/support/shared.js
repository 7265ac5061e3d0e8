import { existsSync } from 'node:fs';
import { join } from 'node:path';

/** Recordings that may not be redistributed live beside the project. */
export const sharedPath = (...path) =>
  join(import.meta.dirname, '../../../shared', ...path);

/** The arguments of `test.skip` for a test that needs those recordings. */
export const withoutShared = (folder) => [
  !existsSync(sharedPath(folder)),
  `Needs the recordings in ../shared/${folder}`,
];
