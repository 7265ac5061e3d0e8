import { beatMsOf } from '@unocho/core/beats';
import { button, expect, openApp, test, text } from './support/app.js';
import { strokesPlayed } from './support/rounds.js';
import { audiblePlayers, playbackEpochMs } from './support/sound.js';

test.use({ hasTouch: true });

const BEAT_MS = beatMsOf(180);

const choose = (page, name) =>
  page.getByRole('radio', { name, exact: true }).click();
const solo = (page, part) =>
  page.getByRole('checkbox', { name: `Solo: ${part}` }).click();

// The counts on which the file that is playing strikes, in its first eight.
const heardStrokes = async (page) => {
  const options = { untilMs: 7.75 * BEAT_MS, level: 0.02, quietMs: 100 };
  return (await strokesPlayed(page, options)).map(
    (ms) => 1 + Math.round((2 * ms) / BEAT_MS) / 2,
  );
};

const expectStrokes = (page, counts) =>
  expect(async () => expect(await heardStrokes(page)).toEqual(counts)).toPass({
    timeout: 30_000,
  });

test('check 9: a soloed clave switched from 2-3 to 3-2 opens with three strokes', async ({
  page,
}) => {
  await openApp(page, { path: '/train/lab' });
  await solo(page, 'Clave');
  await button(page, 'Play').click();
  await expectStrokes(page, [2, 3, 5, 6.5, 8]);

  const switchedAtMs = Date.now();
  await choose(page, '3-2');
  await expectStrokes(page, [1, 2.5, 4, 6, 7]);
  // The new file began at its first bar, and not at the old one's place.
  expect(await playbackEpochMs(page)).toBeGreaterThan(switchedAtMs - 50);

  await choose(page, 'Rumba');
  await expectStrokes(page, [1, 2.5, 4.5, 6, 7]);
  expect(await audiblePlayers(page)).toHaveLength(1);
  await button(page, 'Back').click();
  await expect.poll(() => audiblePlayers(page)).toEqual([]);
});

test('a preset is saved, loaded after a reload, and deleted', async ({
  page,
}) => {
  await openApp(page, { path: '/train/lab' });
  await button(page, 'Salsa').click();
  await button(page, 'Bachata').click();
  await page.getByRole('switch', { name: 'Bass' }).click();
  await page.getByRole('slider').press('ArrowRight');
  await choose(page, '1–4');
  await button(page, 'Presets').click();
  await page.getByRole('textbox').fill('Tuesday class');
  await button(page, 'Save preset').click();
  await expect(text(page, 'Saved as “Tuesday class”')).toBeVisible();

  await page.reload();
  await button(page, 'Presets').click();
  await page.getByRole('button', { name: /^Tuesday class/ }).click();
  await expect(page.getByRole('switch', { name: 'Güira' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Bass' })).not.toBeChecked();
  await expect(page.getByRole('radio', { name: '1–4' })).toBeChecked();
  await expect(text(page, '129 BPM')).toBeVisible();

  await button(page, 'Presets').click();
  await button(page, 'Delete Tuesday class').click();
  await button(page, 'Delete').click();
  await button(page, 'Presets').click();
  await expect(page.getByRole('dialog')).not.toContainText('Tuesday class');
});
