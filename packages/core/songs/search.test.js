import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchSongs } from './search.js';

const songs = [
  { title: 'Presión', artist: 'Orquesta Bongó', dance: 'salsa' },
  { title: 'Una canción', artist: null, dance: 'bachata' },
  { title: 'Pa’ bailar (live)', artist: null, dance: 'salsa' },
];

for (const [search, titles] of [
  [{ query: 'presion' }, ['Presión']],
  [{ query: 'CANCIÓN' }, ['Una canción']],
  [{ query: ' bongo  pres ' }, ['Presión']],
  [{ query: "pa' bailar (" }, ['Pa’ bailar (live)']],
  [{ query: 'null' }, []],
  [{ query: 'ion', dance: 'bachata' }, ['Una canción']],
]) {
  test(`${JSON.stringify(search)} finds ${titles.length}`, () => {
    assert.deepEqual(
      searchSongs(songs, search).map(({ title }) => title),
      titles,
    );
  });
}
