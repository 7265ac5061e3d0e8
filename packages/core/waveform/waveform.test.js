import assert from 'node:assert/strict';
import { test } from 'node:test';
import { finish } from '../slices/index.js';
import {
  barsBetween,
  createOutline,
  DECODE_RATE_HZ,
  outlineOf,
  tallBars,
  wholeDecodeRateOf,
} from './index.js';

const secondWith = (level, fromMs, toMs) =>
  new Float32Array(DECODE_RATE_HZ).fill(level, fromMs * 44.1, toMs * 44.1);

test('mono is the mean of both channels over four samples', () => {
  const left = Float32Array.of(1, 1, 0, 0, -1, -1, -1, -1, 1);
  const { mono } = finish(outlineOf([left, new Float32Array(9)]));
  assert.deepEqual([...mono], [0.25, -0.5]);
  assert.deepEqual([...finish(outlineOf([left])).mono], [0.5, -1]);
});

test('an inverted channel does not cancel the other', () => {
  const left = secondWith(0.5, 400, 600);
  const inverted = left.map((sample) => -sample);
  assert.deepEqual(
    finish(outlineOf([left, inverted])),
    finish(outlineOf([left, left])),
  );
});

test('pieces, even at half the rate, give the outline of the whole', () => {
  const seconds = [secondWith(0.5, 400, 600), secondWith(-0.25, 0, 200)];
  const outline = createOutline(DECODE_RATE_HZ / 2);
  seconds.forEach((second, at) => {
    const channels = [second.filter((_, frame) => frame % 2)];
    finish(
      outline.add({ channels, sampleRate: DECODE_RATE_HZ / 2 }, at * 1000),
    );
  });
  const whole = Float32Array.from(seconds.flatMap((second) => [...second]));
  assert.deepEqual(outline.result(), finish(outlineOf([whole])));
});

test('a quiet stroke is drawn at full height, in its own bar', () => {
  const { peaks } = finish(outlineOf([secondWith(-0.1, 400, 600)]));
  const bars = barsBetween(peaks, 0, 1000, 5);
  assert.deepEqual(bars.map(Math.round), [0, 0, 1, 0, 0]);
});

test('bars outside the song are empty, and bars finer than a peak are not', () => {
  const { peaks } = finish(outlineOf([secondWith(1, 0, 1000)]));
  assert.deepEqual(barsBetween(peaks, -1000, 2000, 3), [0, 1, 0]);
  assert.deepEqual(barsBetween(peaks, 500, 503, 3), [1, 1, 1]);
});

test('silence draws flat', () => {
  const { peaks } = finish(outlineOf([secondWith(0, 0, 0)]));
  assert.deepEqual(barsBetween(peaks, 0, 1000, 2), [0, 0]);
});

test('only a long song that plays from its own file is decoded at half the rate', () => {
  const rateOf = (minutes, playsFromCopy) =>
    wholeDecodeRateOf({ durationMs: minutes * 60_000 }, { playsFromCopy });
  assert.deepEqual(
    [rateOf(6, false), rateOf(7, false), rateOf(7, true)],
    [44_100, 22_050, 44_100],
  );
});

test('a quiet stretch is drawn at full height, but near silence is not', () => {
  const heightOf = (level) =>
    tallBars(new Array(225).fill(level), 0, 1000, 1)[0];
  assert.equal(heightOf(0.25), 1);
  assert.ok(heightOf(0.01) < 0.1);
});
