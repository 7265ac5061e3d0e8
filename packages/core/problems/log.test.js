import assert from 'node:assert/strict';
import { test } from 'node:test';
import { logEntryOf, Problem, trimLog } from './index.js';

const NOON = new Date('2027-01-08T12:00:00Z');

test('an entry names the error, its causes and where they were thrown', () => {
  const cause = new RangeError('The disk\n\nis full', { cause: 'ENOSPC' });
  const entry = logEntryOf(new Problem('notStored', {}, { cause }), NOON);
  assert.match(entry, /^2027-01-08T12:00:00.000Z\nProblem: notStored\n +at /);
  assert.match(entry, /caused by RangeError: The disk +is full\n/);
  assert.match(entry, /caused by Error: ENOSPC\n\n$/);
});

test('the log keeps its newest entries whole, and stays small', () => {
  const endless = new Error('x'.repeat(1e5));
  endless.cause = endless;
  let log = logEntryOf(new Error('first'), NOON);
  for (let times = 0; times < 200; times++) {
    log = trimLog(log + logEntryOf(endless, NOON));
  }
  log = trimLog(log + logEntryOf(new Error('last'), NOON));
  assert.ok(log.length <= 50_000);
  assert.match(log, /^2027-01-08T/);
  assert.match(log, /Error: last/);
  assert.doesNotMatch(log, /Error: first/);
});
