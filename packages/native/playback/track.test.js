import { mixWav } from '@unocho/core/audio';
import { cache } from '../device/files';
import { readLatencyMs, updateProfile } from '../stores/profile';
import { fakeAudio } from '../testing/fakeAudio';
import { silenceAll } from './songAudio';
import { createTrack } from './track';

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const silence = (durationMs = 20_000) => ({ wav: mixWav([], durationMs) });

const playing = async (options, source = silence()) => {
  const track = createTrack({ readLatencyMs, ...options });
  track.load(source, { plays: true });
  await wait(1000);
  return track;
};

const statusOf = (track) => track.getState().status;

beforeEach(() => {
  updateProfile({ latencyMs: 0 });
});
afterEach(silenceAll);

test('the heard time is the position, less the latency', async () => {
  const track = await playing();
  const [{ positionMs }] = fakeAudio.audible();
  expect(track.heardAt()).toBeCloseTo(positionMs);
  updateProfile({ latencyMs: 300 });
  expect(track.heardAt(performance.now() - 50)).toBeCloseTo(positionMs - 350);
});

test('a seek is exact, and a change of speed keeps the pitch', async () => {
  const track = await playing();
  track.setRate(0.5);
  track.seek(9000);
  expect(track.heardAt()).toBe(9000);
  await wait(1050);
  expect(track.heardAt()).toBeCloseTo(9500);
  expect(fakeAudio.audible()[0].keepsPitch).toBe(true);
});

test('starting one track pauses another, even one that is still loading', async () => {
  const first = await playing();
  const second = createTrack({ readLatencyMs });
  second.load(silence(), { plays: true });
  const third = await playing();
  expect([first, second, third].map(statusOf)).toEqual([
    'paused',
    'paused',
    'playing',
  ]);
  expect(fakeAudio.audible()).toHaveLength(1);
});

test('it ends, and plays again from the top', async () => {
  const track = await playing({}, silence(1500));
  await wait(1500);
  expect([statusOf(track), track.heardAt()]).toEqual(['ended', 1500]);
  track.play();
  await wait(550);
  expect(track.heardAt()).toBeCloseTo(500);
});

test.each([
  ['stays paused', false, 'paused', 0],
  ['resumes if it is on the lock screen', true, 'playing', 1],
])('after a call it %s', async (_, onLockScreen, status, audible) => {
  const track = await playing({ onLockScreen });
  const hangUp = fakeAudio.interrupt();
  await wait(50);
  expect(statusOf(track)).toBe('paused');
  hangUp();
  await wait(500);
  expect(statusOf(track)).toBe(status);
  expect(fakeAudio.audible()).toHaveLength(audible);
});

test('a render that fails is a problem, not a crash', async () => {
  const wav = Promise.reject(new Error('out of memory'));
  const track = await playing({}, { wav });
  expect(track.getState().problem.code).toBe('playback.problems.cannotPlay');
});

test('a hand-over keeps the place, with one player audible throughout', async () => {
  const track = await playing();
  const [old] = fakeAudio.audible();
  const fromMs = track.heardAt();
  track.handOver({ ...silence(), name: 'outdated' });
  track.handOver({ ...silence(), name: 'latest' });
  for (let ms = 5; ms <= 400; ms += 5) {
    await wait(5);
    expect(fakeAudio.audible()).toHaveLength(1);
    expect(Math.abs(track.heardAt() - fromMs - ms)).toBeLessThan(25);
  }
  expect(old.isReleased).toBe(true);
  expect(track.getState().source).toEqual({ name: 'latest' });
});

test('a seek and a pause during a hand-over both hold', async () => {
  const track = await playing();
  track.handOver(silence(30_000));
  await wait(40);
  track.seek(7000);
  track.pause();
  await wait(1000);
  expect(track.getState()).toMatchObject({
    status: 'paused',
    durationMs: 30_000,
  });
  expect(fakeAudio.players).toMatchObject([
    { playing: false, positionMs: 7000 },
  ]);
});

test.each([0, 5, 30, 60, 500])(
  'a release %i ms into a hand-over leaves no player and no file',
  async (ms) => {
    const track = await playing();
    track.handOver(silence());
    await wait(ms);
    track.release();
    await wait(1000);
    expect(fakeAudio.players).toEqual([]);
    expect(await cache.list('rendered')).toEqual([]);
  },
);

test('a hand-over learns to keep the place on a phone that seeks slowly', async () => {
  const slow = jest.replaceProperty(fakeAudio, 'seekMs', 90);
  const track = await playing();
  const fromMs = track.heardAt();
  track.handOver({ ...silence(), name: 'next' });
  await wait(2000);
  slow.restore();
  expect(track.getState().source).toEqual({ name: 'next' });
  const [{ positionMs }] = fakeAudio.audible();
  expect(Math.abs(positionMs - fromMs - 2000)).toBeLessThan(25);
});
