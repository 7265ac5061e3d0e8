import { readWav } from '@unocho/core/audio';
import { range } from '@unocho/core/numbers';
import { File } from 'expo-file-system';
import { clickMp3 } from '../../../test/support/mp3';
import { clicksFor, fileSong } from '../../../test/support/songs';
import { cache, documents } from '../device/files';
import { decodeAudioData } from '../testing/fakeDecoder';
import { disk } from '../testing/fakeFileSystem';
import {
  decodeOutline,
  forgetSongAudio,
  loadSongExcerpt,
  loadSongOutline,
  openSongFile,
  silenceAll,
} from './songAudio';
import { openSource } from './sources';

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

test('an mp3 is playable before its outline is made, and each is made once', async () => {
  const song = await stored('son');
  const outlines = [song, song].map(loadSongOutline);
  const [file] = await Promise.all([song, song].map(openSongFile));
  expect(file.uri).toMatch(/\.wav$/);
  expect(decodeAudioData).toHaveBeenCalledTimes(1);
  const [{ mono }] = await Promise.all(outlines);
  expect(mono).toHaveLength(2 * 11_025);
  expect(decodeAudioData).toHaveBeenCalledTimes(2);
});

// On both sides of the seams between pieces.
const CLICKS_MS = [1000, 19_950, 20_000, 40_010, 44_000];

const timesAbove = (level, samples, samplesInMs) =>
  samples.reduce((times, sample, at) => {
    if (Math.abs(sample) > level) times.add(Math.round(at / samplesInMs));
    return times;
  }, new Set());

const clicksIn = (wav) => {
  const { samples, channelCount, sampleRate } = readWav(wav);
  return [...timesAbove(0, samples, (channelCount * sampleRate) / 1000)];
};

const storedMp3 = async (format) => {
  const song = fileSong({ fileUri: 'songs/son.mp3', durationMs: 45_000 });
  const mp3 = clickMp3({ ...song, clicksMs: CLICKS_MS, ...format });
  await documents.write(song.fileUri, mp3);
  return song;
};

test.each([
  { header: 'Info', encoder: 'LAME3.100' },
  { header: 'Xing', encoder: 'Lavc60', rateHz: 48_000 },
  { header: 'Xing' },
  { header: 'VBRI' },
  {},
])('an mp3 sounds when it does in a browser: %j', async (format) => {
  const song = await storedMp3(format);
  const excerpt = async (...span) =>
    clicksIn(await loadSongExcerpt(song, ...span));
  const expectExcerpts = async () => {
    expect(await excerpt(-500, 2000)).toEqual([1500]);
    expect(await excerpt(40_000, 9000)).toEqual([10, 4000]);
  };
  await expectExcerpts();
  expect(await copies()).toEqual([]);

  const { uri } = await openSongFile(song);
  expect(clicksIn(await new File(uri).bytes())).toEqual(CLICKS_MS);
  await expectExcerpts();
  const { mono } = await loadSongOutline(song);
  expect([...timesAbove(0, mono, 11.025)]).toEqual(CLICKS_MS);
});

test('strokes are mixed into a song across its pieces', async () => {
  const samples = Int16Array.from({ length: 201 }, (_, at) => at % 100 === 0);
  const sound = { samples, sampleRate: 44_100, attackFrames: 100 };
  const strokes = [{ sound, ms: 40_000 }];
  const song = await storedMp3({ clicksMs: [1000] });
  const { uri } = await openSource({ song, strokes }, () => true);
  expect(clicksIn(await new File(uri).bytes())).toEqual([
    1000, 39_998, 40_000, 40_002,
  ]);

  await expect(openSource({ song, strokes }, () => false)).rejects.toThrow();
  expect(await cache.list('rendered')).toHaveLength(1);
});

test('an mp3 is never in memory whole, and a long m4a only at half the rate', async () => {
  const song = await storedMp3();
  const readBytes = jest.spyOn(cache, 'readBytes');
  await loadSongOutline(song);
  await loadSongExcerpt(song, 5000, 1000);
  for (const { value } of decodeAudioData.mock.results)
    expect((await value).getChannelData(0).length).toBeLessThan(22 * 44_100);
  expect(readBytes).not.toHaveBeenCalled();
  readBytes.mockRestore();

  const m4a = await stored('long', 'm4a');
  const { mono } = await decodeOutline({ ...m4a, durationMs: 7 * 60_000 });
  expect(decodeAudioData).toHaveBeenLastCalledWith(expect.any(String), 22_050);
  expect(mono).toHaveLength(2 * 11_025);
});

test('with no room for its copy, an mp3 still plays and has an outline', async () => {
  const song = await storedMp3();
  disk.roomBytes = 4_000_000;
  expect(await openSongFile(song)).toMatchObject({ seeksRoughly: true });
  expect((await loadSongOutline(song)).peaks).toContain(1);
  expect(await copies()).toEqual([]);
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
  expect(remove).not.toHaveBeenCalled();
  remove.mockRestore();
});

test('a copy that was cut off is made again', async () => {
  const song = await stored('son');
  await openSongFile(song);
  const [{ path, size }] = await copies();
  await cache.write(path, await cache.readPart(path, 0, 1000));
  await openSongFile(song);
  expect(await copies()).toMatchObject([{ size }]);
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
