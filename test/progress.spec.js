import { range } from '@unocho/core/numbers';
import { button, expect, openApp, test, text } from './support/app.js';
import { storedSession } from './support/rounds.js';

const HOUR_MS = 60 * 60_000;

const openProgress = (page, sessions) =>
  openApp(page, { path: '/progress', stores: { sessions: { sessions } } });

const cardOf = (page, name) => page.getByRole('group', { name });

const chartOf = (page, name) => cardOf(page, name).getByRole('img').first();

test.use({ timezoneId: 'Europe/Madrid' });

test('with nothing to show, Progress leads to a first round', async ({
  page,
}) => {
  await openProgress(page, []);
  await button(page, 'Start a round').click();
  await expect(button(page, 'Start')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Open the Tap Trainer')).toBeVisible();
});

test('one session is a dot, and what it did not test stays empty', async ({
  page,
}) => {
  const tallies = { beatOne: { right: 3, total: 4 } };
  await openProgress(page, [storedSession({ startedAt: Date.now(), tallies })]);
  await expect(cardOf(page, 'Timing score')).toContainText('82');
  await expect(cardOf(page, 'Beat-1 accuracy')).toContainText('75%');
  await expect(cardOf(page, 'Timing score').locator('circle')).toBeInViewport();
  await expect(cardOf(page, 'Clave ear').locator('circle')).toHaveCount(0);
  await expect(chartOf(page, 'Clave ear')).toHaveAccessibleName(
    /quiz in Learn/,
  );
});

test('of 10,000 sessions, the last 30 are charted', async ({ page }) => {
  const sessions = range(10_000).map((index) =>
    storedSession({
      startedAt: Date.parse('2025-01-01T12:00Z') + index * HOUR_MS,
      score: index % 100,
    }),
  );
  await openProgress(page, sessions);
  const scores = range(30).map((index) => 70 + index);
  await expect(chartOf(page, 'Timing score')).toHaveAccessibleName(
    `Oldest first: ${scores.join(', ')}`,
  );
  await expect(text(page, 'Best: 418 days')).toBeVisible();
});

test('a streak spans a change of the clocks, and ends at the midnight of a missed day', async ({
  page,
}) => {
  await page.clock.install({ time: '2026-03-31T23:50+02:00' });
  const times = [
    '2026-03-28T23:55+01:00',
    '2026-03-29T00:05+01:00',
    '2026-03-30T00:05+02:00',
  ];
  await openProgress(
    page,
    times.map((startedAt) => storedSession({ startedAt })),
  );
  await expect(text(page, '3-day streak')).toBeVisible();
  await page.clock.fastForward(HOUR_MS / 4);
  await expect(text(page, 'Practise today to start a streak')).toBeVisible();
  await expect(text(page, 'Best: 3 days')).toBeVisible();
});
