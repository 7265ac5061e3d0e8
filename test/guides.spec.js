import { GUIDES } from '@unocho/core/learning';
import { STRINGS } from '@unocho/translations';
import { button, expect, openApp, test, text } from './support/app.js';
import { ownPremium } from './support/premium.js';
import { audiblePlayers, playbackEpochMs } from './support/sound.js';

for (const [locale, { common, learn }] of Object.entries(STRINGS)) {
  test(`${locale}: every guide opens, with its examples and no stray Markdown`, async ({
    page,
  }) => {
    await ownPremium(page);
    await openApp(page, { path: '/learn', profile: { locale } });
    await button(page, learn.guides.title).click();
    for (const { id, examples } of GUIDES) {
      await page
        .getByRole('button', { name: learn.guides.list[id].note })
        .click();
      await expect(
        page.getByRole('button', { name: `${common.play}:` }),
      ).toHaveCount(Object.keys(examples).length);
      await expect(page.getByRole('main')).not.toContainText(/[*#_[\]]/);
      await button(page, common.back).click();
    }
  });
}

test(
  'examples play one at a time, and an excerpt keeps to its stretch of the song',
  { tag: '@realtime' },
  async ({ page }) => {
    await openApp(page, { path: '/learn/guides/structure' });
    const pattern = button(page, 'Play: Two eights of verse, then the bells');
    const excerpt = button(page, 'Play: The horns take the mambo');
    await pattern.click();
    await playbackEpochMs(page);

    await excerpt.click();
    await expect(button(page, 'Pause: The horns take the mambo')).toBeVisible();
    await expect(pattern).toBeVisible();
    await expect(
      page.getByRole('group', { name: 'The horns take the mambo' }),
    ).toContainText('Calle Ocho · mambo');
    // The mambo starts at eight 28, and an eight lasts three seconds.
    const players = await audiblePlayers(page);
    expect(players).toHaveLength(1);
    expect(players[0].positionMs).toBeGreaterThan(81_000);
    expect(players[0].positionMs).toBeLessThan(99_500);
    await expect(excerpt).toBeVisible({ timeout: 30_000 });
    expect(await audiblePlayers(page)).toEqual([]);
  },
);

test('with the catalogue out of reach, patterns play and an excerpt says why it cannot', async ({
  page,
}) => {
  const catalogue = ({ pathname }) => pathname.startsWith('/catalogue/');
  const cutOff = () => page.route(catalogue, (route) => route.abort());
  const excerpt = button(page, 'Play: Into the jaleo');
  const notice = text(page, 'This song is not downloaded');
  await cutOff();
  await openApp(page, { path: '/learn/guides/merengue' });
  await expect(notice).toBeVisible();
  await expect(excerpt).toBeDisabled();
  await button(page, 'Play: The whole band, counted').click();
  await playbackEpochMs(page);

  await page.unroute(catalogue);
  await button(page, 'Try again').click();
  await excerpt.click();
  await expect(button(page, 'Pause: Into the jaleo')).toBeVisible();

  await cutOff();
  await page.reload();
  await excerpt.click();
  await playbackEpochMs(page);
  expect(await notice.count()).toBe(0);
});

test('a guide that fails to load says so, and loads on a second try', async ({
  page,
}) => {
  await openApp(page, { path: '/learn/guides' });
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Tumbao' }).click();
  await expect(text(page, 'This guide could not be loaded')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'The conga' })).toBeVisible();
});
