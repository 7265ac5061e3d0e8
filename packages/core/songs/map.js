import * as v from 'valibot';
import {
  BeatMapSchema,
  LONGEST_SONG_MS,
  MAX_BPM,
  MIN_BPM,
} from '../beats/index.js';
import { clamp } from '../numbers/index.js';
import { SectionSchema } from './fields.js';

const MAX_SPANS = 1000;
const MAX_SIGNATURE_LENGTH = 10_000;

const TimeSchema = v.pipe(
  v.number(),
  v.minValue(-LONGEST_SONG_MS),
  v.maxValue(LONGEST_SONG_MS),
);

const SpanSchema = v.object({ startMs: TimeSchema, endMs: TimeSchema });

const DoubtSchema = v.object({
  kind: v.string(),
  ...SpanSchema.entries,
});

// core/alignment makes it, with a letter for every 93 ms.
const SignatureSchema = v.pipe(
  v.object({
    ...SpanSchema.entries,
    rises: v.pipe(
      v.string(),
      v.maxLength(MAX_SIGNATURE_LENGTH),
      v.regex(/^[\w-]+$/),
    ),
  }),
  v.check(
    ({ startMs, endMs, rises }) =>
      Math.abs((endMs - startMs) / rises.length - 93) < 5,
  ),
);

/**
 * The fields of a song's map, which are stored, compared, re-timed and shared
 * together. Each default is what a song has before it is mapped.
 */
export const MapSchema = v.object({
  beatMap: v.nullish(BeatMapSchema, null),
  sections: v.optional(v.array(SectionSchema), () => []),
  // Who vouches for the 1: a person who heard the count, or the sound alone.
  // It is disputed where the sound clearly has its 1 on another beat.
  oneStatus: v.optional(
    v.picklist(['confirmed', 'sure', 'unsure', 'disputed', 'unchecked']),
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
  signature: v.nullish(SignatureSchema, null),
});

export const emptyMap = () => v.getDefaults(MapSchema);

export const mapOf = (song) =>
  Object.fromEntries(
    Object.keys(MapSchema.entries).map((field) => [field, song[field]]),
  );

/**
 * A song's map on other audio, in which the music of the span `from` lies at
 * the span `to`. Sections are counted in eights, so they follow the beats.
 */
export const moveMap = (song, from, to) => {
  const stretch = (to.endMs - to.startMs) / (from.endMs - from.startMs);
  const moved = (ms) =>
    ms +
    Math.round(to.startMs - from.startMs + (ms - from.startMs) * (stretch - 1));
  const movedSpan = (span) => ({
    ...span,
    startMs: moved(span.startMs),
    endMs: moved(span.endMs),
  });
  const { beatMap, doubts, tappedSpans, signature } = song;
  return {
    ...mapOf(song),
    beatMap: {
      ...beatMap,
      bpm: clamp(beatMap.bpm / stretch, MIN_BPM, MAX_BPM),
      anchors: beatMap.anchors.map(([beat, ms]) => [beat, moved(ms)]),
    },
    doubts: doubts.map(movedSpan),
    tappedSpans: tappedSpans.map(movedSpan),
    signature: signature && movedSpan(signature),
  };
};
