import { button, expect, openApp, openTab, test, text } from './support/app.js';
import { clicksFor, fileSong, linkSong } from './support/songs.js';
import { playbackEpochMs } from './support/sound.js';
import {
  fillDisk,
  savedCopy,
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

test('a failed save is shown until it succeeds', async ({ page }) => {
  await openApp(page, { path: '/songs/son/details', songs: [linkSong()] });
  await fillDisk(page, /./);
  await rename(page, 'Renamed');
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  expect(await storedTitles(page)).toEqual(['Son del Puerto']);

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
