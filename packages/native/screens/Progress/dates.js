// From the app's own strings: starting Intl took a quarter of this screen's time.

const nameIn = (t, list, index) =>
  t(`progress.dates.${list}`).split(' ')[index];

/** "Jan 8". */
export const nameDay = (t, time) => {
  const date = new Date(time);
  return t('progress.dates.day', {
    day: date.getDate(),
    month: nameIn(t, 'months', date.getMonth()),
  });
};

/** The letter of the weekday of a YYYY-MM-DD day, which parses as UTC. */
export const nameWeekday = (t, day) =>
  nameIn(t, 'weekdays', new Date(day).getUTCDay());
