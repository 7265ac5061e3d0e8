import { test as base, expect } from '@playwright/test';
import { newProfile } from '@unocho/core/profile';
import { pressLikeAPerson } from './finger.js';
import { watchPlayers } from './sound.js';
import { savedCopy, storeFiles } from './storage.js';

export { expect };

/** Playwright's `test`, which also fails on an uncaught error in the app. */
export const test = base.extend({
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await pressLikeAPerson(page);
    await use(page);
    expect(errors).toEqual([]);
  },
});

/**
 * Opens the app as somebody who has used it before. `stores` holds the state
 * of saved stores by name, and `files` holds other stored files by path.
 */
export const openApp = async (
  page,
  { path = '/', profile, songs = [], stores, files } = {},
) => {
  const states = {
    profile: { ...newProfile('en'), id: 'install', ...profile },
    songs: { songs },
    ...stores,
  };
  const copies = Object.entries(states).map(([name, state]) => [
    `${name}.a.json`,
    savedCopy(state),
  ]);
  await watchPlayers(page);
  await pressLikeAPerson(page);
  await page.route(
    '**/blank',
    (route) => route.fulfill({ contentType: 'text/html' }),
    { times: 1 },
  );
  await page.goto('/blank');
  await storeFiles(page, { ...Object.fromEntries(copies), ...files });
  await page.goto(path);
  // This looks at every frame, where a locator soon looks only twice a second.
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[role=main]')].some((main) =>
      main.checkVisibility({ visibilityProperty: true }),
    ),
  );
};

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

/** Text on the screen in front; those behind it stay in the page. */
export const text = (page, words) =>
  page.getByText(words).filter({ visible: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Presses a control that opens the file picker, and picks files. */
export const pickWith = async (control, ...files) => {
  const opening = control.page().waitForEvent('filechooser');
  await control.click();
  const chooser = await opening;
  await chooser.setFiles(
    files.map(({ name, bytes, mimeType = '' }) => ({
      name,
      mimeType,
      buffer: Buffer.from(bytes),
    })),
  );
};
