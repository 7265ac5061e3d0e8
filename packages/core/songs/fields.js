import * as v from 'valibot';
import { LONGEST_SONG_MS } from '../beats/index.js';
import { DANCES } from '../dances/index.js';

export const MAX_TITLE_LENGTH = 200;
export const MAX_SECTION_NAME_LENGTH = 24;
const LAST_EIGHT = 100_000;

const EightSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(LAST_EIGHT),
);

// The messages of rules that users can break are codes for the screens.
const textUpTo = (length) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.check(
      (text) => text.length <= length || [...text].length <= length,
      'tooLong',
    ),
  );

const requiredTextUpTo = (length) =>
  v.pipe(textUpTo(length), v.nonEmpty('required'));

// Only what is typed must show. Stored names from before this rule still open.
const visible = (schema) =>
  v.pipe(
    schema,
    v.regex(
      /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u,
      'required',
    ),
  );

export const SectionNameSchema = visible(
  requiredTextUpTo(MAX_SECTION_NAME_LENGTH),
);

export const SectionSchema = v.object({
  id: v.string(),
  songId: v.string(),
  name: requiredTextUpTo(MAX_SECTION_NAME_LENGTH),
  startCount: EightSchema,
  endCount: EightSchema,
  color: v.pipe(v.string(), v.hexColor(), v.length(7)),
});

export const SongDetailsSchema = v.object({
  title: requiredTextUpTo(MAX_TITLE_LENGTH),
  artist: v.pipe(
    v.nullish(textUpTo(MAX_TITLE_LENGTH), null),
    v.transform((artist) => artist || null),
  ),
  dance: v.picklist(DANCES),
});

export const SongFormSchema = v.object({
  ...SongDetailsSchema.entries,
  title: visible(SongDetailsSchema.entries.title),
});

export const DurationSchema = v.pipe(
  v.number(),
  v.gtValue(0),
  v.maxValue(LONGEST_SONG_MS),
);

/** Checks a form, and gives its clean `values` or each field's first error. */
export const checkForm = (schema, input) => {
  const {
    success,
    output,
    issues = [],
  } = v.safeParse(schema, input, { abortPipeEarly: true });
  const errors = issues.map((issue) => [v.getDotPath(issue), issue.message]);
  return {
    values: success ? output : null,
    errors: Object.fromEntries(errors),
  };
};
