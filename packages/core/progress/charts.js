const CHARTED_SESSIONS = 30;

const valueOf = (entry, measure) => {
  if (measure === 'timing') {
    return (entry.completedAt ? entry.timingScore : entry.score) ?? null;
  }
  const tally = entry.tallies[measure];
  return tally?.total ? Math.round((100 * tally.right) / tally.total) : null;
};

/**
 * The last 30 rounds and lessons that tested a measure, as runs of
 * `{ atMs, value }` with the oldest first. Those that did not test it part one
 * run from the next, but push nothing out. Both lists are stored oldest first.
 */
export const runsOf = ({ sessions, results }, measure) => {
  const runs = [[]];
  let [session, result] = [sessions.length - 1, results.length - 1];
  for (
    let found = 0;
    found < CHARTED_SESSIONS && (session >= 0 || result >= 0);
  ) {
    const isRound =
      result < 0 || sessions[session]?.startedAt > results[result].completedAt;
    const entry = isRound ? sessions[session--] : results[result--];
    const value = valueOf(entry, measure);
    if (value !== null) {
      runs[0].unshift({
        atMs: Date.parse(entry.startedAt ?? entry.completedAt),
        value,
      });
      found++;
    } else if (runs[0].length) runs.unshift([]);
  }
  return runs.filter((run) => run.length);
};
