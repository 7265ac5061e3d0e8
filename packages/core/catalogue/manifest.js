import * as v from 'valibot';
import { MEGABYTE } from '../songs/index.js';
import { EntrySchema } from './entry.js';

export const MANIFEST_NAME = 'manifest.json';
export const MAX_MANIFEST_BYTES = 16 * MEGABYTE;
export const MAX_MANIFEST_SONGS = 5000;
const FORMAT = 'unocho-catalogue';
const VERSION = 1;

const ManifestSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_MANIFEST_BYTES),
  v.parseJson(),
  v.object({
    format: v.literal(FORMAT),
    version: v.literal(VERSION),
    songs: v.pipe(v.custom(Array.isArray), v.maxLength(MAX_MANIFEST_SONGS)),
  }),
);

/**
 * The sound `songs` of a manifest, and why each other one was `skipped`. Null
 * for text that is not a manifest, or is past the limits.
 */
export const readManifest = (text) => {
  const manifest = v.safeParse(ManifestSchema, text, { abortEarly: true });
  if (!manifest.success) return null;

  const songs = new Map();
  const skipped = [];
  manifest.output.songs.forEach((song, index) => {
    const { output, issues } = v.safeParse(EntrySchema, song, {
      abortEarly: true,
    });
    if (issues) {
      const reason = [v.getDotPath(issues[0]), issues[0].message];
      skipped.push({ index, reason: reason.filter(Boolean).join(': ') });
    } else if (songs.has(output.id)) {
      skipped.push({ index, reason: 'id: An earlier song has it' });
    } else {
      songs.set(output.id, output);
    }
  });
  // A list with nothing sound in it must not empty the cached one.
  const isUsable = songs.size > 0 || !skipped.length;
  return { songs: [...songs.values()], skipped, isUsable };
};

/** The text of a manifest, a song to a line. */
export const writeManifest = (songs) => {
  const lines = songs.map((song) => JSON.stringify(song)).join(',\n');
  return `{"format":"${FORMAT}","version":${VERSION},"songs":[\n${lines}\n]}\n`;
};
