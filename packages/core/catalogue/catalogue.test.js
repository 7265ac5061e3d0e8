import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { positionAt } from '../beats/index.js';
import { range } from '../numbers/index.js';
import { serviceOf, songLengthMs, SongSchema } from '../songs/index.js';
import {
  availabilityOf,
  catchUpDownloads,
  EntrySchema,
  MAX_MANIFEST_SONGS,
  readManifest,
  shelveSongs,
  starterSongOf,
  writeManifest,
} from './index.js';

const audio = (digit, url = 'audio/a.m4a') => ({
  url,
  sizeBytes: 1000,
  sha256: digit.repeat(64),
});

const entry = (fields) => ({
  id: 'luna',
  title: 'Luna',
  artist: null,
  dance: 'bachata',
  link: null,
  durationMs: 60_000,
  beatMap: null,
  sections: [{ name: 'coro', startCount: 1, endCount: 3 }],
  bpm: 120,
  firstBeatMs: 500,
  premium: false,
  download: audio('1'),
  ...fields,
});

const bundled = entry({ id: 'calle', dance: 'salsa', download: audio('0') });
const read = (...entries) => readManifest(writeManifest(entries));
const shelve = (entries, downloads = []) =>
  shelveSongs({ entries, downloads, bundled });

test('an entry with no beat map counts from its tempo and first beat', () => {
  const { count, section } = positionAt(shelve([entry()]).get('luna'), 5500);
  assert.deepEqual([count, section.name], [3, 'coro']);
});

test('what is not a manifest reads as null', () => {
  const text = writeManifest([entry()]);
  for (const nonsense of [
    undefined,
    '',
    'null',
    '[]',
    '<html>',
    text.slice(0, -20),
    text.replace('"version":1', '"version":2'),
    writeManifest(range(MAX_MANIFEST_SONGS + 1)),
  ]) {
    assert.equal(readManifest(nonsense), null);
  }
});

test('a bad entry is skipped, and the rest are kept', () => {
  const overlapping = [0, 1].map((startCount) => ({
    name: 'coro',
    startCount,
    endCount: 4,
  }));
  for (const flaw of [
    { id: 'calle' },
    { id: '../calle' },
    { title: ' ' },
    { dance: 'tango' },
    { bpm: 500 },
    { premium: 'no' },
    { link: 'javascript:alert(1)' },
    { sections: overlapping },
    { beatMap: { bpm: 120, anchors: [], restarts: [] } },
    { durationMs: null },
    { download: null },
    { download: { ...audio('1'), sizeBytes: 2 ** 30 } },
    ...['../a.m4a', '/a.m4a', '//b/a.m4a', 'http://b/a.m4a', 'a.exe'].map(
      (url) => ({ download: audio('1', url) }),
    ),
  ]) {
    const { songs, skipped } = read(bundled, entry(flaw), entry());
    assert.deepEqual(songs, [bundled, entry()], JSON.stringify(flaw));
    assert.equal(skipped[0].index, 1, JSON.stringify(flaw));
  }
});

test('a manifest cannot say that a song is downloaded', () => {
  const { songs } = read(entry({ fileUri: 'songs/mine.wav', isBundled: true }));
  assert.deepEqual(songs, [entry()]);
});

test('whatever an entry holds, what is read can be stored and counted', () => {
  const whole = entry({
    link: 'https://youtu.be/abc',
    beatMap: {
      bpm: 120,
      anchors: [
        [0, 500],
        [64, 32_000],
      ],
      restarts: [12],
    },
  });
  const pathsIn = (value) =>
    Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(
      ([key, inner]) => [[key], ...pathsIn(inner).map((at) => [key, ...at])],
    );
  const anyValue = fc.oneof(fc.jsonValue(), fc.integer(), fc.nat(300));
  const check = (path, value) => {
    const changed = structuredClone(whole);
    path.slice(0, -1).reduce((at, key) => at[key], changed)[path.at(-1)] =
      value;
    const { songs } = read(bundled, changed);
    assert.deepEqual(songs[0], bundled);
    v.parse(v.array(EntrySchema), JSON.parse(JSON.stringify(songs)));
    for (const song of shelve(songs).values()) {
      v.parse(SongSchema, song);
      assert.ok(!song.link || serviceOf(song.link));
      const { count } = positionAt(song, songLengthMs(song));
      assert.ok(count >= 1 && count <= 8);
    }
  };
  fc.assert(fc.property(fc.constantFrom(...pathsIn(whole)), anyValue, check), {
    numRuns: 5000,
  });
});

test('a download takes a corrected map, and keeps it after leaving the manifest', () => {
  const downloads = catchUpDownloads([entry()], [entry({ firstBeatMs: 750 })]);
  const song = shelve([], catchUpDownloads(downloads, [])).get('luna');
  assert.deepEqual(
    [song.firstBeatMs, song.downloaded, song.isWithdrawn],
    [750, true, true],
  );
});

test('audio on the device never takes the map of another recording', () => {
  const changes = { title: 'Nueva', bpm: 140, download: audio('2') };
  const entries = [entry(changes), { ...bundled, ...changes }];
  const shelf = shelve(entries, catchUpDownloads([entry()], entries));
  assert.equal(shelf.size, 2);
  for (const { title, beatMap, hasNewAudio } of shelf.values()) {
    assert.deepEqual([title, beatMap.bpm, hasNewAudio], ['Nueva', 120, true]);
  }
});

test('offline, only songs whose audio is elsewhere are out of reach', () => {
  const link = { id: 'link', download: null, link: 'https://youtu.be/abc' };
  const shelf = shelve([entry(), entry({ id: 'far' }), entry(link)], [entry()]);
  assert.deepEqual(
    [...shelf.values()].map((song) =>
      availabilityOf(song, { isOffline: true }),
    ),
    ['ready', 'offline', 'linkOnly', 'ready'],
  );
});

test('the first song is a free one of the dancer’s dance, or else the bundled one', () => {
  const paid = entry({ id: 'paid', premium: true });
  const songs = [...shelve([paid, entry()]).values()];
  const first = (dance, isOffline) =>
    starterSongOf(songs, { dances: [dance], isOffline }).id;
  assert.equal(first('bachata', false), 'luna');
  assert.equal(first('bachata', true), 'calle');
  assert.equal(first('rumba', false), 'calle');
});
