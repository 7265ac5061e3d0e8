import * as v from 'valibot';
import { BpmSchema } from '../beats/index.js';
import { DurationSchema, SongDetailsSchema } from './fields.js';
import { MapSchema } from './map.js';

export const SongSchema = v.object({
  id: v.string(),
  source: v.picklist(['catalogue', 'link', 'file']),
  ...SongDetailsSchema.entries,
  link: v.nullable(v.pipe(v.string(), v.startsWith('https://'))),
  fileUri: v.nullable(v.string()),
  durationMs: v.nullable(DurationSchema),
  bpm: v.nullable(BpmSchema),
  firstBeatMs: v.nullable(v.pipe(v.number(), v.integer())),
  beatsPerCount: v.literal(1),
  ...v.required(MapSchema, ['beatMap', 'sections']).entries,
  // The id, or else the title, of the shared song that this one was made from.
  importedAs: v.nullish(v.string(), null),
  downloaded: v.boolean(),
  premium: v.boolean(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
});
