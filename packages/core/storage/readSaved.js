import * as v from 'valibot';

const EnvelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    sequence: v.pipe(v.number(), v.integer(), v.minValue(0)),
    version: v.pipe(v.number(), v.integer(), v.minValue(1)),
    state: v.unknown(),
  }),
);

/** Orders copies without parsing both. One with no number is looked at first. */
export const sequenceOf = (text) =>
  Number(text.match(/"sequence":\s*(\d+)/)?.[1] ?? Number.MAX_SAFE_INTEGER);

const migrated = ({ version, state }, migrations) =>
  migrations
    .slice(version - 1)
    .reduce((older, migrate) => migrate(older), state);

// The place and the rule only: a message would quote what the user stored.
const causeOf = ([issue]) => `${v.getDotPath(issue) ?? 'JSON'}: ${issue.type}`;

/** Gives `{ state }`, or a `fault`, 'damaged' or 'newer', with its `cause`. */
export const readSaved = (text, { schema, migrations, version }) => {
  const envelope = v.safeParse(EnvelopeSchema, text);
  if (!envelope.success)
    return { fault: 'damaged', cause: causeOf(envelope.issues) };
  const saved = envelope.output;
  if (saved.version > version)
    return { fault: 'newer', version: saved.version };
  try {
    const current = migrated(saved, migrations);
    const { success, output, issues } = v.safeParse(schema, current);
    if (success) return { state: output };
    return { fault: 'damaged', cause: causeOf(issues), current, issues };
  } catch (cause) {
    // A migration expects a valid state, so this one is damaged.
    return { fault: 'damaged', cause };
  }
};

/** The state without its damaged records, so that one cannot hide the rest. */
export const salvageSaved = ({ current, issues }, schema) => {
  const isDamaged = (field, index) =>
    issues.some(
      ({ path }) => path?.[0].key === field && path[1]?.key === index,
    );
  const valid = Object.entries(current ?? {}).map(([field, value]) => [
    field,
    Array.isArray(value)
      ? value.filter((_, index) => !isDamaged(field, index))
      : value,
  ]);
  const { success, output } = v.safeParse(schema, Object.fromEntries(valid));
  return success ? output : null;
};
