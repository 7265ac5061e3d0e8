import { steadyBeatMap, timeOfEight } from '@unocho/core/beats';
import { mapStateOf } from '@unocho/core/songs';
import { button, expect, test } from './support/app.js';
import { band, openEditor, saveMap, THREE_SECTIONS } from './support/editor.js';
import { fileSong, linkSong } from './support/songs.js';
import { fillDisk, storedSongs } from './support/storage.js';

test.use({ hasTouch: true });

const chip = (page, name) => page.getByRole('radio', { name, exact: true });
const nameField = (page) => page.getByRole('textbox', { name: 'Section name' });

// Six seconds an eight leave a busy machine time to press within the right one.
const SLOW = steadyBeatMap(80, 300);

test('check 4: sections at 0–4 and 3–8 are highlighted, and block Save', async ({
  page,
}) => {
  await openEditor(page, fileSong());
  await button(page, 'Add section').click();
  await button(page, 'Add section').click();
  await expect(button(page, 'Save map')).toBeEnabled();
  await button(page, 'Start: less').click();

  await expect(band(page, 'intro', 0, 4)).toBeVisible();
  await expect(band(page, 'cuerpo', 3, 8)).toBeVisible();
  const highlight = page.getByRole('img', { name: 'Overlap, eights 3 to 4' });
  await expect(highlight).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(
    '“intro” and “cuerpo” overlap from 3 to 4',
  );
  await expect(button(page, 'Save map')).toBeDisabled();
  const inView = [
    page.getByRole('alert'),
    button(page, 'Trim intro'),
    button(page, 'Start: more'),
  ];
  for (const part of inView) await expect(part).toBeInViewport({ ratio: 1 });

  await button(page, 'Trim intro').click();
  await expect(highlight).toBeHidden();
  expect(await saveMap(page)).toBe('intro 0-3, cuerpo 3-8');
});

test('one listen maps a whole song', { tag: '@realtime' }, async ({ page }) => {
  await openEditor(
    page,
    fileSong({ dance: 'bachata', beatMap: SLOW, durationMs: 30_000 }),
  );
  await button(page, 'Play').click();
  for (const [eight, lateMs, name] of [
    [1, -1500, 'derecho'],
    [3, 100, 'majao'],
    [4, -1000, 'outro'],
  ]) {
    await page.waitForFunction(
      (ms) => window.audiblePlayers()[0]?.currentTime * 1000 >= ms,
      timeOfEight(SLOW, eight) + lateMs,
    );
    await button(page, 'New section from here').click();
    await chip(page, name).click();
  }
  expect(await saveMap(page)).toBe(
    'intro 0-1, derecho 1-3, majao 3-4, outro 4-5',
  );
});

test('a typed name is never lost', async ({ page }) => {
  await openEditor(page, linkSong({ sections: THREE_SECTIONS }));
  await chip(page, 'Own name').click();
  await expect(nameField(page)).toBeFocused();
  await page.keyboard.type('coro final');
  await button(page, 'Next section').click();
  await chip(page, 'Own name').click();
  await nameField(page).pressSequentially('presión');

  await button(page, 'Undo').click();
  await expect(band(page, 'cuerpo', 4, 8)).toBeVisible();
  await button(page, 'Next section').click();
  await button(page, 'Redo').click();
  await expect(chip(page, 'presión')).toBeChecked();
  await chip(page, 'Own name').click();
  await expect(nameField(page)).toHaveValue('presión');

  await chip(page, 'mambo').click();
  await chip(page, 'presión').click();
  await button(page, 'Next section').click();
  await chip(page, 'Own name').click();
  await nameField(page).fill(' <b>{{name}} 💃 ');
  expect(await saveMap(page)).toBe(
    'coro final 0-4, presión 4-8, <b>{{name}} 💃 8-12',
  );
});

test('a name of no characters, or of 25, is explained and blocks Save', async ({
  page,
}) => {
  await openEditor(page, linkSong({ sections: THREE_SECTIONS }));
  await chip(page, 'Own name').click();
  await nameField(page).fill('x'.repeat(25));
  await expect(page.getByRole('alert')).toHaveText(
    'Use 24 characters or fewer.',
  );
  await expect(button(page, 'Save map')).toBeDisabled();

  await nameField(page).clear();
  await button(page, 'Next section').click();
  await expect(page.getByRole('alert')).toContainText(
    'The section at 0:00 needs a name.',
  );
  await expect(button(page, 'Save map')).toBeDisabled();
  await button(page, 'Show it').click();
  await nameField(page).fill('x'.repeat(24));
  await expect(button(page, 'Save map')).toBeEnabled();
});

test('unsaved work outlasts Back and a full disk', async ({ page }) => {
  await openEditor(page, linkSong());
  await button(page, 'Add section').click();
  await button(page, 'Back').click();
  await button(page, 'Keep working').click();

  await fillDisk(page, /songs/);
  await button(page, 'Save map').click();
  await expect(page.getByRole('alert')).toHaveText([/^The map /]);
  await fillDisk(page, null);
  expect(await saveMap(page)).toBe('intro 0-4');
});

test('deleting every section returns the song to beatsMarked, and Save leaves once', async ({
  page,
}) => {
  await openEditor(page, linkSong({ sections: THREE_SECTIONS }));
  for (const section of THREE_SECTIONS) {
    await button(page, 'Delete section').click();
    await expect(band(page, ...section)).toBeHidden();
  }
  await button(page, 'Save map').dblclick();
  await expect(page.getByText('No sections yet')).toBeVisible();
  expect((await storedSongs(page)).map(mapStateOf)).toEqual(['beatsMarked']);
  await expect(page).toHaveURL(/songs\/son$/);
});
