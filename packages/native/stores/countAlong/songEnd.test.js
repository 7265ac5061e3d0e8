import { countOf, placeOf } from '@unocho/core/counting';
import { sum } from '@unocho/core/numbers';
import { fileSong, linkSong } from '../../../../test/support/songs.js';
import {
  addSong,
  countAlong,
  MAP,
  session,
  voices,
  wait,
  watchCounts,
} from '../../testing/counting';
import { fakeAudio } from '../../testing/fakeAudio';
import { disk } from '../../testing/fakeFileSystem';
import { lockPhone } from '../../testing/phone';
import { useDownloads } from '../catalogue';
import { usePractice } from '../practice';
import { updateProfile } from '../profile';
import { dropSong, saveSong, useSongs } from '../songs';
import { nudge, setLoop } from './controls';
import { joinAt } from './join';
import { leaveCountAlong, openCountAlong } from './session';
import { playNext } from './songEnd';

jest.mock('../../playback/soundBank', () => require('../../testing/fakeVoice'));
jest.mock('../../device/assets', () => ({
  readAssetBytes: async () => new Uint8Array(64),
}));

watchCounts();

const bachata = (id, fields) =>
  fileSong({ id, title: id, dance: 'bachata', durationMs: 10_000, ...fields });
const first = bachata('uno');
const playing = () =>
  session().playback.status === 'playing' && session().song.id;
const practisedSeconds = () =>
  sum(Object.values(usePractice.getState().msByDay)) / 1000;

beforeEach(async () => {
  useSongs.setState({ songs: [] });
  useDownloads.setState({ entries: [] });
  usePractice.setState({ msByDay: {} });
  const others = [
    bachata('tres'),
    bachata('unmapped', { beatMap: null }),
    bachata('dos'),
    linkSong({ dance: 'bachata' }),
    fileSong({ id: 'salsa' }),
  ];
  for (const song of others) await addSong(song);
});

test('a slowed song that ends docked waits there, and plays again as it was set', async () => {
  await countAlong(first);
  session().player.setRate(0.75);
  nudge(1);
  leaveCountAlong(first.id);
  await wait(30_000);
  expect([playing(), session().isDocked]).toEqual([false, true]);
  openCountAlong(session().song, { via: 'app' });
  await wait(500);
  expect(fakeAudio.audible()).toMatchObject([{ playbackRate: 0.75 }]);
  expect([playing(), session().nudgeMs]).toEqual(['uno', 10]);
});

test('the song inside the app can come next before it has ever been played', async () => {
  await countAlong(fileSong({ id: 'salsa' }));
  playNext();
  await wait(500);
  expect(playing()).toBe('calle-ocho');
});

test('with no room for the song inside the app, the only other plays again', async () => {
  await countAlong(fileSong({ id: 'salsa', durationMs: 10_000 }));
  await wait(11_000);
  disk.roomBytes = 0;
  playNext();
  await wait(500);
  disk.roomBytes = Infinity;
  expect(playing()).toBe('salsa');
});

describe('with Keep playing', () => {
  beforeEach(async () => {
    updateProfile({ keepPlaying: true, voiceOn: true });
    await countAlong(first);
  });

  test('a locked phone goes through the songs of that dance, with the voice', async () => {
    lockPhone();
    await wait(5000);
    for (const id of ['dos', 'tres', 'uno']) {
      await wait(10_000);
      expect([playing(), voices().length]).toEqual([id, 1]);
      expect(fakeAudio.audible().some(({ uri }) => uri.includes(id))).toBe(
        true,
      );
      expect(fakeAudio.lockScreen().metadata.title).toBe(id);
    }
    expect(practisedSeconds()).toBeGreaterThan(29);
  });

  test('the screen counts down from five, and locking the phone cuts that short', async () => {
    await wait(10_200);
    expect([playing(), session().secondsLeft]).toEqual([false, 5]);
    await wait(5000);
    expect([playing(), session().secondsLeft]).toEqual(['dos', null]);
    await wait(11_000);
    lockPhone();
    await wait(500);
    expect(playing()).toBe('tres');
  });

  test('turning it off stops the countdown', async () => {
    await wait(11_000);
    updateProfile({ keepPlaying: false });
    await wait(10_000);
    expect([playing(), session().secondsLeft]).toEqual([false, null]);
  });

  test('a song whose file has gone is passed over', async () => {
    saveSong(bachata('dos', { fileUri: 'songs/gone.wav' }));
    lockPhone();
    await wait(13_000);
    expect(playing()).toBe('tres');
  });

  test('the count follows the edits of the song that it has gone on to', async () => {
    lockPhone();
    await wait(13_000);
    saveSong({ ...first, title: 'Uno' });
    expect(playing()).toBe('dos');
    saveSong(bachata('dos', { title: 'Dos' }));
    expect(session().savedSong.title).toBe('Dos');
    dropSong(first.id);
    expect(playing()).toBe('dos');
  });

  test.each([
    ['a looped song', () => setLoop({ kind: 'song' })],
    ['the only song of its dance', () => useSongs.setState({ songs: [first] })],
  ])('%s plays again, locked too', async (_, arrange) => {
    arrange();
    lockPhone();
    await wait(25_000);
    expect(playing()).toBe('uno');
  });
});

test('a docked link count books practice to the end of its map, and says when it has stopped', async () => {
  const link = linkSong(MAP);
  await countAlong(link);
  joinAt(performance.now());
  leaveCountAlong(link.id);
  await wait(120_000);
  expect(placeOf(session()).gap).toBe('count.pastMap');
  session().player.pause();
  expect([placeOf(session()).gap, countOf(session())]).toEqual([
    'count.stopped',
    null,
  ]);
  expect(practisedSeconds()).toBeCloseTo(48, -0.3);
});
