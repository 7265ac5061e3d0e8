import { range } from '@unocho/core/numbers';
import { clicksFor, fileSong } from '../../../test/support/songs';
import { cache, documents } from '../device/files';
import { decodeAudioData } from '../testing/fakeDecoder';
import {
  forgetSongAudio,
  loadSongOutline,
  loadSongWav,
  openSongFile,
  silenceAll,
} from './songAudio';

const stored = async (id, extension = 'mp3') => {
  const fileUri = `songs/${id}.${extension}`;
  const song = fileSong({ id, fileUri, durationMs: 2000 });
  await documents.write(fileUri, clicksFor(song)[fileUri]);
  return song;
};

const copies = () => cache.list('decoded');

jest.useRealTimers();

beforeEach(() => {
  silenceAll();
  decodeAudioData.mockClear();
});

test('one decode serves the player, the follower and the click mix', async () => {
  const song = await stored('son');
  const [file, { mono }, wav] = await Promise.all(
    [openSongFile, loadSongOutline, loadSongWav].map((load) => load(song)),
  );
  expect(decodeAudioData).toHaveBeenCalledTimes(1);
  expect(file.uri).toMatch(/\.wav$/);
  expect(mono).toHaveLength(2 * 11_025);
  expect(wav).toHaveLength(44 + 2 * 44_100 * 2);
});

test('an m4a plays as it is', async () => {
  const file = await openSongFile(await stored('son', 'm4a'));
  expect(file).toEqual({ uri: expect.stringMatching(/\.m4a$/) });
  expect(decodeAudioData).not.toHaveBeenCalled();
});

test('an mp3 of over 12 minutes is never decoded, and plays as it is', async () => {
  const song = { ...(await stored('mix')), durationMs: 12 * 60_000 + 1 };
  await expect(loadSongOutline(song)).rejects.toThrow('problems.tooLong');
  expect(await openSongFile(song)).toMatchObject({ seeksRoughly: true });
  expect(decodeAudioData).not.toHaveBeenCalled();
});

test('a file that does not decode says so, and holds up no other', async () => {
  const [bad, good] = [await stored('bad'), await stored('good')];
  await documents.write(bad.fileUri, 'not audio');
  await expect(loadSongOutline(bad)).rejects.toThrow('problems.undecodable');
  expect((await loadSongOutline(good)).peaks).toContain(1);
});

test('a missing file is reported even while its copy is cached', async () => {
  const song = await stored('son');
  await openSongFile(song);
  await documents.remove(song.fileUri);
  await expect(openSongFile(song)).rejects.toThrow('problems.fileMissing');
});

test('decoding a song again leaves the copy that may be playing', async () => {
  const song = await stored('son');
  await openSongFile(song);
  await loadSongOutline(await stored('other'));
  const remove = jest.spyOn(cache, 'remove');
  await loadSongOutline(song);
  expect(decodeAudioData).toHaveBeenCalledTimes(3);
  expect(remove).not.toHaveBeenCalled();
  remove.mockRestore();
});

test('a copy that was cut off is made again', async () => {
  const song = await stored('son');
  const wav = await loadSongWav(song);
  await cache.write((await copies())[0].path, wav.slice(0, 1000));
  expect(await loadSongWav(song)).toHaveLength(wav.length);
});

test('forgetting a song removes its copy, even one still being made', async () => {
  const [done, busy] = [await stored('done'), await stored('busy')];
  await openSongFile(done);
  const decoding = loadSongOutline(busy);
  await Promise.all([forgetSongAudio(done), forgetSongAudio(busy), decoding]);
  expect(await copies()).toEqual([]);
});

test('the oldest copies make room for a new one', async () => {
  const older = range(3).map((age) => ({
    path: `decoded/aged${age}.wav`,
    size: 100 * 1024 * 1024,
    writtenAt: 1000 - age,
  }));
  const list = jest.spyOn(cache, 'list').mockResolvedValue(older);
  const remove = jest.spyOn(cache, 'remove');
  await loadSongOutline(await stored('son'));
  expect(remove.mock.calls).toEqual([['decoded/aged2.wav']]);
  [list, remove].forEach((spy) => spy.mockRestore());
});
