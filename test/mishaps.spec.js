import {
  button,
  expect,
  openApp,
  openTab,
  pickWith,
  test,
  text,
} from './support/app.js';
import { clicksFor, fileSong, linkSong } from './support/songs.js';
import { audiblePlayers, playbackEpochMs } from './support/sound.js';
import { fillDisk, storedSongs, storedState } from './support/storage.js';

const SONG = fileSong({ sections: [['intro', 0, 4]] });

const openWithSong = (page, path) =>
  openApp(page, { path, songs: [SONG], files: clicksFor(SONG) });

const expectSilence = (page) =>
  expect.poll(() => audiblePlayers(page), { timeout: 4000 }).toEqual([]);

const pressAll = async (page, ...names) => {
  for (const name of names) await button(page, name).first().click();
};

test('odd addresses lead somewhere, with a way on', async ({ page }) => {
  await openWithSong(page);
  for (const [address, wayOn] of Object.entries({
    '/nowhere/at/all': /Add a song/,
    '/welcome': /Add a song/,
    '/songs/son/count?section=99&via=%22': 'Back',
    '/songs/constructor/map': /Library/,
    '/songs/calle-ocho/beats': /Library/,
    '/lessons/__proto__': 'Back',
    '/learn/guides/toString': 'Back',
    '/learn?dance=tango&dance=%E0%A4%A': /Find the pulse/,
  })) {
    await page.goto(address);
    await expect(button(page, wayOn), address).toBeVisible();
  }
});

test('a screen that is left in mid-sound falls silent', async ({ page }) => {
  await openWithSong(page);
  for (const [address, ...presses] of [
    ['/songs/son', 'Edit map', 'Play'],
    ['/songs/son', 'More', /the beats/, 'Play'],
    ['/train', /Rhythm Lab/, 'Play'],
    ['/train/tap', 'Start'],
    ['/train/tap', 'Calibrate', 'Measure by tapping'],
    ['/learn', /Find the pulse/, 'Next', 'Next', 'Start'],
  ]) {
    await page.goto(address);
    await pressAll(page, ...presses);
    await playbackEpochMs(page);
    await page.goBack();
    await expectSilence(page);
  }
});

test("the browser's Back takes a question or a sheet with it", async ({
  page,
}) => {
  await openWithSong(page, '/');
  await openTab(page, 'Library');
  await pressAll(page, /^Son del Puerto/, 'More', 'Delete song');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('alertdialog')).toBeHidden();

  await pickWith(button(page, /Import/), { name: 'map.json', bytes: '?' });
  await expect(button(page, 'Close')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Close')).toBeHidden();
  expect(await storedSongs(page)).toHaveLength(1);
});

test('a double press saves a preset once', async ({ page }) => {
  await openApp(page, { path: '/train/lab' });
  await button(page, 'Presets').click();
  await button(page, 'Save preset').dblclick();
  await expect(page.getByRole('status')).toContainText('Salsa');
  expect((await storedState(page, 'labPresets')).presets).toHaveLength(1);
});

test('an unexpected error stops the music, keeps unsaved work and shows a way back', async ({
  page,
}) => {
  await openApp(page, {
    path: '/songs/son/details',
    songs: [SONG, linkSong({ id: 'link', title: 'Bolero' })],
    files: clicksFor(SONG),
  });
  await fillDisk(page, /^songs\./);
  await page.getByRole('textbox', { name: 'Title' }).fill('Renamed');
  await pressAll(page, 'Save', 'Count along');
  await playbackEpochMs(page);
  await pressAll(page, 'Back', 'Back');
  await openTab(page, 'Library');
  // A link song's screen asks for the name of its site.
  await page.evaluate(() =>
    Object.defineProperty(URL.prototype, 'hostname', { value: null }),
  );
  await pressAll(page, /^Bolero/);
  await expect(text(page, 'Unocho missed a step')).toBeVisible();
  await expectSilence(page);

  await fillDisk(page, null);
  await pressAll(page, 'Back to Home', 'Try again');
  await expect(page.getByRole('alert')).toBeHidden();
  expect((await storedSongs(page))[0].title).toBe('Renamed');
});
