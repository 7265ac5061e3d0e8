import { button, expect, openApp, openTab, test, text } from './support/app.js';
import { band, openEditor, saveMap } from './support/editor.js';
import { ownPremium } from './support/premium.js';
import { clicksFor, fileSong, linkSong } from './support/songs.js';
import { audiblePlayers, playbackEpochMs } from './support/sound.js';
import {
  fillDisk,
  savedCopy,
  STORES,
  storedPaths,
  storedSongs,
} from './support/storage.js';
import { json } from 'node:stream/consumers';

const rename = async (page, title) => {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: title }).waitFor();
};
const storedTitles = async (page) =>
  (await storedSongs(page)).map(({ title }) => title);

for (const [what, content, report] of [
  [
    'a save that was cut off',
    savedCopy({ songs: [linkSong()] }, { sequence: 2 }).slice(0, 90),
    'could not be read',
  ],
  [
    'data from a newer version',
    savedCopy({ library: 'new' }, { sequence: 2, version: 99 }),
    'a newer version',
  ],
]) {
  test(`${what} is reported and kept, and the state before it opens`, async ({
    page,
  }) => {
    await openApp(page, {
      path: '/songs/son/details',
      songs: [linkSong()],
      files: { 'songs.b.json': content },
    });
    await expect(text(page, report)).toBeVisible();
    await rename(page, 'Saved over it');

    await page.goto('/settings');
    const download = page.waitForEvent('download');
    await page
      .getByRole('button', { name: 'Save the data kept aside' })
      .click();
    const copies = await json(await (await download).createReadStream());
    expect(Object.values(copies)).toEqual([content]);
  });
}

test('with every store damaged, the app starts afresh and keeps them all', async ({
  page,
}) => {
  const files = Object.fromEntries(
    STORES.map((name) => [`${name}.a.json`, savedCopy({ [name]: 7 })]),
  );
  await openApp(page, { files });
  await expect(text(page, 'could not be read')).toBeVisible();
  await button(page, 'Get started').click();
  await expect(button(page, 'Count along')).toBeVisible();
  const aside = (await storedPaths(page)).filter((path) =>
    path.startsWith('set-aside/'),
  );
  expect(aside).toHaveLength(STORES.length);
});

test('storage that cannot be opened is explained, and left alone', async ({
  page,
}) => {
  await openApp(page, { songs: [linkSong()] });
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('Access is denied', 'SecurityError');
    };
  });
  await page.reload();
  await expect(text(page, 'could not be opened')).toBeVisible();
  await page.evaluate(() => delete indexedDB.open);
  await button(page, 'Try again').click();
  await expect(text(page, 'Son del Puerto')).toBeVisible();
});

test('audio whose song was never saved is removed at a later launch', async ({
  page,
}) => {
  const song = fileSong({ durationMs: 2000 });
  await openApp(page, {
    songs: [song],
    files: { ...clicksFor(song), 'songs/stray.mp3': 'half a song' },
  });
  expect(await storedPaths(page)).toContain('songs/stray.mp3');
  await page.clock.setSystemTime(Date.now() + 3_600_000);
  await page.reload();
  await expect.poll(() => storedPaths(page)).not.toContain('songs/stray.mp3');
  expect(await storedPaths(page)).toContain(song.fileUri);
});

test('a failed save is shown until it succeeds', async ({ page }) => {
  await openApp(page, { path: '/songs/son/details', songs: [linkSong()] });
  await fillDisk(page, /./);
  await rename(page, 'Renamed');
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  expect(await storedTitles(page)).toEqual(['Son del Puerto']);
  const asking = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asking).dismiss();

  await fillDisk(page, null);
  await button(page, 'Try again').click();
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await storedTitles(page)).toEqual(['Renamed']);
});

test("two tabs keep each other's work", async ({ page, context }) => {
  const songs = [linkSong({ id: 'a' }), linkSong({ id: 'b' })];
  await openApp(page, { path: '/songs/a/details', songs });
  const other = await context.newPage();
  await other.goto('/songs/b/details');
  await rename(other, 'From the second');
  await rename(page, 'From the first');
  expect(await storedTitles(page)).toEqual([
    'From the first',
    'From the second',
  ]);
});

test('a map that another tab has saved meanwhile is replaced only on request', async ({
  page,
  context,
}) => {
  const song = linkSong({ sections: [['intro', 0, 4]] });
  await openEditor(page, song);
  await button(page, 'End: more').click();
  const other = await context.newPage();
  await other.goto(`/songs/${song.id}/map`);
  await button(other, 'End: less').click();
  expect(await saveMap(other)).toBe('intro 0-3');

  await page.bringToFront();
  await button(page, 'Save map').click();
  await button(page, 'Cancel').click();
  await expect(band(page, 'intro', 0, 5)).toBeVisible();
  expect((await storedSongs(page))[0].sections).toMatchObject([
    { endCount: 3 },
  ]);

  await button(page, 'Save map').click();
  await button(page, 'Replace it').click();
  await expect(button(page, 'Edit map')).toBeVisible();
  expect((await storedSongs(page))[0].sections).toMatchObject([
    { endCount: 5 },
  ]);
});

test("a save that is tried again keeps the other tab's work too", async ({
  page,
  context,
}) => {
  const songs = [linkSong({ id: 'a' }), linkSong({ id: 'b' })];
  await openApp(page, { path: '/songs/a/details', songs });
  await fillDisk(page, /^songs\./);
  await rename(page, 'Held up');
  const other = await context.newPage();
  await other.goto('/songs/b/details');
  await rename(other, 'Meanwhile');
  await fillDisk(page, null);
  await button(page, 'Try again').click();
  await expect.poll(() => storedTitles(page)).toEqual(['Held up', 'Meanwhile']);
});

test('a song deleted in another tab stops, and does not come back', async ({
  page,
  context,
}) => {
  const song = fileSong();
  await openApp(page, {
    path: '/songs/son/map',
    songs: [song],
    files: clicksFor(song),
  });
  await button(page, 'Add section').click();
  await button(page, 'Play').click();
  await playbackEpochMs(page);
  const other = await context.newPage();
  await other.goto('/songs/son');
  for (const name of ['More', 'Delete song', 'Delete'])
    await button(other, name).click();

  await page.bringToFront();
  await button(page, /Library/).click();
  expect(await audiblePlayers(page)).toEqual([]);
  expect(await storedSongs(page)).toEqual([]);
});

test('"Delete all my data" stops another tab, which writes nothing back', async ({
  page,
  context,
}) => {
  await ownPremium(page);
  await openApp(page);
  await button(page, 'Count along').click();
  await playbackEpochMs(page);
  await button(page, 'Back').click();
  const other = await context.newPage();
  await other.goto('/settings');
  await button(other, 'Delete all my data').click();
  await button(other, 'Delete everything').click();

  await expect(button(page, 'Get started')).toBeVisible();
  expect(await audiblePlayers(page)).toEqual([]);
  // The catalogue and the store both answer at a launch.
  await other.reload({ waitUntil: 'networkidle' });
  await expect(button(other, 'Get started')).toBeVisible();
  await page.waitForTimeout(2000);
  expect(await storedPaths(page)).toEqual([]);
});

test('"Delete all my data" leaves nothing, even with a song playing', async ({
  page,
}) => {
  const song = fileSong();
  await openApp(page, { songs: [song], files: clicksFor(song) });
  await button(page, 'Count along').click();
  await playbackEpochMs(page);
  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await button(page, 'Delete all my data').click();
  await button(page, 'Delete everything').click();
  await expect(button(page, 'Get started')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Get started')).toBeVisible();
  expect(await storedPaths(page)).toEqual([]);
});
