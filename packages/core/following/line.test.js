import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  beatLengthMs,
  beatsBetween,
  countOfBeat,
  nearestBeat,
  timeOfBeat,
} from '../beats/index.js';
import { range } from '../numbers/index.js';
import { fitLine } from './index.js';

const taps = range(16).map((tap) => 10_000 + tap * 500);

const beatNear = (map, ms) => {
  const beat = nearestBeat(map, ms);
  return {
    ms: Math.round(timeOfBeat(map, beat)),
    count: countOfBeat(map, beat),
  };
};

test('the 1 is the beat nearest to the press, and beat 0 is the earliest 1', () => {
  const map = fitLine({ taps, oneMs: 18_620 });
  assert.equal(map.bpm, 120);
  assert.deepEqual(beatNear(map, 18_620), { ms: 18_500, count: 1 });
  assert.equal(timeOfBeat(map, 0), 2500);
});

test('until the 1 is pressed, it is the first tap', () => {
  const map = fitLine({ taps, oneMs: null });
  assert.deepEqual(beatNear(map, 10_000), { ms: 10_000, count: 1 });
});

test('a press far from the taps pulls the line back onto the music', () => {
  // The band's beats last 502 ms, which sixteen taps cannot tell from 500.
  const late = taps.map((ms) => ms + 40_000);
  for (const beats of [80, -72]) {
    const oneMs = 50_000 + beats * 502;
    const map = fitLine({ taps: late, oneMs });
    assert.equal(beatNear(map, oneMs).count, 1);
    assert.ok(Math.abs(beatNear(map, oneMs).ms - oneMs) < 15);
    assert.ok(Math.abs(beatLengthMs(map, 0) - 502) < 0.3);
  }
});

test('2× adds a beat between the taps, and it may be the 1', () => {
  const map = fitLine({ taps, oneMs: 18_240, scale: 2 });
  assert.equal(map.bpm, 240);
  assert.deepEqual(beatNear(map, 18_240), { ms: 18_250, count: 1 });
  assert.deepEqual(beatNear(map, 18_500), { ms: 18_500, count: 2 });
});

test('½× keeps the 1 and every other tap from it', () => {
  const map = fitLine({ taps, oneMs: 18_500, scale: 0.5 });
  assert.equal(map.bpm, 60);
  assert.deepEqual(
    beatsBetween(map, 17_000, 20_000).map(({ ms, count }) => [ms, count]),
    [
      [17_500, 8],
      [18_500, 1],
      [19_500, 2],
    ],
  );
});
