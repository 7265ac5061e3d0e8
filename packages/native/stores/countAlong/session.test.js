import { withOneThroughout } from '@unocho/core/marking';
import { sum } from '@unocho/core/numbers';
import { fileSong, linkSong } from '../../../../test/support/songs.js';
import { buzzForOne } from '../../device/haptics';
import { onHeadphonesPulled } from '../../device/playerHeadphones';
import { forgetSongAudio } from '../../playback';
import {
  countAlong,
  MAP,
  session,
  wait,
  watchCounts,
} from '../../testing/counting';
import { fakeAudio } from '../../testing/fakeAudio';
import { unlockPhone } from '../../testing/phone';
import { usePractice } from '../practice';
import { updateProfile } from '../profile';
import { ownSongById, saveSong } from '../songs';
import * as controls from './controls';
import { joinAt, moveByEights, rejoinAt } from './join';

jest.mock('../../device/haptics');
jest.mock('../../device/playerHeadphones');

const log = watchCounts();
const place = () => [session().position.eight, session().position.count];

beforeEach(() => {
  updateProfile({ hapticOnOne: true });
  buzzForOne.mockClear();
});

describe('a song in the app', () => {
  const song = fileSong(MAP);
  const mambo = song.sections[1];

  test('readings of 5000, 5000, 4917, 5001 after a seek give no flicker and one buzz', async () => {
    await countAlong(song);
    log.clear();
    fakeAudio.audible()[0].misreports = [5000, 5000, 4917, 5001];
    controls.seekTo(5000);
    await wait(700);
    expect(log.shown).toEqual([1, 2]);
    expect(buzzForOne).toHaveBeenCalledTimes(1);
  });

  test('a change to 75% makes no jump in the count', async () => {
    await countAlong(song, mambo);
    await wait(1000);
    session().player.setRate(0.75);
    await wait(4000);
    expect(log.shown).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 1]);
    expect(log.announced).toEqual(log.shown);
  });

  test('after JavaScript stalls across a 1, the next frame is right and nothing buzzes late', async () => {
    await countAlong(song);
    await wait(950 - session().player.heardAt());
    const { now } = performance;
    const stalled = jest
      .spyOn(performance, 'now')
      .mockImplementation(() => now() + 400);
    await wait(16);
    expect(place()).toEqual([0, 1]);
    await wait(1000);
    expect(buzzForOne).not.toHaveBeenCalled();
    expect(log.announced.slice(-3)).toEqual([8, 2, 3]);
    stalled.mockRestore();
  });

  test('latency delays the number and the buzz', async () => {
    updateProfile({ latencyMs: 300 });
    await countAlong(song);
    await wait(1280 - fakeAudio.audible()[0].positionMs);
    expect([place(), buzzForOne.mock.calls.length]).toEqual([[-1, 8], 0]);
    await wait(30);
    expect([place(), buzzForOne.mock.calls.length]).toEqual([[0, 1], 1]);
  });

  test.each([
    ['a call', fakeAudio.interrupt],
    ['pulling the headphones', () => onHeadphonesPulled.mock.lastCall[0]()],
  ])('%s pauses the song, and the count with it', async (_, interrupt) => {
    await countAlong(song, mambo);
    interrupt();
    await wait(5000);
    expect(session().playback.status).toBe('paused');
    expect(log.announced).toEqual([1, null]);
  });

  test('after two changes of song there is one sound, and one message a beat', async () => {
    for (const id of ['uno', 'dos']) await countAlong(fileSong({ ...MAP, id }));
    await countAlong(song, mambo);
    log.clear();
    await wait(2000);
    expect(fakeAudio.audible()).toHaveLength(1);
    expect(fakeAudio.lockScreen().metadata.title).toBe(song.title);
    expect(log.announced).toEqual([2, 3, 4, 5]);
  });

  test('a re-sync changes the saved map only when it is kept', async () => {
    await countAlong({ ...song, oneStatus: 'sure' }, mambo);
    await wait(800);
    controls.resyncAt(performance.now());
    expect(session().position).toMatchObject({
      count: 1,
      section: { name: 'mambo' },
    });
    expect(ownSongById(song.id).firstBeatMs).toBe(1000);
    controls.keepResync(withOneThroughout);
    expect(ownSongById(song.id)).toMatchObject({
      firstBeatMs: 2000,
      oneStatus: 'unchecked',
    });
    expect(session().resyncedAtMs).toBeNull();
  });

  test('a re-sync outlasts a signature that is saved in the background', async () => {
    saveSong(song);
    await countAlong(ownSongById(song.id), mambo);
    await wait(800);
    controls.resyncAt(performance.now());
    const signature = { startMs: 0, endMs: 93, rises: 'A' };
    saveSong({ ...song, title: 'Otra', signature });
    expect(session().song).toMatchObject({ title: 'Otra', firstBeatMs: 2000 });
    controls.keepResync(withOneThroughout);
    expect(ownSongById(song.id)).toMatchObject({
      title: 'Otra',
      firstBeatMs: 2000,
    });
  });

  test('a song whose re-sync is kept is signed again', async () => {
    await countAlong(song, mambo);
    await wait(800);
    controls.resyncAt(performance.now());
    controls.keepResync(withOneThroughout);
    const { beatMap } = session().song;
    await wait(3000);
    expect(ownSongById(song.id).signature).toMatchObject({ startMs: 0 });
    // Another copy of the same beats would have the voice mixed again.
    expect(session().song.beatMap).toBe(beatMap);
  });

  test('it ends cleanly, with the practice and the song recorded', async () => {
    usePractice.setState({ msByDay: {}, lastSongId: null });
    await countAlong(song, mambo);
    await wait(120_000);
    expect([log.shown.at(-1), log.announced.at(-1)]).toEqual([null, null]);
    const { msByDay, lastSongId } = usePractice.getState();
    expect(sum(Object.values(msByDay)) / 1000).toBeCloseTo(43, -0.3);
    expect(lastSongId).toBe(song.id);
  });

  test('the count follows an edit of the song, and stops when it is deleted', async () => {
    await countAlong(song, mambo);
    saveSong({ ...song, sections: [{ ...mambo, name: 'presión' }] });
    expect(session().position.section.name).toBe('presión');
    await forgetSongAudio(song);
    expect([session().song, fakeAudio.players]).toEqual([null, []]);
  });
});

describe('a song in a music app', () => {
  const join = async () => {
    await countAlong(linkSong(MAP));
    joinAt(performance.now() - 50);
  };

  test('the tap is the first 1, whatever the latency', async () => {
    updateProfile({ latencyMs: 300 });
    await join();
    await wait(460);
    expect([place(), log.announced]).toEqual([
      [0, 2],
      [1, 2],
    ]);
  });

  test('30 s away leaves it in phase, even if the phone slept', async () => {
    await join();
    await wait(10_000);
    jest.setSystemTime(Date.now() + 20_000);
    unlockPhone();
    expect(session().player.heardAt()).toBe(31_050);
    expect(place()).toEqual([7, 5]);
  });

  test.each([
    [9300, 2],
    [10_700, 3],
    [10_000, 3],
  ])('a re-sync %i ms in becomes the 1 of eight %i', async (ms, eight) => {
    await join();
    await wait(ms - 50);
    rejoinAt(performance.now());
    expect(session().player.heardAt()).toBe(1000 + eight * 4000);
  });

  test('it moves by an eight in phase, and starts again on the coming 1', async () => {
    await join();
    await wait(1200);
    moveByEights(1);
    expect(session().player.heardAt()).toBe(6250);
    session().player.pause();
    await wait(9000);
    joinAt(performance.now());
    expect(place()).toEqual([2, 1]);
  });
});
