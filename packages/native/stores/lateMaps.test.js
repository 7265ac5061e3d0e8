import { steadyBeatMap } from '@unocho/core/beats';
import { withBeatMap } from '@unocho/core/songs';
import { clickMp3 } from '../../../test/support/mp3';
import { fileSong } from '../../../test/support/songs';
import { documents } from '../device/files';
import { moveLateMaps } from './lateMaps';
import { replaceWithLink } from './ownSongs';
import { loadStore } from './savedStore';
import { ownSongById, saveSong, useSongs } from './songs';

const LAME = { header: 'Info', encoder: 'LAME3.100' };
const IDS = ['lame', 'bare', 'missing', 'remade', 'long'];

const songOf = (id) =>
  fileSong({
    id,
    fileUri: `songs/${id}.mp3`,
    beatMap: steadyBeatMap(120, 1051),
    durationMs: id === 'long' ? 13 * 60_000 : 60_000,
  });

const storeMp3 = (id, format) =>
  documents.write(`songs/${id}.mp3`, clickMp3({ durationMs: 500, ...format }));

const firstBeatsAtLaunch = async () => {
  await loadStore(useSongs);
  await moveLateMaps();
  return IDS.map((id) => ownSongById(id).firstBeatMs);
};

beforeEach(async () => {
  const state = { songs: IDS.map(songOf) };
  const saved = JSON.stringify({ sequence: 1, version: 1, state });
  await documents.clear();
  await documents.write('songs.a.json', saved);
});

test('a version 1 map of an mp3 moves once, by the lead of its file', async () => {
  await storeMp3('bare');
  for (const id of ['lame', 'long']) await storeMp3(id, LAME);
  expect(await firstBeatsAtLaunch()).toEqual([1000, 1051, 1051, 1051, 1051]);

  for (const id of ['missing', 'remade']) await storeMp3(id, LAME);
  await saveSong(withBeatMap(ownSongById('remade'), steadyBeatMap(120, 990)));
  expect(await firstBeatsAtLaunch()).toEqual([1000, 1051, 1000, 990, 1051]);
});

test('a song that became a link while it waited holds up no other', async () => {
  await firstBeatsAtLaunch();
  await replaceWithLink('lame', 'https://youtu.be/abcdefghijk');
  await storeMp3('missing', LAME);
  expect(await firstBeatsAtLaunch()).toEqual([1051, 1051, 1000, 1051, 1051]);
});

test('only the start of the sound is read, even behind a large cover', async () => {
  const tag = Buffer.alloc(10 + 2 ** 21);
  tag.write('ID3\x04\0\0\x01');
  const sound = clickMp3({ durationMs: 60_000, ...LAME });
  await documents.write('songs/lame.mp3', Buffer.concat([tag, sound]));
  const readWhole = jest.spyOn(documents, 'readBytes');
  expect((await firstBeatsAtLaunch())[0]).toBe(1000);
  expect(readWhole).not.toHaveBeenCalled();
});
