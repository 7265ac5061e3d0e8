import { steadyBeatMap } from '@unocho/core/beats';
import { MANIFEST_NAME, readManifest } from '@unocho/core/catalogue';
import { writeSharedMaps } from '@unocho/core/sharing';
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import {
  makeCatalogue,
  sharedWithAudio,
} from '../../test/support/catalogue.js';
import { linkSong } from '../../test/support/songs.js';
import { BUNDLED_FOLDER, CONTENT_FOLDER } from './folders.js';

let content;
beforeEach(async () => (content = await makeCatalogue()));
afterEach(() => content.remove());

const assertIsAudioOf = ({ download }, path) => {
  const bytes = readFileSync(path);
  assert.equal(bytes.length, download.sizeBytes);
  assert.equal(
    createHash('sha256').update(bytes).digest('hex'),
    download.sha256,
  );
};

const command = (...words) =>
  spawnSync(
    process.execPath,
    [join(import.meta.dirname, 'publish.js'), '--folder', '.', ...words],
    { cwd: content.folder, encoding: 'utf8' },
  );

test('one command turns a shared map and its audio into an entry', () => {
  const beatMap = {
    bpm: 180,
    anchors: [
      [0, 700],
      [32, 11_000],
    ],
    restarts: [12],
  };
  const files = sharedWithAudio({ title: '¡Qué Presión!', beatMap });
  for (const { name, bytes } of Object.values(files)) {
    writeFileSync(join(content.folder, name), bytes);
  }
  const { stdout } = command('map.json', '--audio', 'song.wav', '--premium');
  assert.match(stdout, /as que-presion \(premium\)/);
  const entry = content.entries().at(-1);
  assert.deepEqual(
    [entry.bpm, entry.firstBeatMs, entry.beatMap, entry.sections.length],
    [180, 700, beatMap, 2],
  );
  assertIsAudioOf(entry, join(content.folder, entry.download.url));

  const { status, stderr } = command('map.json', '--audio', 'map.json');
  assert.equal(status, 1);
  assert.match(stderr, /^“map.json” is not audio/);
});

test('a replaced song keeps its place and its lock, and drops its old audio', async () => {
  const old = content.entries()[1];
  await content.publish({ title: 'Maré alta', bpm: 90 }, { id: 'mare' });
  const { title, premium } = content.entries()[1];
  assert.deepEqual([title, premium], ['Maré alta', true]);
  assert.ok(!existsSync(join(content.folder, old.download.url)));
});

test('a song keeps its clave through a correction', async () => {
  const clave = { claveDirection: '3-2', claveType: 'rumba' };
  await content.publish({}, { id: 'tambora', clave });
  await content.publish({ sections: [] }, { id: 'tambora' });
  const [{ claveDirection, claveType }] = content.entries();
  assert.deepEqual({ claveDirection, claveType }, clave);
});

test('a corrected map keeps the audio that it shares with the old one', async () => {
  await content.publish({ sections: [] }, { id: 'tambora' });
  assertIsAudioOf(content.entries()[0], content.tamboraPath);
});

const backup = Buffer.from(writeSharedMaps([linkSong(), linkSong()]));
const longerEdit = sharedWithAudio({ durationMs: 22_000 }).audio;

for (const [what, song, options, reason] of [
  ['a song with no beats', { beatMap: null }, {}, /no beats/],
  ['several songs', {}, { map: { name: 'all', bytes: backup } }, /several/],
  ['no audio and no link', {}, { audio: undefined }, /audio or a link/],
  ['half a clave', {}, { clave: { claveType: 'son' } }, /both its direction/],
  ['an http link', {}, { link: 'http://example.com/a' }, /notHttps/],
  ['another edit', {}, { audio: longerEdit }, /made on 20 s/],
  ['a map past the end', { beatMap: steadyBeatMap(60, 15_000) }, {}, /ended/],
  ['an id that is a path', {}, { id: '../up' }, /small letters/],
  ['a title that makes no id', { title: '🎺' }, {}, /small letters/],
  ['a title in use', { title: 'Tambora' }, {}, /--id tambora/],
  [
    'a link in place of audio',
    { link: 'https://example.com/a' },
    { id: 'tambora', audio: undefined },
    /would be lost/,
  ],
]) {
  test(`refuses ${what}, and changes nothing`, async () => {
    const snapshot = () => [
      content.entries(),
      readdirSync(content.folder, { recursive: true }),
    ];
    const before = snapshot();
    await assert.rejects(content.publish(song, options), reason);
    assert.deepEqual(snapshot(), before);
  });
}

test('will not drop an entry that it cannot read', async () => {
  content.rewrite((songs) => [...songs, { id: 'half-typed' }]);
  await assert.rejects(content.publish(), /Song 4 .* would be lost/);
});

test('of two songs published at once, none is lost in silence', async () => {
  const results = await Promise.allSettled(
    ['Uno', 'Dos'].map((title) => content.publish({ title })),
  );
  assert.deepEqual(
    content.entries().slice(3),
    results.flatMap(({ value }) => value ?? []),
  );
});

test('every song that ships is valid, and has the audio that it names', () => {
  const { songs, skipped } = readManifest(
    readFileSync(join(CONTENT_FOLDER, MANIFEST_NAME), 'utf8'),
  );
  assert.deepEqual(skipped, []);
  for (const song of songs.filter(({ download }) => download)) {
    assertIsAudioOf(song, join(CONTENT_FOLDER, song.download.url));
  }
  const bundled = JSON.parse(readFileSync(join(BUNDLED_FOLDER, 'song.json')));
  assertIsAudioOf(bundled, join(BUNDLED_FOLDER, 'song.m4a'));
  assert.deepEqual(
    songs.find(({ id }) => id === bundled.id),
    bundled,
  );
});

test('a wav that never got its length is published as the app mends it', async () => {
  const { audio } = sharedWithAudio();
  const whole = Buffer.from(audio.bytes);
  const unfinished = { ...audio, bytes: audio.bytes.fill(0, 40, 44) };
  const entry = await content.publish({}, { audio: unfinished });
  const path = join(content.folder, entry.download.url);
  assert.ok(readFileSync(path).equals(whole));
  assertIsAudioOf(entry, path);
});
