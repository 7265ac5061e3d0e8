import { fileSong, linkSong } from '../../../../test/support/songs.js';
import { cache } from '../../device/files';
import { loadBank } from '../../playback/soundBank';
import {
  countAlong,
  MAP,
  nextOneMs,
  session,
  voices,
  wait,
  watchCounts,
} from '../../testing/counting';
import { fakeAudio } from '../../testing/fakeAudio';
import { useDialogs } from '../dialogs';
import { updateProfile, useProfile } from '../profile';
import { loopSection, nudge, seekTo } from './controls';
import { joinAt } from './join';
import { closeCountAlong } from './session';

jest.mock('../../playback/soundBank', () => require('../../testing/fakeVoice'));

watchCounts();
beforeEach(() =>
  updateProfile({ voiceOn: true, voicePatterns: { salsa: 'one' } }),
);

const song = fileSong(MAP);

const expectOneAt = (ms) => expect(Math.abs(nextOneMs() - ms)).toBeLessThan(6);

test('the voice follows seeks, the speed and the nudge', async () => {
  await countAlong(song);
  await wait(2500);
  expectOneAt(5000);
  seekTo(29_200);
  await wait(2500);
  expectOneAt(33_000);
  session().player.setRate(0.75);
  await wait(3000);
  expectOneAt(37_000);
  nudge(1);
  await wait(2000);
  expectOneAt(37_010);
});

test('the voice goes round a loop without a break', async () => {
  await countAlong(song, song.sections[1]);
  loopSection(song.sections[1]);
  await wait(1000);
  for (let ms = 0; ms < 9500; ms += 20) {
    await wait(20);
    expect(voices()).toHaveLength(1);
  }
  expectOneAt(17_000);
});

test('over a music app it mixes, and leaves early by the latency', async () => {
  await countAlong(song);
  expect(fakeAudio.modes.at(-1).interruptionMode).toBe('doNotMix');
  updateProfile({ latencyMs: 300 });
  await countAlong(linkSong({ ...MAP, id: 'link' }));
  joinAt(performance.now());
  await wait(2500);
  expect(voices()).toMatchObject([
    {
      modeAtStart: {
        interruptionMode: 'mixWithOthers',
        playsInSilentMode: true,
      },
    },
  ]);
  expectOneAt(5000 - 300);
});

test('it is still in step after eleven minutes, and leaves nothing behind', async () => {
  await countAlong(linkSong(MAP));
  joinAt(performance.now());
  await wait(661_000);
  expectOneAt(665_000);
  closeCountAlong();
  await wait(1000);
  expect([fakeAudio.players, await cache.list('rendered')]).toEqual([[], []]);
});

test('it stops with the song, and when it is switched off', async () => {
  await countAlong(song);
  session().player.pause();
  expect(fakeAudio.audible()).toEqual([]);
  session().player.play();
  await wait(20);
  expect(voices()).toHaveLength(1);
  updateProfile({ voiceOn: false });
  await wait(20);
  expect(await cache.list('rendered')).toEqual([]);
  expect(fakeAudio.audible()).toHaveLength(1);
});

test('a voice that cannot load says so, and the song plays on', async () => {
  loadBank.mockRejectedValueOnce(new Error('offline'));
  await countAlong(song);
  expect(useDialogs.getState().message.text).toMatch('The voice is off.');
  expect(useProfile.getState().voiceOn).toBe(false);
  expect(session().playback.status).toBe('playing');
});
