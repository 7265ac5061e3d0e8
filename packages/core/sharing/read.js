import * as v from 'valibot';
import { Problem } from '../problems/index.js';
import { checkFileSize } from '../songs/index.js';
import {
  BASIC_FIELDS,
  FORMAT,
  MAX_SHARED_BYTES,
  MAX_SHARED_SONGS,
  SharedSongSchema,
  VERSION,
} from './schema.js';

const VersionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

/** The songs in a shared file, all valid, or else a Problem naming the cause. */
export const readSharedMaps = ({ name, bytes }) => {
  const refusal = (reason, details) =>
    new Problem(`sharing.problems.${reason}`, { name, ...details });
  const attempt = (step, reason) => {
    try {
      return step();
    } catch {
      throw refusal(reason);
    }
  };

  checkFileSize(name, bytes.length, MAX_SHARED_BYTES);
  const text = attempt(
    () => new TextDecoder('utf-8', { fatal: true }).decode(bytes),
    'notText',
  );
  if (!text.trim()) throw refusal('empty');
  if (!text.includes(FORMAT)) throw refusal('notAMap');
  const file = attempt(() => JSON.parse(text), 'damaged');
  if (file.format !== FORMAT) throw refusal('notAMap');
  if (!v.is(VersionSchema, file.version)) throw refusal('noVersion');
  if (file.version > VERSION) throw refusal('newer');
  if (!Array.isArray(file.songs) || !file.songs.length) throw refusal('empty');
  if (file.songs.length > MAX_SHARED_SONGS) {
    throw refusal('tooMany', { limit: MAX_SHARED_SONGS });
  }

  return file.songs.map((song, index) => {
    const { success, output, issues } = v.safeParse(SharedSongSchema, song, {
      abortEarly: true,
    });
    if (success) return output;
    // What is not a song at all has no title either.
    const field = issues[0].path?.[0].key ?? 'title';
    const cause = BASIC_FIELDS.includes(field) ? field : 'other';
    throw refusal(`song.${cause}`, { number: index + 1, field });
  });
};

/** Whether a file of unknown kind is meant as shared maps, valid or not. */
export const looksLikeSharedMaps = ({ name, bytes }) =>
  /\.json$/i.test(name) ||
  new TextDecoder().decode(bytes.subarray(0, 100)).trim().startsWith('{');
