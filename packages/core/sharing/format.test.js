import fc from 'fast-check';
import assert from 'node:assert/strict';
import { randomUUID as newId } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { STRINGS } from '@unocho/translations';
import * as v from 'valibot';
import { positionAt } from '../beats/index.js';
import { range } from '../numbers/index.js';
import { Problem } from '../problems/index.js';
import {
  checkForm,
  mapOf,
  mapStateOf,
  SongFormSchema,
  SongSchema,
} from '../songs/index.js';
import {
  MAX_SHARED_BYTES,
  readSharedMaps,
  sharedFileName,
  songFromShared,
  writeSharedMaps,
} from './index.js';

const V1 = readFileSync(
  new URL('../../../test/fixtures/shared-map-v1.json', import.meta.url),
  'utf8',
);

const read = (content) =>
  readSharedMaps({ name: 'maps.json', bytes: Buffer.from(content) });
const songsIn = (content) =>
  read(content).map((shared) =>
    v.parse(SongSchema, songFromShared(shared, newId)),
  );

const withValue = (path, value) => {
  const file = JSON.parse(V1);
  const keys = path.split('.');
  keys.slice(0, -1).reduce((part, key) => part[key], file)[keys.at(-1)] = value;
  return JSON.stringify(file);
};

test('a version 1 file opens, in this version and every later one', () => {
  const [link, file, unmapped] = songsIn(V1);
  assert.deepEqual(
    [link, file, unmapped].map((song) => [
      song.title,
      song.dance,
      song.source,
      mapStateOf(song),
    ]),
    [
      ['Canción del muelle', 'salsa', 'link', 'mapped'],
      ['Luna de marzo', 'bachata', 'file', 'mapped'],
      ['Maré baixa', 'kizomba', 'link', 'unmapped'],
    ],
  );
  assert.deepEqual(
    [link.bpm, link.firstBeatMs, link.artist],
    [180, 1200, 'Unocho Band'],
  );
  assert.deepEqual(
    [file.fileUri, file.downloaded, file.durationMs],
    [null, false, 30_000],
  );
  // Just after a four-beat phrase.
  const { beat, count, section } = positionAt(link, 34_200);
  assert.deepEqual(
    [beat, count, section.name, section.color],
    [100, 1, 'mambo', '#a21caf'],
  );
});

const [PLAIN] = songsIn(V1);
const FULL = {
  ...PLAIN,
  fileUri: 'songs/a.mp3',
  importedAs: 'Canción',
  oneStatus: 'confirmed',
  doubts: [{ kind: 'stop', startMs: 9000, endMs: 12_000 }],
  tappedSpans: [{ startMs: 1200, endMs: 60_000 }],
  signature: { startMs: -40, endMs: 332, rises: 'Az9_' },
  sections: [{ ...PLAIN.sections[0], name: 'giro', color: '#0e7490' }],
};

test('the whole map travels, colours too, and nothing of the device', () => {
  const text = writeSharedMaps([FULL]);
  const [song] = songsIn(text);
  song.sections[0].id = FULL.sections[0].id;
  assert.deepEqual(mapOf(song), mapOf(FULL));
  assert.equal(song.importedAs, FULL.importedAs);
  assert.doesNotMatch(text, /mp3|createdAt|songId/);
});

// It ignores fields that it does not know, and refuses any later version.
test('release 1.0 finds in a new file exactly what it wrote itself', () => {
  const itsFields = [...V1.matchAll(/"(\w+)":/g)].map(([, field]) => field);
  const { oneStatus, doubts, signature } = FULL;
  const written = writeSharedMaps(
    songsIn(V1).map((song) => ({ ...song, oneStatus, doubts, signature })),
  );
  const seen = JSON.stringify(JSON.parse(written), itsFields);
  assert.deepEqual(JSON.parse(seen), JSON.parse(V1));
});

test('a backup opens whatever link or name release 1.0 let in', () => {
  const link = new URL(`https://youtu.be/${'歌'.repeat(3900)}`).href;
  const sections = [{ ...PLAIN.sections[0], name: '\x07' }];
  const odd = { ...PLAIN, link, sections, title: '\x01', artist: '\x02' };
  const [song] = songsIn(writeSharedMaps([v.parse(SongSchema, odd)]));
  assert.deepEqual(
    [song.link, song.title, song.artist, song.sections[0].name],
    [link, '?', null, '?'],
  );
});

test('a title of only invisible characters is refused when it is typed', () => {
  const errorOf = (title) =>
    checkForm(SongFormSchema, { title, dance: 'salsa' }).errors.title;
  for (const title of ['\x01', '\u200b\u200e', '\u3164', '\ufe0f ']) {
    assert.equal(errorOf(title), 'required');
  }
  assert.equal(errorOf('💃'), undefined);
});

test('a colour that is not one of ours is replaced', () => {
  const [song] = songsIn(
    withValue('songs.0.sections.0', {
      name: 'giro',
      startCount: 0,
      endCount: 1,
      color: '#ffffff',
    }),
  );
  assert.equal(song.sections[0].color, '#6d28d9');
});

for (const [how, content] of Object.entries({
  'by Notepad': `\ufeff${V1.replaceAll('\n', '\r\n')}`,
  'with its accents escaped': V1.replaceAll('ó', '\\u00f3'),
  'with a pasted title': withValue(
    'songs.0.title',
    ' Canción\u00a0del\r\nmuelle\0',
  ),
  'with its dance as people write it': withValue('songs.0.dance', 'Salsa '),
  'with a status that is not known here': withValue(
    'songs.0.oneStatus',
    'voted',
  ),
  'with fields of its own': withValue(
    'songs.1.fileUri',
    '../../profile.a.json',
  ),
  'with sections out of order': withValue(
    'songs.1.sections',
    JSON.parse(V1).songs[1].sections.reverse(),
  ),
})) {
  test(`a file saved ${how} reads like a clean one`, () => {
    assert.deepEqual(read(content), read(V1));
  });
}

for (const [what, content, cause] of [
  ['an empty file', ' \n', 'empty'],
  ['an mp3', [0xff, 0xfb, 0x94, 0x00], 'notText'],
  ['accents that are not UTF-8', Buffer.from(V1, 'latin1'), 'notText'],
  ['other JSON', '{"songs":[]}', 'notAMap'],
  ['half a file', V1.slice(0, 500), 'damaged'],
  ['a newer version', '{"format":"unocho-map","version":2}', 'newer'],
  ['a version in words', withValue('version', 'one'), 'noVersion'],
  ['5,001 songs', withValue('songs', range(5001)), 'tooMany'],
  ['an id that is a path', withValue('songs.0.id', '../x'), 'song.other'],
  [
    'a signature of the wrong length',
    withValue('songs.0.signature', { ...FULL.signature, endMs: 0 }),
    'song.other',
  ],
  [
    'a script for a link',
    withValue('songs.0.link', 'javascript:alert(1)'),
    'song.link',
  ],
  [
    'beats that run backwards',
    withValue('songs.0.beatMap.anchors.1.1', 5),
    'song.beatMap',
  ],
  [
    'sections without beats',
    withValue('songs.0.beatMap', null),
    'song.beatMap',
  ],
  [
    'an overlap',
    withValue('songs.1.sections.1.startCount', 3),
    'song.sections',
  ],
  [
    'an empty section',
    withValue('songs.1.sections.1.endCount', 4),
    'song.sections',
  ],
]) {
  test(`refused with its cause: ${what}`, () => {
    assert.throws(() => read(content), { code: `sharing.problems.${cause}` });
  });
}

test('a byte over the limit is refused unread', () => {
  assert.throws(() => read(Buffer.alloc(MAX_SHARED_BYTES + 1, 0xff)), {
    code: 'common.problems.fileTooLarge',
  });
});

test('a backup of 1,000 songs fits, with an anchor on every beat of six minutes', () => {
  const [song] = songsIn(V1);
  const beatMap = {
    ...song.beatMap,
    anchors: range(1320).map((beat) => [beat, beat * 273]),
  };
  const signature = { startMs: 0, endMs: 360_000, rises: 'A'.repeat(3876) };
  const backup = writeSharedMaps(
    range(1000).map(() => ({ ...song, id: newId(), beatMap, signature })),
  );
  assert.equal(read(backup).length, 1000);
});

test('a backup that could not be opened is not written', () => {
  assert.throws(() => writeSharedMaps(Array(5001).fill(songsIn(V1)[0])), {
    code: 'sharing.problems.tooMuchToExport',
  });
});

test('any title gives a safe file name', () => {
  assert.deepEqual(
    ['¿Qué? ../AC/DC: "Sí"', '💃', 'x'.repeat(200)].map(sharedFileName),
    [
      'Qué-AC-DC-Sí.unocho.json',
      'map.unocho.json',
      `${'x'.repeat(50)}.unocho.json`,
    ],
  );
});

test('any damage gives songs that can be stored, or a sentence', () => {
  const pathsIn = (part) =>
    Object.entries(typeof part === 'object' ? (part ?? {}) : {}).flatMap(
      ([key, inner]) => [
        key,
        ...pathsIn(inner).map((path) => `${key}.${path}`),
      ],
    );
  const anyValue = fc.oneof(
    fc.jsonValue(),
    fc.integer({ min: -9, max: 300 }),
    fc.string({ unit: 'binary' }),
    fc.webUrl(),
    fc.constant(undefined),
  );
  const wrongValue = fc
    .tuple(fc.constantFrom(...pathsIn(JSON.parse(V1))), anyValue)
    .map(([path, value]) => withValue(path, value));
  const wrongBytes = fc
    .tuple(fc.nat(V1.length), fc.nat(9), fc.uint8Array({ maxLength: 3 }))
    .map(([at, lost, bytes]) =>
      Buffer.concat([
        Buffer.from(V1.slice(0, at)),
        bytes,
        Buffer.from(V1.slice(at + lost)),
      ]),
    );

  const opensOrExplains = (content) => {
    try {
      songsIn(content);
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      const sentence = error.code
        .split('.')
        .reduce((group, key) => group[key], STRINGS.en);
      assert.equal(typeof sentence, 'string', error.code);
    }
  };
  fc.assert(fc.property(fc.oneof(wrongValue, wrongBytes), opensOrExplains), {
    numRuns: 5000,
  });
});
