import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileSong } from '../../../test/support/songs.js';
import { steadyBeatMap } from '../beats/index.js';
import { resynced, sessionAfterSave, withOneThroughout } from './index.js';

const savedSong = fileSong({ beatMap: steadyBeatMap(120, 1000) });
const resyncAt = (ms) => resynced(savedSong, withOneThroughout, ms);

test('a re-sync on a 1 changes nothing', () => {
  assert.equal(resyncAt(5050), savedSong);
  assert.equal(resyncAt(6050).firstBeatMs, 2000);
});

test('a re-sync outlasts a new title, but not a new map', () => {
  const session = { savedSong, song: resyncAt(6000), resyncedAtMs: 6000 };
  const { song } = sessionAfterSave(session, { ...savedSong, title: 'Otra' });
  assert.deepEqual([song.title, song.firstBeatMs], ['Otra', 2000]);

  const remapped = resyncAt(6500);
  assert.deepEqual(sessionAfterSave(session, remapped), {
    song: remapped,
    savedSong: remapped,
    resyncedAtMs: null,
  });
});
