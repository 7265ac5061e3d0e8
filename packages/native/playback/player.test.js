import { mixWav } from '@unocho/core/audio';
import { cache } from '../device/files';
import { readLatencyMs, updateProfile } from '../stores/profile';
import { fakeAudio } from '../testing/fakeAudio';
import { lockPhone } from '../testing/phone';
import { silenceAll } from './songAudio';
import { createPlayer } from './player';
import { whenHeard } from './whenHeard';

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const silence = (durationMs = 20_000) => ({ wav: mixWav([], durationMs) });

const playing = async (options, source = silence()) => {
  const player = createPlayer({ readLatencyMs, ...options });
  player.load(source, { plays: true });
  await wait(1000);
  return player;
};

const statusOf = (player) => player.getState().status;

beforeEach(() => {
  updateProfile({ latencyMs: 0 });
});
afterEach(silenceAll);

test('the heard time is the position, less the latency', async () => {
  const player = await playing();
  const [{ positionMs }] = fakeAudio.audible();
  expect(player.heardAt()).toBeCloseTo(positionMs);
  updateProfile({ latencyMs: 300 });
  expect(player.heardAt(performance.now() - 50)).toBeCloseTo(positionMs - 350);
});

test('a habit of tapping early moves taps, and not what is shown', async () => {
  const player = await playing();
  const [{ positionMs }] = fakeAudio.audible();
  updateProfile({ latencyMs: -60 });
  expect(player.heardAt()).toBeCloseTo(positionMs);
  expect(player.tappedAt(performance.now() - 60)).toBeCloseTo(positionMs);
});

test('a seek is exact, and a change of speed keeps the pitch', async () => {
  const player = await playing();
  player.setRate(0.5);
  player.seek(9000);
  expect(player.heardAt()).toBe(9000);
  await wait(1050);
  expect(player.heardAt()).toBeCloseTo(9500);
  expect(fakeAudio.audible()[0].keepsPitch).toBe(true);
});

test('starting one player pauses another, even one that is still loading', async () => {
  const first = await playing();
  const second = createPlayer({ readLatencyMs });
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
  const player = await playing({}, silence(1500));
  await wait(1500);
  expect([statusOf(player), player.heardAt()]).toEqual(['ended', 1500]);
  player.play();
  await wait(550);
  expect(player.heardAt()).toBeCloseTo(500);
});

test.each([
  ['stays paused if its screen was left', false, 'paused', 0],
  ['resumes otherwise', true, 'playing', 1],
])('after a call it %s', async (_, isInFront, status, audible) => {
  const player = await playing({ mayResume: () => isInFront });
  const hangUp = fakeAudio.interrupt();
  await wait(50);
  expect(statusOf(player)).toBe('paused');
  hangUp();
  await wait(500);
  expect(statusOf(player)).toBe(status);
  expect(fakeAudio.audible()).toHaveLength(audible);
});

test('a render that fails is a problem, not a crash', async () => {
  const wav = Promise.reject(new Error('out of memory'));
  const player = await playing({}, { wav });
  expect(player.getState().problem.code).toBe('playback.problems.cannotPlay');
});

test('a switch keeps the place, with one player audible throughout', async () => {
  const player = await playing();
  const [old] = fakeAudio.audible();
  const fromMs = player.heardAt();
  player.switchTo({ ...silence(), name: 'outdated' });
  player.switchTo({ ...silence(), name: 'latest' });
  for (let ms = 5; ms <= 400; ms += 5) {
    await wait(5);
    expect(fakeAudio.audible()).toHaveLength(1);
    expect(Math.abs(player.heardAt() - fromMs - ms)).toBeLessThan(25);
  }
  expect(old.isReleased).toBe(true);
  expect(player.getState().source).toEqual({ name: 'latest' });
});

test('a seek and a pause during a switch both hold', async () => {
  const player = await playing();
  player.switchTo(silence(30_000));
  await wait(40);
  player.seek(7000);
  player.pause();
  await wait(1000);
  expect(player.getState()).toMatchObject({
    status: 'paused',
    durationMs: 30_000,
  });
  expect(fakeAudio.players).toMatchObject([
    { playing: false, positionMs: 7000 },
  ]);
});

test.each([0, 5, 30, 60, 500])(
  'a release %i ms into a switch leaves no player and no file',
  async (ms) => {
    const player = await playing();
    player.switchTo(silence());
    await wait(ms);
    player.release();
    await wait(1000);
    expect(fakeAudio.players).toEqual([]);
    expect(await cache.list('rendered')).toEqual([]);
  },
);

test('a switch learns to keep the place on a phone that seeks slowly', async () => {
  const slow = jest.replaceProperty(fakeAudio, 'seekMs', 90);
  const player = await playing();
  const fromMs = player.heardAt();
  player.switchTo({ ...silence(), name: 'next' });
  await wait(2000);
  slow.restore();
  expect(player.getState().source).toEqual({ name: 'next' });
  const [{ positionMs }] = fakeAudio.audible();
  expect(Math.abs(positionMs - fromMs - 2000)).toBeLessThan(25);
});

test('after a call it is as slow as before, and the next call pauses it too', async () => {
  const player = await playing();
  player.setRate(0.5);
  for (let call = 0; call < 2; call++) {
    await wait(500);
    const hangUp = fakeAudio.interrupt();
    await wait(500);
    expect(statusOf(player)).toBe('paused');
    hangUp();
    await wait(500);
    expect(fakeAudio.audible()).toMatchObject([{ playbackRate: 0.5 }]);
  }
});

test('a switch that fails gives its problem, and the old file plays on', async () => {
  const player = await playing();
  const problem = await player.switchTo({ wav: Promise.reject(new Error()) });
  expect(problem.code).toBe('playback.problems.cannotPlay');
  expect([statusOf(player), fakeAudio.audible().length]).toEqual([
    'playing',
    1,
  ]);
});

test('a switch with time to spare waits out a busy spell, unheard', async () => {
  const player = await playing();
  const fromMs = player.heardAt();
  const busy = jest.replaceProperty(fakeAudio, 'seekMs', 10);
  player.switchTo({ ...silence(), name: 'next' }, { byMs: 9000 });
  for (let ms = 10; ms <= 5000; ms += 10) {
    // Each seek takes longer than the last, so none can be allowed for.
    busy.replaceValue(ms < 2000 ? 150 + ms / 4 : 10);
    await wait(10);
    const [{ positionMs }, ...others] = fakeAudio.audible();
    expect(others).toEqual([]);
    expect(Math.abs(positionMs - fromMs - ms)).toBeLessThanOrEqual(8);
  }
  expect(player.getState().source).toEqual({ name: 'next' });
});

test('whenHeard follows pauses and speed, on a locked phone too', async () => {
  const player = await playing();
  whenHeard(player, 3000, player.pause);
  player.pause();
  await wait(5000);
  player.setRate(0.5);
  player.play();
  await wait(0);
  lockPhone();
  await wait(10_000);
  expect(statusOf(player)).toBe('paused');
  expect(player.heardAt()).toBeGreaterThanOrEqual(3000);
  expect(player.heardAt()).toBeLessThan(3060);
});
