import * as v from 'valibot';
import { BeatMapSchema, LONGEST_SONG_MS } from '../beats/index.js';
import { SectionSchema } from './fields.js';

const MAX_SPANS = 1000;
const MAX_SIGNATURE_LENGTH = 65_536;

const TimeSchema = v.pipe(
  v.number(),
  v.minValue(-LONGEST_SONG_MS),
  v.maxValue(LONGEST_SONG_MS),
);

const SpanSchema = v.object({ startMs: TimeSchema, endMs: TimeSchema });

export const DoubtSchema = v.object({
  kind: v.string(),
  ...SpanSchema.entries,
});

/**
 * The fields of a song's map, which are stored, compared, re-timed and shared
 * together. Each default is what a song has before it is mapped.
 */
export const MapSchema = v.object({
  beatMap: v.nullish(BeatMapSchema, null),
  sections: v.optional(v.array(SectionSchema), () => []),
  // Who vouches for the 1: a person who heard the count, or the sound alone.
  oneStatus: v.optional(
    v.picklist(['confirmed', 'sure', 'unsure', 'unchecked']),
    'unchecked',
  ),
  // The stretches that are still worth a listen.
  doubts: v.optional(
    v.pipe(v.array(DoubtSchema), v.maxLength(MAX_SPANS)),
    () => [],
  ),
  // Where a person tapped along with a link. Its other beats are guesses.
  tappedSpans: v.optional(
    v.pipe(v.array(SpanSchema), v.maxLength(MAX_SPANS)),
    () => [],
  ),
  // An outline of the sound, by which the map finds its place in another copy.
  signature: v.nullish(
    v.pipe(v.string(), v.maxLength(MAX_SIGNATURE_LENGTH)),
    null,
  ),
});

export const emptyMap = () => v.getDefaults(MapSchema);

export const mapOf = (song) =>
  Object.fromEntries(
    Object.keys(MapSchema.entries).map((field) => [field, song[field]]),
  );
