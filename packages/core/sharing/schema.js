import * as v from 'valibot';
import { BeatMapSchema } from '../beats/index.js';
import { inSongOrder, MAX_SECTIONS, overlapsIn } from '../sections/index.js';
import {
  DurationSchema,
  MAX_LINK_TEXT_LENGTH,
  MEGABYTE,
  SectionSchema,
  SongDetailsSchema,
} from '../songs/index.js';

export const FORMAT = 'unocho-map';
export const VERSION = 1;
export const MAX_SHARED_BYTES = 32 * MEGABYTE;
export const MAX_SHARED_SONGS = 5000;
const MAX_RESTARTS = 2000;

/** Pasted text brings line breaks, tabs and no-break spaces along. */
export const onOneLine = (text) =>
  text && text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

const lineOf = (schema) => v.pipe(v.string(), v.transform(onOneLine), schema);

const LinkSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(MAX_LINK_TEXT_LENGTH),
  v.url(),
  v.transform((link) => new URL(link).href),
  v.startsWith('https://'),
);

const SharedSectionSchema = v.pipe(
  v.object({
    name: lineOf(SectionSchema.entries.name),
    ...v.pick(SectionSchema, ['startCount', 'endCount']).entries,
  }),
  v.check(({ startCount, endCount }) => startCount < endCount),
);

const { title, artist, dance } = SongDetailsSchema.entries;

/** One song of a shared file. Anything else that it holds is dropped. */
export const SharedSongSchema = v.pipe(
  v.object({
    id: v.nullish(v.pipe(v.string(), v.uuid(), v.toLowerCase()), null),
    title: lineOf(title),
    artist: v.nullish(lineOf(artist), null),
    dance,
    link: v.nullish(LinkSchema, null),
    durationMs: v.nullish(DurationSchema, null),
    beatMap: v.nullish(
      v.pipe(
        BeatMapSchema,
        v.check(({ restarts }) => restarts.length <= MAX_RESTARTS),
      ),
      null,
    ),
    sections: v.pipe(
      v.nullish(v.custom(Array.isArray), []),
      // Counted first, so that a huge list is refused at once.
      v.maxLength(MAX_SECTIONS),
      v.array(SharedSectionSchema),
      v.check((sections) => !overlapsIn(sections).length),
      v.transform(inSongOrder),
    ),
  }),
  v.forward(
    v.check(({ beatMap, sections }) => Boolean(beatMap) || !sections.length),
    ['beatMap'],
  ),
);
