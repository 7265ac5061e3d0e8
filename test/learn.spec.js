import { readWav } from '@unocho/core/audio';
import { lessonById, lessonsOf, roundOfLesson } from '@unocho/core/learning';
import { PREMIUM_PRODUCT } from '@unocho/core/premium';
import { planRound } from '@unocho/core/training';
import { button, expect, openApp, test, text } from './support/app.js';
import { ownPremium } from './support/premium.js';
import { tapPadAt } from './support/rounds.js';
import {
  audiblePlayers,
  bytesPlayedBy,
  playbackEpochMs,
} from './support/sound.js';
import { storedState } from './support/storage.js';

test.use({ hasTouch: true });

const LAST_YEAR = '2026-01-01T12:00:00.000Z';

const resultsOf = (...scores) => ({
  results: scores.map(([lessonId, score]) => ({
    lessonId,
    score,
    passed: score >= 70,
    completedAt: LAST_YEAR,
    durationMs: 20_000,
    timingScore: score,
    tallies: {},
  })),
});

const row = (page, title) => page.getByRole('button', { name: title });

const storedResults = async (page) =>
  (await storedState(page, 'lessonResults'))?.results ?? [];

/** Gives the first lesson 35 taps: `hits` on the beat, and the rest on an "and". */
const tapFirstLesson = async (page, hits) => {
  const { targets } = planRound(roundOfLesson(lessonById('salsa-pulse'), 140));
  const tapsMs = [
    ...targets.slice(0, hits).map(({ ms }) => ms),
    ...targets.slice(0, 35 - hits).map(({ ms, beatMs }) => ms + beatMs / 2),
  ].sort((a, b) => a - b);
  await tapPadAt(page, tapsMs);
};

test(
  'check 8: a score of 80 unlocks lesson 2, and 60 does not',
  { tag: '@realtime' },
  async ({ page }) => {
    const second = row(page, 'The pulse in a full band');
    const takeFirst = async (hits) => {
      await row(page, 'Find the pulse').click();
      await button(page, 'Next').click();
      await button(page, 'Next').click();
      await button(page, 'Start').click();
      await tapFirstLesson(page, hits);
    };
    await openApp(page, { path: '/learn' });

    await takeFirst(21);
    await expect(text(page, 'Not yet: you need 70.')).toBeVisible();
    await button(page, 'Back').click();
    await expect(row(page, 'Find the pulse')).toContainText('Best 60');
    await expect(text(page, 'Pass lesson 1 to open')).toBeVisible();
    await expect(second).toHaveCount(0);

    await takeFirst(28);
    await expect(text(page, 'Passed! Lesson 2 is open.')).toBeVisible();
    await button(page, 'Done').click();
    await expect
      .poll(() => storedResults(page))
      .toMatchObject([
        { lessonId: 'salsa-pulse', score: 60, passed: false },
        { lessonId: 'salsa-pulse', score: 80, passed: true },
      ]);
    await expect(page).toHaveURL(/\/learn$/);
    await page.reload();
    await expect(row(page, 'Find the pulse')).toContainText('Passed · Best 80');
    await second.click();
    await expect(text(page, 'Listen for the bell')).toBeVisible();
  },
);

test('check 10: a cached entitlement opens a premium lesson offline', async ({
  page,
  context,
}) => {
  const entitlements = [
    { productId: PREMIUM_PRODUCT, active: true, verifiedAt: LAST_YEAR },
  ];
  // Offline from launch. Only the app's own files, which a phone has, are served.
  await context.route('**/*', async (route) =>
    new URL(route.request().url()).pathname.startsWith('/catalogue/')
      ? route.abort('internetdisconnected')
      : route.fulfill({ response: await route.fetch() }),
  );
  await context.setOffline(true);
  await openApp(page, {
    path: '/learn',
    profile: { level: 'advanced' },
    stores: { entitlements: { entitlements } },
  });
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);

  await row(page, 'Find 2 and 6').click();
  await expect(text(page, 'the conga makes a dry crack')).toBeVisible();
  await button(page, 'Skip').click();
  await button(page, 'Start').click();
  await playbackEpochMs(page);
  await expect(button(page, 'Tap on 2 and 6')).toBeVisible();
  expect(await storedState(page, 'entitlements')).toEqual({ entitlements });
});

test('a lesson that is not bought or not reached stays shut, also by its address', async ({
  page,
}) => {
  await openApp(page, { path: '/learn' });
  await row(page, 'Find 2 and 6').click();
  await expect(page).toHaveURL(/\/store$/);
  await page.goto('/lessons/salsa-on-two');
  await expect(text(page, 'Part of Unocho Premium')).toBeVisible();
  await page.goto('/lessons/constructor');
  await expect(text(page, 'no lesson or guide by that name')).toBeVisible();
  await page.goto('/lessons/rumba-clave');
  await expect(text(page, 'Pass lesson 1 to open')).toBeVisible();
  await button(page, 'See the lessons').click();
  await expect(text(page, 'Rumba path')).toBeVisible();
});

// A 3-2 clave ends on its pair, so its last gap is shorter than the one before.
// A 2-3 ends on three even strokes.
const hearDirection = async (page) => {
  await expect.poll(() => audiblePlayers(page)).toHaveLength(1);
  const [player] = await audiblePlayers(page);
  const { samples, sampleRate } = readWav(await bytesPlayedBy(page, player));
  const strokes = [-Infinity];
  samples.forEach((sample, frame) => {
    if (Math.abs(sample) > 3000 && frame - strokes.at(-1) > sampleRate / 4)
      strokes.push(frame);
  });
  const [third, fourth, fifth] = strokes.slice(-3);
  return fifth - fourth < 0.75 * (fourth - third) ? '3-2' : '2-3';
};

test('a quiz is answered from its sound, explains each answer and saves the clave ear', async ({
  page,
}) => {
  await openApp(page, {
    path: '/lessons/salsa-direction',
    profile: { level: 'advanced' },
  });
  await button(page, 'Skip').click();
  await button(page, 'Start').click();
  const screens = new Set();

  for (let question = 1; question <= 13; question++) {
    await expect(text(page, `Question ${question} of 13`)).toBeVisible();
    const heard = await hearDirection(page);
    const shown = await page.getByRole('main').innerText();
    // Less its counter and its last button, every question looks the same.
    screens.add(shown.split('\n').slice(1, -1).join());

    const isSlip = question <= 2;
    await button(page, isSlip ? [...heard].reverse().join('') : heard).click();
    const reason =
      heard === '2-3' ? 'The 1 was empty' : 'The clave struck on the 1';
    await expect(
      text(page, `${isSlip ? 'Not this time.' : 'Yes.'} ${reason}`),
    ).toBeVisible();
    await expect(button(page, heard)).toBeDisabled();
    await expect.poll(() => audiblePlayers(page)).toHaveLength(1);
    await button(page, question < 13 ? 'Next' : 'See your score').click();
  }

  expect([...screens]).toHaveLength(1);
  await expect(text(page, '11 of 13 right')).toBeVisible();
  await expect
    .poll(() => storedResults(page))
    .toMatchObject([
      {
        score: 85,
        passed: true,
        tallies: { claveEar: { right: 11, total: 13 } },
      },
    ]);
  expect(await audiblePlayers(page)).toEqual([]);
});

test("Home offers the level's first lesson, and Back returns there in silence", async ({
  page,
}) => {
  await openApp(page, {
    profile: { level: 'improver', danceFocus: ['bachata'] },
  });
  await row(page, /Follow the low bongó.*lesson 2 of 6/).click();
  await button(page, 'Play: Listen and watch').click();
  await playbackEpochMs(page);
  await button(page, 'Back').click();
  await expect(text(page, 'Next lesson')).toBeVisible();
  await expect.poll(() => audiblePlayers(page)).toEqual([]);
});

test('Home says when the path is finished', async ({ page }) => {
  const lessonResults = resultsOf(
    ...lessonsOf('salsa').map(({ id }) => [id, 90]),
  );
  await ownPremium(page);
  await openApp(page, { stores: { lessonResults } });
  await row(page, 'You have finished your path').click();
  await expect(text(page, '12 of 12')).toBeVisible();
});
