// Needs `npm run build`, which `npm run test:browser` runs first.

import { makeOfflineReady } from '@unocho/scripts/tasks/offlineWeb.js';
import { fromRoot } from '@unocho/scripts/tasks/run.js';
import { appendFileSync, cpSync } from 'node:fs';
import { join } from 'node:path';
import { button, expect, openApp, openTab, text } from './support/app.js';
import { playbackEpochMs } from './support/sound.js';
import { test } from './support/withCatalogue.js';

test.use({ serviceWorkers: 'allow' });

const visitOnce = async (page, path) => {
  await openApp(page, { path });
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, {
    timeout: 60_000,
  });
};

for (const project of ['dev', 'packages/native']) {
  test.describe(`the export of ${project}`, () => {
    const webFolder = fromRoot(project, 'dist');
    test.use({ webFolder });

    test('opens, trains and counts with the server down, after one visit', async ({
      page,
      server,
    }) => {
      await visitOnce(page, '/songs/calle-ocho');
      await expect(text(page, 'On this device')).toBeVisible();
      server.close();

      await page.goto('/library');
      await expect(text(page, /out of reach/)).toBeVisible();
      await openTab(page, 'Train');
      await button(page, 'Open the Tap Trainer').click();
      await button(page, 'Start').click();
      await playbackEpochMs(page);

      await page.goto('/');
      await button(page, 'Count along').click();
      await playbackEpochMs(page);
    });
  });
}

test.describe('a new build', () => {
  test.use({
    webFolder: async ({ browserName }, use, testInfo) => {
      const copy = testInfo.outputPath(browserName);
      cpSync(fromRoot('dev/dist'), copy, { recursive: true });
      await use(copy);
    },
  });

  const release = (folder) => {
    appendFileSync(
      join(folder, 'index.html'),
      '<template id="new"></template>',
    );
    return makeOfflineReady(folder);
  };

  test('is picked up on the next visit', async ({ page, webFolder }) => {
    await visitOnce(page);
    await release(webFolder);
    await page.goto('/library');
    await expect(page.locator('#new')).toBeAttached({ timeout: 60_000 });
    await expect(page.getByRole('searchbox')).toBeVisible();
  });

  test('waits for a reload once the app is in use', async ({
    page,
    webFolder,
  }) => {
    await visitOnce(page, '/library');
    await page.getByRole('searchbox').pressSequentially('tam');
    await release(webFolder);
    const worker = await page.evaluateHandle(
      () => navigator.serviceWorker.ready,
    );
    await worker.evaluate((registration) => registration.update());
    await page.waitForFunction((registration) => registration.waiting, worker);
    await page.waitForTimeout(2000);
    await expect(page.getByRole('searchbox')).toHaveValue('tam');

    await page.reload();
    await expect(page.locator('#new')).toBeAttached({ timeout: 60_000 });
  });
});
