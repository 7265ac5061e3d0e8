import { range } from '@unocho/core/numbers';
import { button, expect, openApp, openTab, test, text } from './support/app.js';
import { clicksFor, fileSong, linkSong } from './support/songs.js';
import { audiblePlayers, playbackEpochMs } from './support/sound.js';
import { storedPaths, storedSongs, storedState } from './support/storage.js';

test.use({ hasTouch: true });

const row = (page, title) => page.getByRole('button', { name: title });
const mapped = fileSong({
  sections: [
    ['intro', 0, 2],
    ['cuerpo', 2, 8],
    ['coro', 8, 12],
  ],
});
const presion = linkSong({ id: 'presion', title: 'Presión' });
const cancion = linkSong({
  id: 'cancion',
  title: 'Una canción',
  dance: 'bachata',
});

test('check 11: deleting a song removes its file, its sections and its row', async ({
  page,
}) => {
  await openApp(page, {
    path: '/library',
    songs: [mapped, presion],
    files: clicksFor(mapped),
  });
  await row(page, mapped.title).click();
  await button(page, 'More').click();
  await button(page, 'Delete song').click();
  await button(page, 'Delete').click();

  await expect(row(page, 'Presión')).toBeVisible();
  await expect(row(page, mapped.title)).toBeHidden();
  await expect.poll(() => storedSongs(page)).toEqual([presion]);
  expect(await storedPaths(page)).not.toContain(mapped.fileUri);
});

test('a swipe deletes a song that is playing, after asking, and silences it', async ({
  page,
}) => {
  await openApp(page, { songs: [mapped], files: clicksFor(mapped) });
  await button(page, 'Count along').click();
  await playbackEpochMs(page);
  await button(page, 'Back').click();
  await openTab(page, 'Library');

  const listed = row(page, /^Son del Puerto/);
  await listed.hover();
  const { y } = await listed.boundingBox();
  await page.mouse.down();
  await page.mouse.move(20, y + 30, { steps: 12 });
  await page.mouse.up();
  await button(page, 'Delete').click();
  expect(await storedSongs(page)).toHaveLength(1);
  await button(page.getByRole('alertdialog'), 'Delete').click();
  await expect(text(page, mapped.title)).toHaveCount(0);
  expect(await audiblePlayers(page)).toEqual([]);
});

test('search is blind to case and accents, and the dance narrows it', async ({
  page,
}) => {
  await openApp(page, { path: '/library', songs: [presion, cancion] });
  await page.getByRole('searchbox').fill('presion');
  await expect(row(page, 'Una canción')).toBeHidden();
  await expect(row(page, 'Presión')).toBeVisible();
  await page.getByRole('searchbox').fill('CANCIÓN');
  await expect(row(page, 'Una canción')).toBeVisible();
  await page.getByRole('radio', { name: 'Salsa' }).click();
  await button(page, 'Show all songs').click();
  await expect(row(page, 'Presión')).toBeVisible();
});

test('a long list draws few rows while it is covered, and then catches up', async ({
  page,
}) => {
  const many = range(200).map((number) =>
    linkSong({ id: `son-${number}`, title: `Son ${number}` }),
  );
  await openApp(page, { path: '/library', songs: many });
  await button(page, /^Son 0 /).click();
  await button(page, 'More').click();
  await button(page, 'Edit details').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Guajira');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit map')).toBeVisible();
  expect(await page.getByText(/^Son \d+$/).count()).toBeLessThan(40);

  await button(page, 'Back').click();
  await expect(button(page, /^Guajira/)).toBeVisible();
});

test('details are edited, stay text, and leave the map alone', async ({
  page,
}) => {
  const title = '<b>Son</b> {{title}} $&';
  await openApp(page, { path: '/songs/son', songs: [mapped] });
  await button(page, 'More').click();
  await button(page, 'Edit details').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(` ${title} `);
  await page.getByRole('radio', { name: 'Rumba' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  expect(await storedSongs(page)).toEqual([
    { ...mapped, title, dance: 'rumba' },
  ]);
});

test('screens have addresses, and reload and Back work', async ({ page }) => {
  await openApp(page, { songs: [presion] });
  await openTab(page, 'Library');
  await row(page, 'Presión').click();
  await expect(page).toHaveURL('/songs/presion');
  await page.reload();
  await expect(page).toHaveTitle('Presión · Unocho');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();

  await page.goto('/songs/gone');
  await button(page, 'Go to Library').click();
  await expect(row(page, 'Presión')).toBeVisible();
  await page.goto('/no/such/screen');
  await expect(page.getByRole('heading', { name: 'Unocho' })).toBeVisible();
});

test.describe('on a Spanish device', () => {
  test.use({ locale: 'es-MX' });

  test('the app opens in Spanish, and keeps another choice', async ({
    page,
  }) => {
    await page.goto('/settings');
    await button(page, 'Empezar').click();
    await openTab(page, 'Ajustes');
    await page.getByRole('radio', { name: 'English' }).click();
    await expect
      .poll(() => storedState(page, 'profile'))
      .toMatchObject({ locale: 'en' });
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});
