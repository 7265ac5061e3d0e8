import { Platform } from 'react-native';
import { fileSong, linkSong } from '../../../../test/support/songs.js';
import { keepLooping } from '../../playback/looper';
import {
  addSong,
  countAlong,
  MAP,
  nextOneMs,
  session,
  wait,
  watchCounts,
} from '../../testing/counting';
import { fakeAudio } from '../../testing/fakeAudio';
import { slowDownNextDecode } from '../../testing/fakeDecoder';
import { lockPhone, unlockPhone } from '../../testing/phone';
import { updateProfile } from '../profile';
import { useSongs } from '../songs';
import { loopSection } from './controls';
import { joinAt } from './join';
import { closeCountAlong } from './session';

jest.mock('../../playback/soundBank', () => require('../../testing/fakeVoice'));

const log = watchCounts();
beforeEach(() =>
  updateProfile({ voiceOn: true, voicePatterns: { salsa: 'one' } }),
);

const isAndroid = Platform.OS === 'android';
const song = fileSong(MAP);

const status = () => session().playback.status;
const sounding = () =>
  fakeAudio
    .audible()
    .map(({ uri }) => (uri.includes('rendered') ? 'voice' : 'music'))
    .sort();
const music = () =>
  fakeAudio.audible().find(({ uri }) => !uri.includes('rendered'));

const pressHeadset = async () => {
  fakeAudio.pressHeadset();
  await wait(1500);
};

const expectPlaying = () => {
  expect([status(), sounding()]).toEqual(['playing', ['music', 'voice']]);
  const offMs = session().player.heardAt() - music().positionMs;
  expect(Math.abs(offMs)).toBeLessThan(5);
};

const expectPaused = () =>
  expect([status(), sounding()]).toEqual(['paused', []]);

const expectEveryCount = (beats) => {
  expect(Math.abs(log.announced.length - beats)).toBeLessThanOrEqual(2);
  const [first] = log.announced;
  expect(log.announced).toEqual(
    log.announced.map((_, beat) => ((first - 1 + beat) % 8) + 1),
  );
};

// The mambo and the eight before it, from 13 s to 25 s.
const loopLocked = async () => {
  await countAlong(song, song.sections[1]);
  loopSection(song.sections[1]);
  await wait(1000);
  lockPhone();
};

test('locked for five minutes, a loop keeps its count and its voice', async () => {
  await loopLocked();
  const { activations } = fakeAudio;
  log.clear();
  for (let second = 0; second < 300; second++) {
    await wait(1000);
    expectPlaying();
    expect(music().positionMs).toBeGreaterThan(12_800);
    expect(music().positionMs).toBeLessThan(25_050);
    const fromOneMs = (nextOneMs() - 1000 + 2000) % 4000;
    expect(Math.abs(fromOneMs - 2000)).toBeLessThan(25);
  }
  expectEveryCount(600);
  expect(fakeAudio.activations).toBe(activations);
  unlockPhone();
  await wait(1000);
  expectPlaying();
});

test('the headset pauses and resumes at every press, all round a loop', async () => {
  await loopLocked();
  for (let turn = 0; turn < 20; turn++) {
    await pressHeadset();
    expectPaused();
    await pressHeadset();
    expectPlaying();
  }
});

test('the headset still works after Play, another song and a close', async () => {
  await countAlong(song);
  const steps = [
    () => [1, 2].forEach(session().player.toggle),
    () => countAlong(fileSong({ ...MAP, id: 'second' })),
    async () => {
      closeCountAlong();
      await pressHeadset();
      expect(sounding()).toEqual([]);
      expect(fakeAudio.lockScreen()?.metadata.title).not.toBe(song.title);
      await countAlong(song);
    },
  ];
  for (const step of steps) {
    await step();
    await wait(1000);
    await pressHeadset();
    expectPaused();
    await pressHeadset();
    expectPlaying();
  }
});

test.each([
  ['from the start', async () => {}],
  ['after a seek', () => void session().player.seek(14_000)],
  ['after Play on the headset', () => pressHeadset().then(pressHeadset)],
])('a call %s pauses a slowed song, which returns as slow', async (_, step) => {
  await countAlong(song);
  session().player.setRate(0.75);
  await wait(1000);
  lockPhone();
  await step();
  await wait(1000);
  const hangUp = fakeAudio.interrupt();
  await wait(30_000);
  expectPaused();
  hangUp();
  await wait(1500);
  expectPlaying();
  expect(music().playbackRate).toBe(0.75);
  expect(fakeAudio.lockScreen().playbackRate).toBe(0.75);
});

test('the lock screen shows the song and its place, and moves it', async () => {
  await countAlong(song, song.sections[2]);
  lockPhone();
  await wait(2000);
  const shown = fakeAudio.lockScreen();
  expect(shown.metadata.title).toBe(song.title);
  expect(Math.abs(shown.positionMs - music().positionMs)).toBeLessThan(200);
  shown.jumpTo(5000);
  await wait(2000);
  expectPlaying();
  expect(Math.abs(music().positionMs - 7000)).toBeLessThan(200);
});

test('locked, another song follows the end, even if it is slow to decode', async () => {
  const next = fileSong({ id: 'next', title: 'Next', fileUri: 'songs/2.mp3' });
  useSongs.setState({ songs: [] });
  await addSong(next);
  updateProfile({ keepPlaying: true });
  await countAlong(song);
  const { player } = session();
  const { activations } = fakeAudio;
  player.seek(song.durationMs - 2000);
  slowDownNextDecode(5000);
  lockPhone();
  await wait(10_000);
  expectPlaying();
  expect(music().uri).toContain('next');
  expect(fakeAudio.lockScreen().metadata.title).toBe('Next');
  expect(fakeAudio.activations).toBe(activations);
});

test('locked, a loop that reaches past the end of the file goes round', async () => {
  await countAlong(song);
  const { player } = session();
  const startMs = song.durationMs - 6000;
  player.seek(startMs);
  const stop = keepLooping(player, { startMs, endMs: startMs + 8000 });
  lockPhone();
  await wait(21_000);
  expectPlaying();
  stop();
});

describe('a song in a music app', () => {
  const join = async () => {
    await countAlong(linkSong(MAP));
    fakeAudio.isMusicAppPlaying = true;
    joinAt(performance.now());
    await wait(1000);
    lockPhone();
    log.clear();
  };

  test('is counted for five minutes behind that app, with the voice', async () => {
    await join();
    await wait(300_000);
    expectEveryCount(600);
    expect([sounding(), fakeAudio.isMusicAppPlaying]).toEqual([
      ['voice'],
      true,
    ]);
  });

  test('with no voice, Android counts on and iOS catches up on return', async () => {
    updateProfile({ voiceOn: false });
    await join();
    await wait(300_000);
    expectEveryCount(isAndroid ? 600 : 0);
    unlockPhone();
    await wait(100);
    expect(session().position).toMatchObject({ eight: 75, count: 3 });
    expect([sounding(), fakeAudio.isMusicAppPlaying]).toEqual([[], true]);
  });

  test('is paused and resumed by the headset', async () => {
    await join();
    await pressHeadset();
    expect(fakeAudio.isMusicAppPlaying).toBe(false);
    // iOS gives the press to the music app alone.
    expect(status()).toBe(isAndroid ? 'paused' : 'playing');
    await pressHeadset();
    expect(fakeAudio.isMusicAppPlaying).toBe(true);
  });
});
