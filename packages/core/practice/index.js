import * as v from 'valibot';

export const PracticeSchema = v.object({
  msByDay: v.record(v.pipe(v.string(), v.isoDate()), v.number()),
  lastSongId: v.nullable(v.string()),
});

/** The day on the user's own calendar, as YYYY-MM-DD. */
export const localDayOf = (date) =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);

/** Adds a stretch of practice, giving each side of midnight its share. */
export const withPractice = (msByDay, from, to) => {
  if (from >= to) return msByDay;
  const day = localDayOf(from);
  const midnight = new Date(
    from.getFullYear(),
    from.getMonth(),
    from.getDate() + 1,
  );
  const spentMs = Math.min(to, midnight) - from;
  const added = { ...msByDay, [day]: (msByDay[day] ?? 0) + spentMs };
  return withPractice(added, midnight, to);
};

export const minutesOn = (msByDay, day) =>
  Math.round((msByDay[day] ?? 0) / 60_000);
