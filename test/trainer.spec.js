import { audioPathOf } from '@unocho/core/catalogue';
import { range } from '@unocho/core/numbers';
import { publishedSong } from '@unocho/scripts/songs/published.js';
import { button, expect, openApp, openTab, test, text } from './support/app.js';
import { planFor, tapPadAt, trainerWith } from './support/rounds.js';
import { clicksFor, fileSong, linkSong } from './support/songs.js';
import { audiblePlayers, playbackEpochMs } from './support/sound.js';
import { storedPaths, storedState } from './support/storage.js';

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

test('check 6: On2 at 100 BPM, tapped on 2 and 6, is 100% and within 5 ms', async ({
  page,
}) => {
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
  await expect(page.getByLabel(`Oldest first: ${session.score}`)).toBeVisible();
});

test('check 7: five taps read "incomplete", and add nothing to Progress', async ({
  page,
}) => {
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
});

test('a round that is stopped, interrupted or left saves nothing', async ({
  page,
}) => {
  const { targets } = await startRound(page, {
    mode: 'contratiempo',
    bpm: 160,
  });
  const enoughTaps = targets.slice(0, 9).map(({ ms }) => ms);
  const endings = [
    [/You stopped/, () => button(page, 'Stop the round').click()],
    [
      /interrupted/,
      () => page.evaluate(() => window.audiblePlayers()[0].pause()),
    ],
    [
      /interrupted/,
      () =>
        page.evaluate(() => {
          const hidden = { value: 'hidden', configurable: true };
          Object.defineProperty(document, 'visibilityState', hidden);
          document.dispatchEvent(new Event('visibilitychange'));
          delete document.visibilityState;
          document.dispatchEvent(new Event('visibilitychange'));
        }),
    ],
  ];
  for (const [reason, end] of endings) {
    await tapPadAt(page, enoughTaps);
    await end();
    await expect(text(page, reason)).toBeVisible();
    expect(await audiblePlayers(page)).toEqual([]);
    await button(page, 'Go again').click();
  }
  await tapPadAt(page, enoughTaps);
  await page.goBack();
  await expect.poll(() => audiblePlayers(page)).toEqual([]);
  expect(await sessionsOf(page)).toEqual([]);
});

test('a dancer on 1 and 5 in On2 is told so', async ({ page }) => {
  const { targets } = await startRound(page, { mode: 'on2', bpm: 160 });
  await tapPadAt(
    page,
    targets.map(({ ms, beatMs }) => ms - beatMs),
  );
  await expect(
    text(page, 'You were on 1 and 5; On2 is a beat later.'),
  ).toBeVisible();
  expect(await onlySessionOf(page)).toMatchObject({ score: 0 });
});

test('a song is trained in silence, from a section, at another speed', async ({
  page,
}) => {
  const song = fileSong({ durationMs: 30_000, sections: [['mambo', 2, 6]] });
  const elsewhere = linkSong({ id: 'link', title: 'Luna de Marzo' });
  await openApp(page, {
    path: '/train/tap',
    songs: [song, elsewhere],
    files: clicksFor(song),
  });
  await choose(page, 'Silent count');
  await choose(page, 'A song');
  await expect(text(page, song.title)).toBeVisible();
  await expect(text(page, elsewhere.title)).toBeHidden();
  await text(page, song.title).click();
  await choose(page, 'mambo 0:08');
  await choose(page, '125%');
  await button(page, 'Start').click();

  const setup = { mode: 'silent', fromEight: 2, rate: 1.25 };
  const { targets } = planFor(trainerWith(setup), song);
  const tapping = tapPadAt(
    page,
    targets.map(({ ms }) => ms + 50),
  );
  await expect(text(page, /\d+ ms late/)).toBeVisible();
  await expect(text(page, 'Keep going')).toBeVisible();
  await tapping;

  const session = await onlySessionOf(page);
  expect(session).toMatchObject({
    songId: song.id,
    bpm: 150,
    tallies: { silence: { right: 16, total: 16 } },
  });
  expect(Math.abs(session.meanOffsetMs - 50)).toBeLessThan(20);
});

test('a song whose file is gone offers to import it again', async ({
  page,
}) => {
  await startRound(page, { songId: 'son' }, { songs: [fileSong()] });
  await expect(text(page, 'Round incomplete')).toBeVisible();
  await expect(page.getByRole('button', { name: /import/i })).toBeVisible();
});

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

test('a reloaded round keeps its set-up, and waits for Start', async ({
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
});
