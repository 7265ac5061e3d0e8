import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWatchFace, createWatchFeed, watchStatusAfter } from './index.js';

const wrist = (t) => {
  t.mock.timers.enable({ now: 10_000 });
  const seen = { message: null, buzzes: 0, messages: 0 };
  const receive = createWatchFace({
    show: (message) => (seen.message = message),
    buzz: () => seen.buzzes++,
  });
  const count = createWatchFeed((message) => {
    seen.messages++;
    receive(message);
  });
  const pass = (ms) => {
    for (let passed = 0; passed < ms; passed += 100) t.mock.timers.tick(100);
  };
  return { seen, receive, count, pass };
};

test('each beat is one message, and each 1 is one buzz', (t) => {
  const { seen, count, pass } = wrist(t);
  for (let beat = 0; beat < 16; beat++) {
    count({ count: (beat % 8) + 1, section: 'coro' });
    pass(300);
  }
  assert.deepEqual(seen, {
    message: { beat: 8, section: 'coro', ts: 14_500 },
    buzzes: 2,
    messages: 16,
  });
});

test('a slow beat neither pauses the face nor buzzes twice', (t) => {
  const { seen, count, pass } = wrist(t);
  count({ count: 1, section: null });
  pass(2500);
  assert.deepEqual([seen.message.beat, seen.buzzes], [1, 1]);
});

test('the face pauses within 2 s of the last message', (t) => {
  const { seen, count, pass } = wrist(t);
  count({ count: 3, section: null });
  count(null);
  pass(1500);
  assert.equal(seen.message.beat, 3);
  pass(400);
  assert.equal(seen.message, null);
});

test('of five late messages the newest shows, with no buzz', (t) => {
  const { seen, receive } = wrist(t);
  for (const [beat, ageMs] of [
    [7, 1900],
    [8, 1500],
    [1, 1100],
    [3, 300],
    [2, 700],
  ]) {
    receive({ beat, section: null, ts: Date.now() - ageMs });
  }
  assert.deepEqual([seen.message.beat, seen.buzzes], [3, 0]);
});

test('only a watch that has been reached can be lost', () => {
  let status = 'unavailable';
  assert.deepEqual(
    [null, false, true, false, null, true].map(
      (isReachable) => (status = watchStatusAfter(status, isReachable)),
    ),
    ['unavailable', 'waiting', 'connected', 'lost', 'lost', 'connected'],
  );
});
