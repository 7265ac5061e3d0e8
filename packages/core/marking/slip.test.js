import assert from 'node:assert/strict';
import { test } from 'node:test';
import { steadyBeatMap, timeOfBeat } from '../beats/index.js';
import { range } from '../numbers/index.js';
import { PEAKS_PER_SECOND } from '../waveform/index.js';
import {
  answerSearch,
  endSpan,
  listensLeft,
  musicEndMs,
  searchSpan,
  slipAt,
  startSearch,
  withOneFrom,
} from './index.js';

const MAP = steadyBeatMap(180, 400);
const END_MS = 300_000;

const searchWith = (isOnOne) => {
  let search = startSearch(MAP, { oneMs: 6000, endMs: END_MS });
  const promised = listensLeft(search);
  let listens = 0;
  for (; listensLeft(search); listens++) {
    search = answerSearch(search, isOnOne(searchSpan(MAP, search)));
  }
  assert.ok(listens <= promised);
  return { search, listens };
};

test('a four-beat phrase anywhere in five minutes is found in five listens', () => {
  for (const eight of range(106)) {
    const slip = (eight + 2) * 8 + 4;
    const slipMs = timeOfBeat(MAP, slip);
    // A listen with the slip inside it may be answered either way.
    for (const edge of ['fromMs', 'toMs']) {
      const { search, listens } = searchWith((span) => span[edge] < slipMs);
      const { fromMs, toMs } = searchSpan(MAP, search);
      assert.ok(listens <= 5 && fromMs <= slipMs && slipMs <= toMs, `${slip}`);
      const mended = withOneFrom(MAP, slipAt(MAP, search, slipMs - 40));
      assert.deepEqual(mended.restarts, [slip]);
    }
  }
});

test('a 1 pressed long after the slip counts back into the stretch that was found', () => {
  const search = { right: 20, wrong: 23 };
  const ms = slipAt(MAP, search, timeOfBeat(MAP, 40 * 8 + 4));
  assert.deepEqual(withOneFrom(MAP, ms).restarts, [25 * 8 + 4]);
});

test('a 1 given at the very end leaves the whole song to search', () => {
  assert.equal(startSearch(MAP, { oneMs: END_MS, endMs: END_MS }).right, 0);
});

test('the end is heard before the fade, and within a very short song', () => {
  const peaks = new Float32Array(60 * PEAKS_PER_SECOND).fill(0.02);
  peaks.fill(0.8, 0, 50 * PEAKS_PER_SECOND);
  assert.equal(musicEndMs(peaks), 50_000);
  const { fromMs, toMs } = endSpan(MAP, 50_000);
  assert.ok(fromMs > 38_000 && toMs <= 50_000);
  assert.equal(endSpan(MAP, 3000).fromMs, 0);
});
