const MAX_LOG_LENGTH = 50_000;
const MAX_LINE_LENGTH = 300;
const MAX_STACK_LINES = 6;
const MAX_CAUSES = 4;

const linesOf = (error, depth = 0) => [
  `${depth ? 'caused by ' : ''}${error?.name ?? 'Error'}: ${error?.message ?? error}`,
  ...(error?.stack?.match(/^\s+at .*|^.*@.*:\d+$/gm) ?? []).slice(
    0,
    MAX_STACK_LINES,
  ),
  ...(error?.cause && depth < MAX_CAUSES
    ? linesOf(error.cause, depth + 1)
    : []),
];

/** An error with its causes, as one paragraph of the log. */
export const logEntryOf = (error, date) =>
  [date.toISOString(), ...linesOf(error)]
    .map((line) => `${line.replaceAll('\n', ' ').slice(0, MAX_LINE_LENGTH)}\n`)
    .join('')
    .concat('\n');

/** The newest whole entries that fit in the log. */
export const trimLog = (log) =>
  log.length > MAX_LOG_LENGTH
    ? log.slice(log.indexOf('\n\n', log.length - MAX_LOG_LENGTH) + 2)
    : log;
