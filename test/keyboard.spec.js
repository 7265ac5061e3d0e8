import { button, expect, openApp, openTab, test } from './support/app.js';
import { clicksFor, fileSong, linkSong } from './support/songs.js';

const MOST_TABS = 40;

/** Tabs to a control, and on the way meets nothing that cannot be seen. */
const tabTo = async (control) => {
  const page = control.page();
  await control.waitFor();
  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);
    if (await control.evaluate((each) => each.matches(':focus'))) break;
  }
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS('outline-style', 'none');
};

const work = async (control, key = 'Enter') => {
  await tabTo(control);
  await control.page().keyboard.press(key);
};

test('the focus goes with each screen and sheet, and comes back', async ({
  page,
}) => {
  const row = page.getByRole('button', { name: 'Son del Puerto' });
  await openApp(page, { songs: [linkSong()] });
  await work(page.getByRole('tab', { name: 'Library' }), 'Space');
  await expect(page).toHaveURL(/library$/);
  await work(row);
  await expect(
    page.getByRole('heading', { name: 'Son del Puerto' }),
  ).toBeFocused();

  await work(button(page, 'More'));
  await tabTo(button(page, 'Delete song'));
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'More')).toBeFocused();

  await page.keyboard.press('Enter');
  await work(button(page, 'Delete song'));
  await tabTo(button(page, 'Delete'));
  await page.keyboard.press('Tab');
  await expect(button(page, 'Cancel')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('alertdialog')).toBeHidden();

  await work(button(page, 'Back'));
  await expect(row).toBeFocused();
});

test('Space works a switch and a chip, and the page names its language', async ({
  page,
}) => {
  const voice = page.getByRole('switch', { name: 'Count out loud' });
  await openApp(page, { path: '/settings' });
  await work(voice, 'Space');
  await expect(voice).toBeChecked();
  await work(page.getByRole('radio', { name: 'Español' }), 'Space');
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
});

test('Space pauses the count, unless a chip was reached by keyboard', async ({
  page,
}) => {
  const song = fileSong();
  const voice = page.getByRole('checkbox', { name: 'Voice' });
  await openApp(page, { songs: [song], files: clicksFor(song) });
  await button(page, 'Count along').click();
  await button(page, 'Pause').waitFor();
  await work(voice, 'Space');
  await expect(voice).toBeChecked();
  await expect(button(page, 'Pause')).toBeVisible();

  await voice.click();
  await page.keyboard.press('Space');
  await expect(button(page, 'Play')).toBeVisible();
  await expect(voice).not.toBeChecked();
});

/** The heights in the window at which a part is seen, from a press until it rests. */
const placesTaken = (control, selector) =>
  control.evaluate(async (pressed, part) => {
    const tops = new Set();
    pressed.click();
    for (let frame = 0; frame < 40; frame++) {
      await new Promise(requestAnimationFrame);
      const top = [...document.querySelectorAll(part)]
        .at(-1)
        ?.getBoundingClientRect().top;
      if (top < innerHeight) tops.add(Math.round(top));
    }
    return [...tops];
  }, selector);

test('with reduced motion, no dialog or sheet slides in', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { path: '/songs/son', songs: [linkSong()] });
  expect(await placesTaken(button(page, 'More'), '[role=dialog]')).toHaveLength(
    1,
  );
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  const store = page.getByRole('button', { name: 'Store' });
  expect(await placesTaken(store, 'h1')).toHaveLength(1);
});

test('the page has its colours before the app has loaded', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.route('**/*.js', (route) => route.abort());
  await page.goto('/');
  await expect(page.locator('body')).toHaveCSS(
    'background-color',
    'rgb(23, 18, 19)',
  );
});
