import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nearestEight, steadyBeatMap, timeOfEight } from '../beats/index.js';
import { range } from '../numbers/index.js';
import { PEAKS_PER_SECOND } from '../waveform/index.js';
import {
  autoScrollPx,
  centreOn,
  changeView,
  drawnSpan,
  firstView,
  followPx,
  hasMoved,
  loudestBarOf,
  marksIn,
  reveal,
  revealSpan,
  scrollBy,
  sectionsIn,
  snapToEight,
  strideOf,
  timeAtX,
  visibleSpan,
  xOfTime,
  zoomAround,
  zoomAt,
} from './index.js';

// Four seconds an eight.
const BEAT_MAP = steadyBeatMap(120, 0);
const EXTENT = { eights: 60, startMs: 0, endMs: 240_000 };
const START = changeView(firstView(EXTENT), { width: 332 });
const MIDDLE = centreOn(START, 120_000);

const assertNear = (actual, expected) =>
  assert.ok(Math.abs(actual - expected) < 1e-6, `${actual} ≠ ${expected}`);

const anyView = fc
  .record({
    eightPx: fc.integer({ min: 1, max: 200 }),
    scrollPx: fc.integer({ min: 0, max: 11_000 }),
  })
  .map((fields) => changeView(START, fields));

test('a view scrolls no further than a handle past either end', () => {
  assertNear(xOfTime(scrollBy(MIDDLE, -9999), 0), 16);
  assertNear(xOfTime(scrollBy(MIDDLE, 9999), 240_000), 316);
});

test('a zoom keeps the music under the fingers, between the whole song and a limit', () => {
  assertNear(timeAtX(zoomAt(MIDDLE, 80, 3), 80), timeAtX(MIDDLE, 80));
  const limits = [0.01, 100].map((scale) => {
    const { eightPx, canZoomOut, canZoomIn } = zoomAt(MIDDLE, 80, scale);
    return [eightPx, canZoomOut, canZoomIn];
  });
  assert.deepEqual(limits, [
    [5, false, true],
    [176, true, false],
  ]);
});

test('a song of one eight fills the view', () => {
  const view = changeView(START, { eights: 1, endMs: 4000 });
  assertNear(xOfTime(view, 4000), 316);
  assert.deepEqual([view.canZoomIn, view.canZoomOut], [false, false]);
});

test('a button zooms around the playhead, or the middle when that is out of sight', () => {
  const x = xOfTime(MIDDLE, 130_000);
  assertNear(xOfTime(zoomAround(MIDDLE, 130_000, 2), 130_000), x);
  assertNear(xOfTime(zoomAround(MIDDLE, 0, 2), 120_000), 166);
});

test('only what is out of sight is revealed', () => {
  assert.equal(reveal(MIDDLE, 130_000), MIDDLE);
  assertNear(xOfTime(reveal(MIDDLE, 60_000), 60_000), 166);
  assert.equal(revealSpan(MIDDLE, { startMs: 60_000, endMs: 100_000 }), MIDDLE);
  assert.deepEqual(
    revealSpan(MIDDLE, { startMs: 60_000, endMs: 80_000 }),
    reveal(MIDDLE, 60_000),
  );
});

test('the playhead takes the view along from its middle, and not from out of sight', () => {
  assert.equal(followPx(MIDDLE, 110_000, 110_100), 0);
  assertNear(followPx(MIDDLE, 121_000, 121_100), 0.55);
  assert.equal(followPx(MIDDLE, 121_000, 131_000), 0);
  assert.equal(followPx(MIDDLE, 200_000, 200_100), 0);
});

test('with reduced motion, the view moves only when the playhead reaches its side', () => {
  assert.equal(followPx(MIDDLE, 121_000, 121_100, true), 0);
  const turned = scrollBy(MIDDLE, followPx(MIDDLE, 150_100, 150_200, true));
  assertNear(xOfTime(turned, 150_200), 166);
});

test('an edge held near a side scrolls, faster up to the side itself', () => {
  assert.deepEqual(
    [-50, 0, 8, 16, 316, 324, 400].map((x) => autoScrollPx(MIDDLE, x, 40)),
    [-14, -14, -7, 0, 0, 7, 14],
  );
});

test('an edge snaps to the eight that a cut there would, short phrases included', () => {
  const beatMap = { ...BEAT_MAP, restarts: [20] };
  const times = range(61).map((eight) => timeOfEight(beatMap, eight));
  for (const x of range(300).map((px) => px + 16.25)) {
    const eight = nearestEight(beatMap, timeAtX(START, x));
    assert.equal(snapToEight(START, x, times), eight);
  }
  assert.equal(snapToEight(START, -99, times), 0);
  assert.equal(snapToEight(START, 999, times), 15);
  assert.equal(snapToEight(scrollBy(START, 9999), 999, times), 60);
});

test('a view has moved when either side has, or when a zoom reaches its limit', () => {
  assert.equal(hasMoved(scrollBy(MIDDLE, 7), MIDDLE, 8), false);
  assert.equal(hasMoved(scrollBy(MIDDLE, -9), MIDDLE, 8), true);
  assert.equal(hasMoved(zoomAt(MIDDLE, 0, 1.1), MIDDLE, 8), true);
  const nearly = changeView(MIDDLE, { eightPx: 175 });
  assert.equal(hasMoved(zoomAt(nearly, 0, 2), nearly, 8), true);
});

test('what is drawn reaches 100 points past the view, in bars about 4 apart', () => {
  fc.assert(
    fc.property(anyView, (view) => {
      const { startMs, endMs, bars } = drawnSpan(view);
      const visible = visibleSpan(view);
      assert.ok((visible.startMs - startMs) * view.pxPerMs > 100);
      assert.ok((endMs - visible.endMs) * view.pxPerMs > 100);
      assert.ok(Math.abs(((endMs - startMs) * view.pxPerMs) / bars - 4) < 0.4);
    }),
  );
});

test('a section is in a span if any part of it is', () => {
  const sections = range(4).map((index) => ({
    startCount: index * 4,
    endCount: index * 4 + 4,
  }));
  const span = { startMs: 16_000, endMs: 32_500 };
  assert.deepEqual(sectionsIn(BEAT_MAP, span, sections), sections.slice(1, 3));
});

test('the ruler marks every eight that has room for its number, within the song', () => {
  assert.deepEqual(
    [176, 40, 22, 5].map((eightPx) => strideOf({ eightPx }, 40)),
    [1, 1, 2, 8],
  );
  const marks = (startMs, endMs) =>
    marksIn(BEAT_MAP, { startMs, endMs }, 4, 58);
  assert.deepEqual(marks(-30_000, 40_000), [0, 4, 8]);
  assert.deepEqual(marks(200_000, 300_000), [52, 56]);
});

test('the waveform is scaled to its loudest bar, and silence stays flat', () => {
  const peaks = new Float32Array(4 * PEAKS_PER_SECOND);
  assert.equal(loudestBarOf(peaks.slice()), 1);
  assertNear(loudestBarOf(peaks.fill(0.25, 0, PEAKS_PER_SECOND)), 0.25);
});
