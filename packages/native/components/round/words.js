export const TIMING_TONES = {
  onTime: 'good',
  early: 'info',
  late: 'warning',
  off: 'danger',
};

/** An offset as a figure and its unit: `[14, 'ms early']`. */
export const describeOffset = (t, offsetMs) => {
  const ms = Math.round(Math.abs(offsetMs));
  const side = offsetMs < 0 ? 'early' : 'late';
  return [ms, t(`trainer.offset.${ms ? side : 'exact'}`)];
};

export const nameCount = (t, count) =>
  Number.isInteger(count)
    ? String(count)
    : t('trainer.andOf', { number: Math.floor(count) });

/** "2, 4 and 6". */
export const listCounts = (t, counts) => {
  const names = counts.map((count) => nameCount(t, count));
  const last = names.pop();
  return names.length
    ? t('trainer.list', { first: names.join(', '), last })
    : last;
};
