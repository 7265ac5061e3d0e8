import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readWav } from '../audio/index.js';
import { drawNormal, range, seededRandom } from '../numbers/index.js';
import {
  calibrationWav,
  LISTENING_CLICKS,
  MAX_LATENCY_MS,
  measureLatency,
  TAPPED_CLICKS,
  timeOfClick,
} from './index.js';

const tapsWith = (delayOf) =>
  range(TAPPED_CLICKS).map(
    (tap) => timeOfClick(LISTENING_CLICKS + tap) + delayOf(tap),
  );

const runs = (delayOf) =>
  range(200).map((seed) => {
    const random = seededRandom(seed);
    return measureLatency(tapsWith(() => delayOf(random)));
  });

test("an ordinary tapper's delay is found, Bluetooth's 300 ms included", () => {
  for (const delayMs of [-40, 0, 120, 300, 480]) {
    for (const run of runs((random) => delayMs + 25 * drawNormal(random))) {
      assert.ok(Math.abs(run.latencyMs - delayMs) <= 25, JSON.stringify(run));
    }
  }
});

test('slips, bounces and taps on the listening clicks do not move the median', () => {
  const taps = tapsWith((tap) => (tap % 7 === 3 ? 560 : 300));
  const extras = [timeOfClick(0), timeOfClick(2), taps[0] + 30];
  assert.deepEqual(measureLatency([...extras, ...taps]), { latencyMs: 300 });
});

test('an unsteady run is refused', () => {
  const unsteady = { refusal: 'unsteady' };
  for (const run of runs((random) => 600 * random())) {
    assert.deepEqual(run, unsteady);
  }
  assert.deepEqual(measureLatency(tapsWith((tap) => tap * 25)), unsteady);
  const doubled = [...tapsWith(() => 0), ...tapsWith(() => 425)];
  assert.deepEqual(measureLatency(doubled), unsteady);
});

test('too few taps, or taps too far from the click, are refused', () => {
  const refusalOf = (taps) => measureLatency(taps).refusal;
  assert.equal(refusalOf([]), 'tooFew');
  assert.equal(refusalOf(tapsWith(() => 0).slice(0, 9)), 'tooFew');
  assert.equal(refusalOf(tapsWith(() => 600)), 'outOfRange');
  assert.equal(refusalOf(tapsWith(() => -200)), 'outOfRange');
});

test('the clicks play on until the latest tap has come', () => {
  const { samples, sampleRate } = readWav(calibrationWav());
  const lastTapMs = tapsWith(() => MAX_LATENCY_MS).at(-1);
  assert.ok((1000 * samples.length) / sampleRate > lastTapMs);
});
