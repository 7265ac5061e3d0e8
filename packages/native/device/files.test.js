import 'fake-indexeddb/auto';
import { Blob } from 'node:buffer';
import { URL as NodeUrl } from 'node:url';
import { disk } from '../testing/fakeFileSystem';

// What a browser has and the phone presets lack. Stored entries are immutable.
Object.assign(globalThis, {
  Blob,
  structuredClone: (value) => value,
  navigator: {},
});
Object.assign(URL, {
  createObjectURL: NodeUrl.createObjectURL,
  revokeObjectURL: () => {},
});

const phone = require('./files');
const web = require('./files.web');

describe.each([
  ["a phone's documents", phone.documents],
  ["a phone's cache", phone.cache],
  ["a browser's documents", web.documents],
  ["a browser's cache", web.cache],
])('%s', (_, files) => {
  beforeAll(() => jest.useRealTimers());
  afterEach(() => files.clear());

  test('give back the latest text or bytes', async () => {
    await files.write('a.json', 'a longer text than the next');
    await files.write('a.json', 'canción');
    await files.write('songs/a.mp3', Uint8Array.of(0, 255));
    expect(await files.readText('a.json')).toBe('canción');
    expect([...(await files.readBytes('songs/a.mp3'))]).toEqual([0, 255]);
    expect(await files.uriOf('songs/a.mp3')).toMatch(/^(file|blob):/);
  });

  test('keep a name with spaces, accents and signs', async () => {
    const path = 'shared/100% canción #1?.json';
    await files.write(path, '{}');
    expect(await files.list('shared')).toMatchObject([{ path }]);
    expect(await files.readText(path)).toBe('{}');
  });

  test('answer null for a file that is gone', async () => {
    await files.write('songs/a.mp3', 'x');
    await files.remove('songs/a.mp3');
    await files.remove('songs/a.mp3');
    for (const read of [files.readText, files.readBytes, files.uriOf]) {
      expect(await read('songs/a.mp3')).toBeNull();
    }
  });

  test('list one folder, until they are cleared', async () => {
    await files.write('songs/a.mp3', 'abc');
    await files.write('songs.a.json', '{}');
    expect(await files.list('songs')).toEqual([
      { path: 'songs/a.mp3', size: 3, writtenAt: expect.any(Number) },
    ]);
    await files.clear();
    expect(await files.list('songs')).toEqual([]);
  });
});

test('bytes that only half fit on a phone are a failed write', async () => {
  disk.roomBytes = 50;
  await expect(
    phone.documents.write('songs/a.mp3', new Uint8Array(100)),
  ).rejects.toThrow();
});

test('a phone reads a save that was cut off inside a letter', async () => {
  disk.roomBytes = 6;
  await expect(phone.documents.write('a.json', 'canción')).rejects.toThrow();
  expect(await phone.documents.readText('a.json')).toMatch(/^canci/);
});
