import { steadyBeatMap } from '@unocho/core/beats';
import { audioPathOf } from '@unocho/core/catalogue';
import { range } from '@unocho/core/numbers';
import { publishedSong } from '@unocho/scripts/songs/published.js';
import { button, expect, openApp, openTab, test, text } from './support/app.js';
import {
  planFor,
  tapPadAt,
  timesOfCount,
  trainerWith,
} from './support/rounds.js';
import { clicksFor, fileSong } from './support/songs.js';
import { audiblePlayers, playbackEpochMs } from './support/sound.js';
import { storedPaths, storedState } from './support/storage.js';

test.use({ hasTouch: true });

const NO_PROGRESS = 'Complete a training round to see progress.';

const choose = (page, name) =>
  page.getByRole('radio', { name, exact: true }).click();

const sessionsOf = async (page) =>
  (await storedState(page, 'sessions'))?.sessions ?? [];

const onlySessionOf = async (page) => {
  await expect.poll(() => sessionsOf(page)).toHaveLength(1);
  return (await sessionsOf(page))[0];
};

const startRound = async (page, setup, options) => {
  const trainer = trainerWith(setup);
  await openApp(page, { path: '/train/tap', stores: { trainer }, ...options });
  await button(page, 'Start').click();
  return planFor(trainer);
};

test(
  'check 6: On2 at 100 BPM, tapped on 2 and 6, is 100% and within 5 ms',
  { tag: '@realtime' },
  async ({ page }) => {
    const trainer = trainerWith({ bpm: 99 });
    await openApp(page, { stores: { trainer } });
    await openTab(page, 'Train');
    await button(page, 'Open the Tap Trainer').click();
    await expect(button(page, 'Calibrate')).toBeVisible();
    await choose(page, 'On2');
    await button(page, 'Tempo: more').click();
    await button(page, 'Start').click();

    const { startMs } = planFor(trainerWith({ bpm: 100 }));
    const twosAndSixes = range(8).map((bar) => startMs + (4 * bar + 1) * 600);
    await tapPadAt(page, twosAndSixes);

    await expect(page.getByLabel('100% right beat')).toBeVisible();
    await expect(text(page, 'Steady, and right on the beat.')).toBeVisible();
    const session = await onlySessionOf(page);
    expect(session).toMatchObject({
      mode: 'on2',
      bpm: 100,
      taps: 8,
      beatAccuracyPct: 100,
    });
    expect(Math.abs(session.meanOffsetMs)).toBeLessThan(5);

    await button(page, 'Done').click();
    await expect(button(page, 'Start')).toBeVisible();
    await expect(button(page, 'Calibrate')).toBeHidden();
    await button(page, 'Back').click();
    await openTab(page, 'Progress');
    await expect(
      page.getByLabel(`Oldest first: ${session.score}`),
    ).toBeVisible();
  },
);

test(
  'check 7: five taps read "incomplete", and add nothing to Progress',
  { tag: '@realtime' },
  async ({ page }) => {
    const { targets } = await startRound(page, { bpm: 220 });
    await tapPadAt(
      page,
      targets.slice(-5).map(({ ms }) => ms),
    );
    await expect(text(page, 'Round incomplete')).toBeVisible();
    await expect(text(page, /You tapped 5 times.*at least 8/)).toBeVisible();

    await button(page, 'Done').click();
    await button(page, 'Back').click();
    await openTab(page, 'Progress');
    await expect(text(page, NO_PROGRESS)).toBeVisible();
    expect(await sessionsOf(page)).toEqual([]);
  },
);

test(
  '"Find the 1" on an own song, over Bluetooth, shows in Progress',
  { tag: '@realtime' },
  async ({ page }) => {
    const latencyMs = 250;
    const song = fileSong({
      beatMap: steadyBeatMap(200, 500),
      oneStatus: 'confirmed',
    });
    await openApp(page, {
      path: '/train',
      profile: { latencyMs },
      songs: [song],
      files: clicksFor(song),
      stores: { trainer: { setup: null, isCalibrated: true } },
    });
    await page.getByRole('button', { name: /^Find the 1/ }).click();
    await choose(page, 'One song');
    await text(page, song.title).click();
    await button(page, 'Start').click();

    await tapPadAt(
      page,
      (await timesOfCount(page, 1)).slice(0, 3).map((ms) => ms + latencyMs),
    );
    await expect(text(page, 'You found the 1')).toBeVisible();
    await playbackEpochMs(page);
    await button(page, 'Next drop').click();
    await tapPadAt(page, [(await timesOfCount(page, 5))[0] + latencyMs]);
    await button(page, 'Show me the 1').click();
    await expect(text(page, 'You were on the 5')).toBeVisible();
    for (let drop = 3; drop <= 5; drop++) {
      await button(page, 'Next drop').click();
      await button(page, 'Show me the 1').click();
    }
    await button(page, 'See the result').click();
    await button(page, 'Done').click();

    await openTab(page, 'Progress');
    await expect(
      page.getByRole('group', { name: 'Beat-1 accuracy' }),
    ).toContainText('20%');
    await expect(text(page, song.title)).toBeVisible();
  },
);

test('a catalogue song whose file is gone is downloaded again', async ({
  page,
}) => {
  const entry = publishedSong({ id: 'cuatro-de-mas' });
  const stores = {
    trainer: trainerWith({ songId: entry.id }),
    downloads: { entries: [entry] },
  };
  await startRound(page, {}, { stores });
  await button(page, 'Download again').click();
  await expect.poll(() => storedPaths(page)).toContain(audioPathOf(entry));
  await button(page, 'Go again').click();
  await playbackEpochMs(page);
});

test('a reloaded round waits for Start, and ends when its tab is hidden', async ({
  page,
}) => {
  await openApp(page, { path: '/train' });
  await page.getByRole('button', { name: /^Clave hits/ }).click();
  await button(page, 'Start').click();
  await playbackEpochMs(page);
  await page.reload();
  await expect(text(page, 'Ready when you are')).toBeVisible();
  await button(page, 'Start').click();
  await playbackEpochMs(page);
  await expect(button(page, 'Tap the clave')).toBeVisible();

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(text(page, /interrupted/)).toBeVisible();
  expect(await audiblePlayers(page)).toEqual([]);
});
