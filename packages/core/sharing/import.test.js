import assert from 'node:assert/strict';
import { randomUUID as newId } from 'node:crypto';
import { test } from 'node:test';
import { fileSong, linkSong } from '../../../test/support/songs.js';
import { moveMap, withMap } from '../songs/index.js';
import {
  planImport,
  readSharedMaps,
  songsToImport,
  writeSharedMaps,
} from './index.js';

const id = newId();
const teachers = linkSong({ id, sections: [['mambo', 0, 8]] });
const edited = linkSong({ id, title: 'My son', sections: [['giro', 0, 4]] });

const planFor = (songs, library) =>
  planImport(
    readSharedMaps({ bytes: Buffer.from(writeSharedMaps(songs)) }),
    library,
  );

// Whatever is chosen but keepMine, the same file then has nothing more to give.
const importInto = (library, songs, choice) => {
  const plan = planFor(songs, library);
  assert.equal(plan.clashes.length, choice ? 1 : 0);
  const saved = songsToImport(
    { ...plan, clashes: plan.clashes.map((clash) => ({ ...clash, choice })) },
    library,
    { newId, copyLabel: 'imported' },
  );
  const after = [
    ...new Map([...library, ...saved].map((song) => [song.id, song])).values(),
  ];
  const again = planFor(songs, after);
  assert.deepEqual(
    [again.fresh, again.clashes.length],
    [[], choice === 'keepMine' ? 1 : 0],
  );
  return after;
};

const namesIn = (library) => library.map(({ sections }) => sections[0]?.name);

test('importing twice makes no duplicate, nor does a song listed twice', () => {
  assert.deepEqual(namesIn(importInto([], [teachers, teachers])), ['mambo']);
});

test('a song that the user has edited changes only as they choose', () => {
  assert.deepEqual(importInto([edited], [teachers], 'keepMine'), [edited]);
  assert.deepEqual(namesIn(importInto([edited], [teachers], 'keepBoth')), [
    'giro',
    'mambo',
  ]);
  assert.deepEqual(namesIn(importInto([edited], [teachers], 'replace')), [
    'mambo',
  ]);
});

test('a song added separately is recognised by its link', () => {
  const [song] = importInto([{ ...edited, id: 'mine' }], [teachers], 'replace');
  assert.deepEqual([song.id, song.sections[0].songId], ['mine', 'mine']);
});

test('a map for a song of the same name goes on the audio that is here', () => {
  const mine = fileSong({ title: 'SON DEL PUERTO', beatMap: null });
  for (const theirs of [
    teachers,
    fileSong({ id, durationMs: 61_000, sections: [['mambo', 0, 8]] }),
  ]) {
    const [{ source, fileUri, durationMs, sections }] = importInto(
      [mine],
      [theirs],
      'replace',
    );
    assert.deepEqual(
      [source, fileUri, durationMs, sections[0].name],
      ['file', mine.fileUri, 60_000, 'mambo'],
    );
  }
});

test('a map made from a file keeps the link of the song it replaces', () => {
  const [song] = importInto([edited], [fileSong({ id })], 'replace');
  assert.deepEqual([song.source, song.link], ['link', edited.link]);
});

test('an old backup of an unmapped song never erases its map', () => {
  assert.deepEqual(importInto([edited], [linkSong({ id, beatMap: null })]), [
    edited,
  ]);
});

test('a backup restores both maps of one song, whichever is still here', () => {
  const second = linkSong({ id: newId(), sections: [['coro', 0, 2]] });
  for (const library of [[], [teachers], [second]]) {
    assert.deepEqual(namesIn(importInto(library, [second, teachers])).sort(), [
      'coro',
      'mambo',
    ]);
  }
});

test('two songs under one id are both kept', () => {
  assert.deepEqual(namesIn(importInto([], [teachers, edited])), [
    'mambo',
    'giro',
  ]);
});

for (const [whose, mine] of Object.entries({
  'added separately': linkSong({ id: 'mine', sections: [['giro', 0, 4]] }),
  'edited after an import': linkSong({ id, sections: [['giro', 0, 4]] }),
})) {
  test(`the next version replaces the kept copy, not a song ${whose}`, () => {
    const next = linkSong({ id, sections: [['coro', 0, 8]] });
    const both = importInto([mine], [teachers], 'keepBoth');
    // Also on a new phone, from a backup.
    for (const library of [both, importInto([], both)]) {
      const after = importInto(library, [next], 'replace');
      assert.deepEqual(
        after.map(({ title, sections }) => [title, sections[0].name]),
        [
          ['Son del Puerto', 'giro'],
          ['Son del Puerto (imported)', 'coro'],
        ],
      );
    }
  });
}

test('every kept copy has a title of its own', () => {
  const both = importInto([linkSong({ id })], [teachers], 'keepBoth');
  const third = linkSong({ id, sections: [['coro', 0, 8]] });
  const { title } = importInto(both, [third], 'keepBoth').at(-1);
  assert.equal(title, 'Son del Puerto (imported 2)');
});

test('an unmapped song with a known title but another link is added', () => {
  const link = 'https://youtu.be/live';
  const after = importInto(
    [teachers],
    [linkSong({ id: newId(), link, beatMap: null })],
  );
  assert.deepEqual(
    after.map((song) => song.link),
    [teachers.link, link],
  );
});

test('a map that has moved onto my audio is still known, until its beats change', () => {
  const signature = { startMs: 0, endMs: 372, rises: 'Az9_' };
  const signed = { ...fileSong({ id }), signature };
  const later = moveMap(signed, signature, { startMs: 300, endMs: 672 });
  const mine = withMap(signed, later);
  assert.deepEqual(planFor([signed], [mine]).known, [mine]);
  const corrected = withMap(signed, { ...later, signature });
  assert.equal(planFor([corrected], [mine]).clashes.length, 1);
});
