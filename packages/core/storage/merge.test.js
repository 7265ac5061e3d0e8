import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeStates } from './merge.js';

const library = (titles) => ({
  songs: Object.entries(titles).map(([id, title]) => ({ id, title })),
});

test('each side keeps what it added, changed and deleted', () => {
  assert.deepEqual(
    mergeStates(
      library({ a: 'A', b: 'B', c: 'C', d: 'D' }),
      library({ a: 'my A', b: 'B', d: 'D', e: 'mine' }),
      library({ a: 'A', b: 'their B', c: 'C', f: 'theirs' }),
    ),
    library({ a: 'my A', b: 'their B', f: 'theirs', e: 'mine' }),
  );
});

test('a record that both changed is mine, whole', () => {
  const song = (fields) => ({
    songs: [{ id: 'a', bpm: 90, end: 4, ...fields }],
  });
  assert.deepEqual(
    mergeStates(song(), song({ end: 8 }), song({ bpm: 180 })),
    song({ end: 8 }),
  );
});

test('with no base, records and days add up, and my settings hold', () => {
  assert.deepEqual(
    mergeStates(
      undefined,
      { dances: ['salsa'], days: { tue: 2 }, results: [{ score: 80 }] },
      { dances: ['rumba'], days: { mon: 1 }, results: [{ score: 60 }] },
    ),
    {
      dances: ['salsa'],
      days: { mon: 1, tue: 2 },
      results: [{ score: 60 }, { score: 80 }],
    },
  );
});
