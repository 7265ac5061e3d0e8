import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { range, seededRandom } from '../numbers/index.js';
import {
  createDelay,
  createPlayerClock,
  createTapClock,
  withLatency,
  withNudge,
} from './index.js';

const assertNear = (actual, expected, slack) =>
  assert.ok(Math.abs(actual - expected) <= slack, `${actual} ≉ ${expected}`);

/** A clock that has followed a player from 0 for a second. */
const playingClock = () => {
  const clock = createPlayerClock();
  range(11).forEach((step) => clock.observe(step * 100, step * 100));
  return clock;
};

test('it stands still until the position moves, whatever the player says', () => {
  const clock = createPlayerClock();
  range(20).forEach((step) => clock.observe(0, step * 100));
  assert.equal(clock.isRunning(), false);
  assert.equal(clock.timeAt(5000), 0);
});

test('it runs on between readings, and answers for a moment ago', () => {
  const clock = playingClock();
  assert.equal(clock.timeAt(1400), 1400);
  assert.equal(clock.timeAt(947), 947);
});

test('readings of 5000, 5000, 4917 and 5001 after a seek never go below 5000', () => {
  const clock = playingClock();
  clock.jumpTo(5000);
  [5000, 5000, 4917, 5001, 5101].forEach((ms, step) => {
    const atMs = 1100 + step * 100;
    clock.observe(ms, atMs);
    assertNear(clock.timeAt(atMs), Math.max(5000, ms), 1);
    assert.equal(withLatency(clock, () => 300).timeAt(atMs), 5000);
  });
});

test('a false start does not set it running', () => {
  const clock = createPlayerClock();
  [5, 14, 23, 23, 23, 23].forEach((ms, step) => clock.observe(ms, step * 10));
  assert.equal(clock.timeAt(80), 0);
});

test('it smooths a jittery position', () => {
  const random = seededRandom(1);
  const clock = playingClock();
  for (let atMs = 1100; atMs < 60_000; atMs += 150) {
    clock.observe(atMs + 24 * (random() - 0.5), atMs);
    assertNear(clock.timeAt(atMs + 50), atMs + 50, 6);
  }
});

test('it stops when the position does, and goes on from there', () => {
  const clock = playingClock();
  clock.observe(1000, 1100);
  assert.equal(clock.isRunning(), false);
  assert.equal(clock.timeAt(9000), 1100);
  clock.observe(1200, 9200);
  assert.equal(clock.timeAt(9300), 1300);
});

test('a change of rate makes no jump', () => {
  const clock = playingClock();
  clock.setRate(0.75, 1050);
  assert.equal(clock.timeAt(1050), 1050);
  assert.equal(clock.timeAt(1450), 1350);
  assert.equal(clock.timeAt(1020), 1020);
});

test('it follows a seek that was made from outside', () => {
  const clock = playingClock();
  clock.observe(60_000, 1100);
  assert.equal(clock.timeAt(1150), 60_050);
  clock.observe(20_000, 1200);
  assert.equal(clock.timeAt(1200), 20_000);
});

test('after a hand-over, the earlier player still tells the past', () => {
  const next = createPlayerClock();
  next.jumpTo(900);
  next.observe(990, 1000);
  next.inherit(playingClock().timeAt, 1000);
  assert.deepEqual([700, 1005, 1100].map(next.timeAt), [700, 1000, 1090]);
});

test('it never runs backwards, with or without latency', () => {
  const step = fc.record({
    waitMs: fc.integer({ min: 1, max: 300 }),
    errorMs: fc.integer({ min: -150, max: 150 }),
    rate: fc.constantFrom(null, null, null, 0.5, 1, 1.25),
  });
  const check = (steps, latencyMs) => {
    const clock = createPlayerClock();
    const heard = withLatency(clock, () => latencyMs);
    let [atMs, trueMs, speed, shownMs] = [0, 0, 1, 0];
    const look = () => {
      assert.ok(heard.timeAt(atMs) >= shownMs);
      shownMs = heard.timeAt(atMs);
    };
    for (const { waitMs, errorMs, rate } of steps) {
      atMs += waitMs;
      trueMs += waitMs * speed;
      look();
      if (rate) clock.setRate((speed = rate), atMs);
      clock.observe(trueMs + errorMs, atMs);
      look();
    }
  };
  const property = fc.property(fc.array(step), fc.nat(300), check);
  fc.assert(property, { seed: 8, numRuns: 2000 });
});

test('a tap-started clock keeps its phase however long nobody looks', () => {
  const clock = createTapClock();
  clock.start(2000, 500);
  assert.equal(clock.timeAt(30_500), 32_000);
  clock.stopAt(32_000);
  assert.equal(clock.timeAt(99_000), 32_000);
});

test('a positive nudge makes the count come later', () => {
  assert.equal(withNudge(playingClock(), () => 20).timeAt(1000), 980);
});

test('a delay drops a guess that is far out, and shrugs off a stall', () => {
  const delay = createDelay(60);
  assert.equal(delay.usualMs(), 60);
  delay.note(150);
  assert.equal(delay.usualMs(), 150);
  [140, 160, 140, 900, 160, 150].forEach(delay.note);
  assert.equal(delay.usualMs(), 150);
});

test('a fair guess steadies a delay only until it has been measured a few times', () => {
  const delay = createDelay(60);
  delay.note(90);
  assert.equal(delay.usualMs(), 70);
  [90, 90, 90].forEach(delay.note);
  assert.equal(delay.usualMs(), 90);
});
