const CHARTED_SESSIONS = 30;

const percentOf = (tally) =>
  tally?.total ? Math.round((100 * tally.right) / tally.total) : null;

const entryOf = (at, timing, { beatOne, claveEar, silence }) => ({
  atMs: Date.parse(at),
  timing,
  beatOne: percentOf(beatOne),
  claveEar: percentOf(claveEar),
  silence: percentOf(silence),
});

/**
 * The latest rounds and lessons, oldest first, each with its four measures. One
 * that a session did not test is null. Both lists are stored oldest first.
 */
export const recentEntries = ({ sessions, results }) =>
  [
    ...sessions
      .slice(-CHARTED_SESSIONS)
      .map((each) => entryOf(each.startedAt, each.score, each.tallies)),
    ...results
      .slice(-CHARTED_SESSIONS)
      .map((each) => entryOf(each.completedAt, each.timingScore, each.tallies)),
  ]
    .sort((a, b) => a.atMs - b.atMs)
    .slice(-CHARTED_SESSIONS);

/** A measure's unbroken runs of `{ index, value }`, with gaps between them. */
export const runsOf = (entries, measure) => {
  const runs = [];
  entries.forEach(({ [measure]: value }, index) => {
    if (value === null) return;
    if (runs.at(-1)?.at(-1).index !== index - 1) runs.push([]);
    runs.at(-1).push({ index, value });
  });
  return runs;
};
