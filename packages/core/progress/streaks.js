import { range } from '../numbers/index.js';
import { localDayOf, minutesOn } from '../practice/index.js';

const DAY_MS = 24 * 60 * 60_000;

// Days are stepped as UTC dates, which no change of the clocks makes longer.
const dayAfter = (day, days) =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

// Naming a day is slow, and most sessions share theirs with the one before.
const daysOf = (timestamps) =>
  timestamps
    .map((timestamp) => new Date(timestamp))
    .filter((date, index, dates) => {
      const before = dates[index - 1];
      return (
        before?.getDate() !== date.getDate() || Math.abs(date - before) > DAY_MS
      );
    })
    .map(localDayOf);

// Home and Progress both ask, and a list that has changed is a new array.
const knownDays = new WeakMap();

const daysIn = (list, field) => {
  if (!knownDays.has(list))
    knownDays.set(list, daysOf(list.map((each) => each[field])));
  return knownDays.get(list);
};

/** The local days with a round or a lesson. */
export const trainedDays = ({ sessions, results }) => [
  ...daysIn(sessions, 'startedAt'),
  ...daysIn(results, 'completedAt'),
];

/** The days with a minute of any other practice. */
export const playedDays = (msByDay) =>
  Object.keys(msByDay).filter((day) => minutesOn(msByDay, day) > 0);

/** In days. The current streak stands until a whole day has been missed. */
export const streaksOf = (days, today) => {
  const lengths = new Map();
  for (const dayMs of [...days].sort().map(Date.parse)) {
    lengths.set(dayMs, (lengths.get(dayMs - DAY_MS) ?? 0) + 1);
  }
  const todayMs = Date.parse(today);
  return {
    current: lengths.get(todayMs) ?? lengths.get(todayMs - DAY_MS) ?? 0,
    best: Math.max(0, ...lengths.values()),
  };
};

export const weekEnding = (day) =>
  range(7).map((index) => dayAfter(day, index - 6));
