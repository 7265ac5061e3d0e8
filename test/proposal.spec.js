import { positionAt } from '@unocho/core/beats';
import { mapStateOf } from '@unocho/core/songs';
import { readFileSync } from 'node:fs';
import { AUDIO, BEATS } from './scenes/content.js';
import {
  button,
  expect,
  openApp,
  pickWith,
  test,
  text,
} from './support/app.js';
import { offCount, onesOf, saveBeats, tapOnMusic } from './support/marking.js';
import { sharedPath, withoutShared } from './support/shared.js';
import { audiblePlayers } from './support/sound.js';
import { storedState } from './support/storage.js';
import { slideTo } from './support/taps.js';

test.use({ hasTouch: true });

const STARTER = { name: 'Son.m4a', bytes: AUDIO };

const addSong = async (page, file) => {
  await openApp(page, { path: '/add' });
  await pickWith(page.getByRole('button', { name: 'Choose a file' }), file);
  await expect(page.getByLabel('Title')).not.toBeEmpty();
  await button(page, 'Save and mark the beats').click();
  await expect(button(page, 'Hear it')).toBeVisible({ timeout: 60_000 });
};

const shareOnCount = (song, beats, counts) =>
  1 - offCount(song, beats, counts).length / beats.length;

test('a dancer who never taps adds a song, hears it, saves, and counts along to its end', async ({
  page,
}) => {
  await addSong(page, STARTER);
  await button(page, 'Hear it').click();
  await expect(button(page, 'Sound of the count: Voice')).toBeEnabled();
  await button(page, 'Speed: 100%').click();
  await expect.poll(() => audiblePlayers(page)).toMatchObject([{ rate: 0.75 }]);
  const song = await saveBeats(page);
  expect(mapStateOf(song)).toBe('mapped');
  expect(song.oneStatus).toMatch(/^(un)?sure$/);
  expect(shareOnCount(song, BEATS)).toBeGreaterThan(0.95);

  await button(page, 'Count along').click();
  await button(page, 'Pause').waitFor();
  const nearEndMs = song.durationMs - 5000;
  const place = page.getByRole('slider', { name: 'Place in the song' });
  await slideTo(place, nearEndMs / song.durationMs);
  const { name } = positionAt(song, nearEndMs).section;
  await expect(text(page, new RegExp(`^${name}$`)).first()).toBeVisible();
  await expect.poll(() => audiblePlayers(page)).toEqual([]);
});

test('live-salsa-cupido.mp3 is mapped with no taps', async ({ page }) => {
  test.skip(...withoutShared('bench/cases/songs'));
  const read = (type) =>
    readFileSync(sharedPath('bench/cases/songs', `live-salsa-cupido.${type}`));
  const { beats, counts } = JSON.parse(read('json'));
  await addSong(page, { name: 'Cupido.mp3', bytes: read('mp3') });
  await button(page, 'Hear it').click();
  const song = await saveBeats(page);
  expect(mapStateOf(song)).toBe('mapped');
  // How often 1 is told from 5 is the benchmark's to say.
  const swapped = counts.map((count) => ((count + 3) % 8) + 1);
  const onCount = shareOnCount(song, beats, counts);
  expect(onCount).toBeGreaterThan(0.5);
  expect(onCount + shareOnCount(song, beats, swapped)).toBeGreaterThan(0.95);
});

test(
  'a late tapper who presses on the 8 is told, takes Unocho’s 1, and keeps the delay',
  { tag: '@realtime' },
  async ({ page }) => {
    const late = BEATS.map((ms) => ms + 150);
    await addSong(page, STARTER);
    await slideTo(page.getByRole('slider'), 0.3);
    await tapOnMusic(button(page, 'Tap every beat'), late, { taps: 12 });
    await tapOnMusic(button(page, 'This is 1'), onesOf(late.slice(7)));
    await expect(text(page, 'Unocho hears another 1')).toBeVisible();
    await expect(button(page, 'Save')).toBeEnabled();

    await button(page, 'Hear it').click();
    await expect(page.getByRole('radio', { name: 'My 1' })).toBeChecked();
    await page.getByRole('radio', { name: 'Unocho’s 1' }).click();
    await button(page, 'Keep as my delay').click();
    await expect(button(page, 'Keep as my delay')).toBeHidden();
    expect(shareOnCount(await saveBeats(page), BEATS)).toBeGreaterThan(0.95);
    const { latencyMs } = await storedState(page, 'profile');
    expect(Math.abs(latencyMs - 135)).toBeLessThan(40);
  },
);
