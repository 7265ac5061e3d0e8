import * as v from 'valibot';
import { BeatMapSchema } from '../beats/index.js';
import {
  inSongOrder,
  isSectionColor,
  MAX_SECTIONS,
  overlapsIn,
} from '../sections/index.js';
import {
  DurationSchema,
  MapSchema,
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
// Release 1.0 measured a link as pasted, and encoding makes a letter up to nine.
const MAX_LINK_LENGTH = 9 * MAX_LINK_TEXT_LENGTH;

/** The fields that users know by name, and that the catalogue publishes. */
export const BASIC_FIELDS = [
  'title',
  'artist',
  'dance',
  'link',
  'durationMs',
  'beatMap',
  'sections',
];

/** Pasted text brings line breaks, tabs and no-break spaces along. */
export const onOneLine = (text) =>
  text && text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

/** A name that is only control characters must not cost a backup its songs. */
export const asName = (text) => onOneLine(text) || '?';

const lineOf = (schema) => v.pipe(v.string(), v.transform(onOneLine), schema);
// Release 1.0 wrote such a name as an empty one.
const nameOf = (schema) =>
  v.pipe(
    v.string(),
    v.transform((text) => text || asName(text)),
    lineOf(schema),
  );

const LinkSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(MAX_LINK_LENGTH),
  v.url(),
  v.transform((link) => new URL(link).href),
  v.startsWith('https://'),
);

const SharedSectionSchema = v.pipe(
  v.object({
    name: nameOf(SectionSchema.entries.name),
    ...v.pick(SectionSchema, ['startCount', 'endCount']).entries,
    // Any other colour might not be readable.
    color: v.fallback(v.optional(v.custom(isSectionColor)), undefined),
  }),
  v.check(({ startCount, endCount }) => startCount < endCount),
);

const { title, artist, dance } = SongDetailsSchema.entries;

/** One song of a shared file. Anything else that it holds is dropped. */
export const SharedSongSchema = v.pipe(
  v.object({
    id: v.nullish(v.pipe(v.string(), v.uuid(), v.toLowerCase()), null),
    importedAs: v.nullish(lineOf(title), null),
    title: nameOf(title),
    artist: v.nullish(lineOf(artist), null),
    dance: v.pipe(v.string(), v.trim(), v.toLowerCase(), dance),
    link: v.nullish(LinkSchema, null),
    durationMs: v.nullish(DurationSchema, null),
    ...MapSchema.entries,
    // A word from a later release vouches for nothing here.
    oneStatus: v.fallback(MapSchema.entries.oneStatus, 'unchecked'),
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
