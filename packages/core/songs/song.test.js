import assert from 'node:assert/strict';
import { test } from 'node:test';
import { steadyBeatMap } from '../beats/index.js';
import {
  createSong,
  haveSameMap,
  mapOf,
  trustedSpans,
  withBeatMap,
  withMap,
} from './index.js';

const unmapped = createSong({
  id: 'son',
  source: 'file',
  title: 'Son',
  dance: 'salsa',
  durationMs: 60_000,
});
const mapped = (map) =>
  withMap(unmapped, { beatMap: steadyBeatMap(120, 500), ...map });
const stop = (startMs, endMs) => ({ kind: 'stop', startMs, endMs });

test('a new map replaces every field of the old one', () => {
  const old = mapped({ oneStatus: 'confirmed', doubts: [stop(1000, 2000)] });
  const song = withMap(old, { beatMap: steadyBeatMap(100, 250) });
  assert.equal(song.bpm, 100);
  assert.equal(song.firstBeatMs, 250);
  assert.equal(song.oneStatus, 'unchecked');
  assert.deepEqual(song.doubts, []);
  assert.deepEqual(withMap(song, mapOf(old)), old);
});

test('maps differ by their doubts, but not by a signature', () => {
  assert.ok(!haveSameMap(mapped(), mapped({ doubts: [stop(0, 1000)] })));
  assert.ok(
    haveSameMap(
      mapped(),
      mapped({ signature: { startMs: 0, endMs: 93, rises: 'A' } }),
    ),
  );
});

test('a count is trusted between its doubts, once its 1 is vouched for', () => {
  const doubts = [stop(30_000, 35_000), stop(0, 4000), stop(33_000, 40_000)];
  assert.deepEqual(trustedSpans(mapped({ oneStatus: 'sure', doubts })), [
    { startMs: 4000, endMs: 30_000 },
    { startMs: 40_000, endMs: 60_000 },
  ]);
  for (const oneStatus of ['unsure', 'disputed', 'unchecked']) {
    assert.deepEqual(trustedSpans(mapped({ oneStatus })), []);
  }
});

test('a song with no audio keeps its signature until its beats move', () => {
  const signature = { startMs: 0, endMs: 93, rises: 'A' };
  const song = mapped({ signature });
  assert.equal(withBeatMap(song, steadyBeatMap(120, 500)).signature, signature);
  assert.equal(withBeatMap(song, steadyBeatMap(120, 900)).signature, null);
});
