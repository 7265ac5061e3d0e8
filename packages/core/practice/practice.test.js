import assert from 'node:assert/strict';
import { test } from 'node:test';
import { minutesOn, withPractice } from './index.js';

process.env.TZ = 'America/Havana';

test('practice across local midnight is shared between the two days', () => {
  const msByDay = withPractice(
    { '2027-01-07': 60_000 },
    new Date(2027, 0, 7, 23, 55),
    new Date(2027, 0, 8, 0, 10),
  );
  assert.equal(minutesOn(msByDay, '2027-01-07'), 6);
  assert.equal(minutesOn(msByDay, '2027-01-08'), 10);
  assert.equal(minutesOn(msByDay, '2027-01-09'), 0);
});

test('a clock that was set back adds nothing', () => {
  assert.deepEqual(withPractice({}, new Date(5000), new Date(1000)), {});
});
