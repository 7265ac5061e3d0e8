import { fromRoot } from '@unocho/scripts/tasks/run.js';
import { button, expect, openApp, test, text } from './support/app.js';
import { storedFilesIn } from './support/fixtures.js';
import { playbackEpochMs } from './support/sound.js';
import { storedPaths, storedText } from './support/storage.js';

test('what version 1 stored is on every screen, and its songs play', async ({
  page,
}) => {
  const files = storedFilesIn(fromRoot('test/fixtures/stored-v1'));
  await page.route('**/catalogue/**', (route) => route.abort());
  await openApp(page, { files });
  for (const [address, words] of Object.entries({
    '/': 'Canción del puerto',
    '/settings': 'Improver · Salsa, Bachata',
    '/learn?dance=salsa': 'Passed · Best 100',
    '/progress': 'On2',
  })) {
    await page.goto(address);
    await expect(text(page, words).first()).toBeVisible();
  }
  await page.goto('/train/lab');
  await button(page, 'Presets').click();
  await expect(text(page, 'Clase del lunes')).toBeVisible();

  for (const [title, section] of [
    [/^Canción del puerto/, /presión, .* 0:11/],
    [/^Tambora/, /coro, .* 0:04/],
  ]) {
    await page.goto('/library');
    await button(page, title).click();
    await button(page, section).first().click();
    await playbackEpochMs(page);
  }
  expect(await storedPaths(page)).toEqual(
    [...Object.keys(files), 'errors.log'].sort(),
  );
  // Only the outage that this test arranged has gone wrong.
  const log = await storedText(page, 'errors.log');
  for (const entry of log.trim().split('\n\n')) {
    expect(entry).toContain("The catalogue's answer was unavailable");
  }
});
