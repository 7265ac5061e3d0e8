import { encodeWav } from '@unocho/core/audio';
import { formatTime, MEGABYTE } from '@unocho/core/songs';
import { readFileSync, writeFileSync } from 'node:fs';
import {
  button,
  expect,
  openApp,
  openTab,
  pickWith,
  test,
  text,
} from './support/app.js';
import { sharedPath, withoutShared } from './support/shared.js';
import { fileSong, silentMp3 } from './support/songs.js';
import { fillDisk, storedPaths, storedSongs } from './support/storage.js';

test.use({ hasTouch: true });

const field = (page, name) => page.getByRole('textbox', { name });
const chooser = (page) =>
  page.getByRole('button', { name: /Choose a file|Change/ });
const save = (page) => button(page, 'Save and mark the beats');
const marker = (page) => page.getByRole('heading', { name: 'Mark the beats' });
const storedAudio = async (page) =>
  (await storedPaths(page)).filter((path) => path.startsWith('songs/'));
const silentWav = (seconds) =>
  encodeWav({ channels: [new Float32Array(seconds * 8000)], sampleRate: 8000 });

test('check 1: an own song from empty is unmapped, with an Add map prompt', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Get started').click();
  await openTab(page, 'Library');
  await expect(text(page, 'Add your first song')).toBeVisible();
  await button(page, 'Add a song').first().click();
  await field(page, 'Title').fill('Test Son');
  await pickWith(chooser(page), {
    name: 'track.mp3',
    bytes: silentMp3(3 * MEGABYTE),
  });
  await expect(chooser(page)).toContainText('3:16 · 3.0 MB');
  await save(page).dblclick();
  await expect(marker(page)).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('button', { name: /Test Son/ })).toContainText(
    'unmapped',
  );
  await page.reload();
  await expect(button(page, 'Add map')).toBeVisible();
  expect(await storedSongs(page)).toMatchObject([
    { title: 'Test Son', source: 'file', beatsPerCount: 1, bpm: null },
  ]);
});

test('a file is judged by its content, and named from its name', async ({
  page,
}) => {
  await openApp(page, { path: '/add' });
  await pickWith(chooser(page), {
    name: '03 - Orquesta - Son_Nuevo.M4A',
    mimeType: 'video/mp4',
    bytes: silentWav(5),
  });
  await expect(field(page, 'Title')).toHaveValue('Son Nuevo');
  await expect(field(page, 'Artist')).toHaveValue('Orquesta');
  await save(page).click();
  await expect(marker(page)).toBeVisible();
  expect(await storedAudio(page)).toEqual([expect.stringMatching(/\.wav$/)]);
});

test('ordinary files come in with their tags, or the codec is named', async ({
  page,
}) => {
  test.skip(...withoutShared('formats'));
  const files = ['formats', 'formats/hard'].flatMap((folder) =>
    Object.entries(
      JSON.parse(readFileSync(sharedPath(folder, 'expected.json'))),
    ).map(([name, expected]) => ({ folder, name, ...expected })),
  );
  await openApp(page);
  for (const { folder, name, title, artist, codec, duration } of files) {
    await page.goto('/add');
    await pickWith(chooser(page), {
      name,
      mimeType: 'audio/mpeg',
      bytes: readFileSync(sharedPath(folder, name)),
    });
    if (codec === 'alac') {
      await expect(page.getByRole('alert')).toContainText('ALAC');
      continue;
    }
    await expect(field(page, 'Title')).toHaveValue(title ?? name.slice(0, -4));
    await expect(field(page, 'Artist')).toHaveValue(artist ?? '');
    if (name.endsWith('.m4a')) {
      await expect(chooser(page)).toContainText(formatTime(duration * 1000));
    }
    await save(page).click();
    await expect(marker(page)).toBeVisible();
  }
});

test('a file that cannot be used is refused with its cause', async ({
  page,
}) => {
  await openApp(page, { path: '/add' });
  const flac = Buffer.concat([
    Buffer.from('fLaC\x80\0\0\x22', 'latin1'),
    Buffer.alloc(200, 1),
  ]);
  for (const [name, bytes, cause] of [
    ['empty.mp3', [], 'is empty'],
    ['lyrics.mp3', 'Oye cómo va. '.repeat(99), 'is not audio'],
    ['son.flac', flac, 'is FLAC audio'],
  ]) {
    await pickWith(chooser(page), { name, bytes });
    await expect(page.getByRole('alert')).toContainText(`“${name}” ${cause}`);
  }

  const large = test.info().outputPath('large.mp3');
  writeFileSync(large, Buffer.alloc(50 * MEGABYTE + 1));
  page.once('filechooser', (picker) => picker.setFiles(large));
  await chooser(page).click();
  await expect(page.getByRole('alert')).toContainText('limit of 50 MB');

  await save(page).click();
  await expect(text(page, 'Give the song a title.')).toBeVisible();
  expect([await storedSongs(page), await storedAudio(page)]).toEqual([[], []]);
});

for (const [what, paths] of [
  ['audio', /^songs\//],
  ['list', /^songs\./],
]) {
  test(`with no room for the ${what}, nothing is left behind and nothing lost`, async ({
    page,
  }) => {
    const songs = [fileSong()];
    await openApp(page, { path: '/add', songs });
    await pickWith(chooser(page), { name: 'new.wav', bytes: silentWav(5) });
    await expect(field(page, 'Title')).toHaveValue('new');
    await fillDisk(page, paths);
    await save(page).click();
    await expect(text(page, 'The song could not be stored')).toBeVisible();
    expect([await storedSongs(page), await storedAudio(page)]).toEqual([
      songs,
      [],
    ]);

    await fillDisk(page, null);
    await save(page).click();
    await expect(marker(page)).toBeVisible();
    expect(await storedSongs(page)).toHaveLength(2);
  });
}

test('a link is taken from shared text, offline too', async ({
  page,
  context,
}) => {
  await openApp(page, { path: '/add' });
  await context.setOffline(true);
  await field(page, 'Title').fill('Luna');
  await page.getByRole('radio', { name: 'Link' }).click();
  await field(page, 'Link').fill('spotify:track:abc');
  await save(page).click();
  await expect(page.getByRole('alert')).toContainText('choose Share');

  await field(page, 'Link').fill('Listen to Luna\nhttps://spotify.link/abc');
  await expect(text(page, 'Plays in Spotify')).toBeVisible();
  await save(page).click();
  await expect(marker(page)).toBeVisible();
  expect(await storedSongs(page)).toMatchObject([
    { source: 'link', link: 'https://spotify.link/abc' },
  ]);
});

test("the browser's Back asks before typed text is lost", async ({ page }) => {
  await openApp(page, { path: '/library' });
  await button(page, 'Add a song').first().click();
  await field(page, 'Title').fill('Luna');
  await page.goBack();
  await button(page, 'Keep working').click();
  await expect(field(page, 'Title')).toHaveValue('Luna');
  await expect(page).toHaveURL('/add');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/library');
});

test('a file dropped on Library opens in Add Song', async ({ page }) => {
  await openApp(page, { path: '/library' });
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const dragged = new DataTransfer();
      dragged.items.add(new File([Uint8Array.from(bytes)], 'Dropped.wav'));
      return dragged;
    },
    [...silentWav(1)],
  );
  await page.getByRole('main').dispatchEvent('drop', { dataTransfer });
  await expect(field(page, 'Title')).toHaveValue('Dropped');
  await save(page).click();
  await expect(marker(page)).toBeVisible();
  expect(await storedAudio(page)).toHaveLength(1);
});
