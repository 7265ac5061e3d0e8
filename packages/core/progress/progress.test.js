import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from '../numbers/index.js';
import {
  playedDays,
  runsOf,
  streaksOf,
  trainedDays,
  weekEnding,
} from './index.js';

const streaksIn = (zone, today, times, msByDay = {}) => {
  process.env.TZ = zone;
  const sessions = times.map((time) => ({
    startedAt: new Date(time).toISOString(),
  }));
  const trained = trainedDays({ sessions, results: [] });
  return streaksOf(new Set([...trained, ...playedDays(msByDay)]), today);
};

const atMinute = (minute) => new Date(minute * 60_000).toISOString();

const valuesOf = (history, measure) =>
  runsOf(history, measure).map((run) => run.map(({ value }) => value));

test('a streak counts the days of the local calendar', () => {
  for (const zone of ['America/Havana', 'Pacific/Auckland', 'UTC']) {
    const currentOf = (...times) =>
      streaksIn(zone, '2026-06-02', times).current;
    assert.equal(currentOf('2026-06-01T23:59', '2026-06-02T00:01'), 2, zone);
    assert.equal(currentOf('2026-06-02T00:01', '2026-06-02T23:59'), 1, zone);
    assert.equal(currentOf('2026-05-02T12:00', '2026-06-02T12:00'), 1, zone);
  }
});

test('a streak runs through days of 23 and 25 hours', () => {
  // Havana's clocks change at midnight itself.
  const changes = [
    ['Europe/Madrid', '2026-03-28', '2026-03-29', '2026-03-30'],
    ['Europe/Madrid', '2026-10-24', '2026-10-25', '2026-10-26'],
    ['America/Havana', '2026-03-07', '2026-03-08', '2026-03-09'],
    ['America/Havana', '2026-10-31', '2026-11-01', '2026-11-02'],
  ];
  for (const [zone, before, day, after] of changes) {
    const around = (...times) =>
      streaksIn(zone, after, [`${before}T23:50`, ...times, `${after}T00:10`]);
    assert.deepEqual(around(`${day}T00:10`, `${day}T23:50`), {
      current: 3,
      best: 3,
    });
    assert.deepEqual(around(), { current: 1, best: 1 });
    assert.deepEqual(weekEnding(after).slice(-3), [before, day, after]);
  }
});

test('a streak stands until a whole day is missed, and the best is kept', () => {
  const times = [1, 2, 3, 7, 8].map((day) => `2026-06-0${day}T12:00`);
  const on = (today) => streaksIn('UTC', today, times);
  assert.deepEqual(on('2026-06-09'), { current: 2, best: 3 });
  assert.deepEqual(on('2026-06-10'), { current: 0, best: 3 });
  assert.deepEqual(streaksIn('UTC', '2026-06-10', []), { current: 0, best: 0 });
});

test('a minute of other practice makes a day, and a few seconds do not', () => {
  const msByDay = { '2026-06-01': 4000, '2026-06-02': 60_000 };
  assert.deepEqual(
    streaksIn('UTC', '2026-06-03', ['2026-06-03T12:00'], msByDay),
    { current: 2, best: 2 },
  );
});

test('the charts hold the last 30 rounds and lessons, in order', () => {
  const sessions = range(50).map((index) => ({
    startedAt: atMinute(2 * index),
    score: 2 * index,
    tallies: {},
  }));
  const results = range(50).map((index) => ({
    completedAt: atMinute(2 * index + 1),
    timingScore: 2 * index + 1,
    tallies: {},
  }));
  assert.deepEqual(valuesOf({ sessions, results }, 'timing'), [
    range(30).map((index) => 70 + index),
  ]);
});

test('what a session did not test is a gap, and a 0 is not', () => {
  const results = [0, 3, null, 4].map((right, minute) => ({
    completedAt: atMinute(minute),
    timingScore: null,
    tallies: right === null ? {} : { claveEar: { right, total: 4 } },
  }));
  assert.deepEqual(valuesOf({ sessions: [], results }, 'claveEar'), [
    [0, 75],
    [100],
  ]);
  assert.deepEqual(valuesOf({ sessions: [], results }, 'timing'), []);
});

test('clave ear is remembered however many rounds follow it', () => {
  const tally = { right: 3, total: 5 };
  const results = [
    {
      completedAt: atMinute(0),
      timingScore: null,
      tallies: { claveEar: tally },
    },
  ];
  const sessions = range(100).map((index) => ({
    startedAt: atMinute(1 + index),
    mode: 'findOne',
    tallies: { beatOne: tally },
  }));
  assert.deepEqual(valuesOf({ sessions, results }, 'claveEar'), [[60]]);
  assert.deepEqual(valuesOf({ sessions, results }, 'timing'), []);
});
