import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tapAlong } from '../../../test/support/madeSong.js';
import { range, seededRandom } from '../numbers/index.js';
import { readTaps } from './index.js';

const every = (gapMs, count = 16) =>
  range(count).map((tap) => 1000 + tap * gapMs);
const numbersOf = (taps) => readTaps(taps).beats.map(([beat]) => beat);

test('one tap, or a tap and its bounce, gives no tempo', () => {
  assert.equal(readTaps([]), null);
  assert.equal(readTaps([500]), null);
  assert.equal(readTaps([500, 540]), null);
});

test('the tempo comes from the median gap, and is never halved or doubled', () => {
  assert.equal(readTaps(every(500)).bpm, 120);
  assert.equal(readTaps(every(1200)).bpm, 50);
  assert.equal(readTaps(every(250)).bpm, 240);
  assert.equal(readTaps(every(2000 / 3)).bpm, 90);
  assert.equal(readTaps([0, 340, 650, 981]).bpm, 181.3);
});

test('a bounce, a stray and a missed beat are forgiven', () => {
  const taps = [...every(400, 10).filter((_, tap) => tap !== 6), 1850, 2390];
  assert.deepEqual(numbersOf(taps), [0, 1, 2, 3, 4, 5, 7, 8, 9]);
  assert.equal(readTaps(taps).bpm, 150);
});

test('someone who taps as they step leaves out 4 and 8, from any count', () => {
  for (const seed of range(30)) {
    const from = seed % 3;
    const isStep = (_, tap) => (from + tap) % 4 !== 3;
    const taps = tapAlong(every(320, 20), { seed, from }).filter(isStep);
    assert.deepEqual(numbersOf(taps), range(16).filter(isStep));
    assert.ok(readTaps(taps).isSteady);
  }
});

test('taps at random are not steady, until the person settles', () => {
  const random = seededRandom(1);
  const fumbled = range(12).map(() => -6000 * random());
  assert.equal(readTaps(fumbled).isSteady, false);
  assert.equal(readTaps([...fumbled, ...every(400, 20)]).isSteady, true);
});
