import { mixWav, readWav } from '@unocho/core/audio';
import {
  button,
  expect,
  openApp,
  openTab,
  pickWith,
  test,
  text,
} from './support/app.js';
import { openRepair, saveBeats } from './support/marking.js';
import { clicksFor, fileSong } from './support/songs.js';
import { audiblePlayers, bytesPlayedBy } from './support/sound.js';

const openSaved = (page, song, files) =>
  openApp(page, { path: '/songs/son/beats', songs: [song], files });

// Which of the first eight beats has the loudest click, in what is playing.
const accentedMs = async (page) => {
  const [player] = await audiblePlayers(page);
  // A file that has just been handed over is gone.
  const bytes = player && (await bytesPlayedBy(page, player).catch(() => null));
  if (!bytes) return null;
  const { samples, sampleRate, channelCount } = readWav(bytes);
  const perMs = (sampleRate * channelCount) / 1000;
  const opening = samples.subarray(250 * perMs, 4250 * perMs);
  const loudest = opening.indexOf(opening.reduce((a, b) => Math.max(a, b)));
  return Math.floor((250 + loudest / perMs) / 10) * 10;
};

test('the dancer hears the 1 move a beat at a time', async ({ page }) => {
  const song = fileSong({ dance: 'bachata', durationMs: 40_000 });
  await openSaved(page, song, { [song.fileUri]: mixWav([], song.durationMs) });
  await openTab(page, 'Find the 1');
  await expect(text(page, 'The low bongó is on 4 and 8')).toBeVisible();
  await button(page, 'Play').click();
  await expect.poll(() => accentedMs(page)).toBe(500);
  await button(page, 'A beat later').click();
  await expect.poll(() => accentedMs(page)).toBe(1000);
  expect((await saveBeats(page)).firstBeatMs).toBe(1000);
});

test('a 1 placed off the grid can be pinned there', async ({ page }) => {
  const song = fileSong();
  await openSaved(page, song, clicksFor(song));
  await openRepair(page, 'One 1 is early or late');
  // The strip runs from 2.6 beats before the 1 to 6.6 after it.
  const strip = page.getByRole('slider', { name: 'The beats around here' });
  const { width } = await strip.boundingBox();
  await strip.click({ position: { x: (width * (1300 + 120)) / 4600, y: 60 } });
  await button(page, 'This is 1').click();
  await button(page, 'Pin it there').click();
  const { firstBeatMs } = await saveBeats(page);
  expect(Math.abs(firstBeatMs - 620)).toBeLessThan(15);
});

test('a missing file offers re-import, and marking carries on', async ({
  page,
}) => {
  const song = fileSong({ beatMap: null });
  await openSaved(page, song);
  const [bytes] = Object.values(clicksFor(song));
  await pickWith(button(page, 'Re-import'), { name: 'son.wav', bytes });
  await expect(button(page, 'Tap every beat')).toBeEnabled();
  await expect(button(page, 'Hear it')).toBeVisible();
});
