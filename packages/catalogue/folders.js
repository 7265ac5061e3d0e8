import { join } from 'node:path';

export const CONTENT_FOLDER = join(import.meta.dirname, 'content');

/** Holds the one song that ships inside the app. */
export const BUNDLED_FOLDER = join(import.meta.dirname, 'bundled');
