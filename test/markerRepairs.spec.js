import { mixWav, readWav } from '@unocho/core/audio';
import { steadyBeatMap, timeOfBeat } from '@unocho/core/beats';
import { range } from '@unocho/core/numbers';
import { sectionSpan } from '@unocho/core/songs';
import {
  button,
  expect,
  openApp,
  openTab,
  pickWith,
  test,
  text,
} from './support/app.js';
import { markShortWay, openRepair, saveBeats } from './support/marking.js';
import { clicksFor, fileSong, linkSong } from './support/songs.js';
import {
  audiblePlayers,
  bytesPlayedBy,
  playbackEpochMs,
} from './support/sound.js';
import { tapAt } from './support/taps.js';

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

test(
  'a no to "Still on 1 at the end?" finds the short phrase in a few listens',
  { tag: '@realtime' },
  async ({ page }) => {
    const SLIP = 140;
    const beatMap = steadyBeatMap(210, 500);
    const song = fileSong({ beatMap, durationMs: 90_000 });
    await openSaved(page, song, clicksFor(song));
    await button(page, 'Listen: Still on 1 at the end?').click();
    await button(page, 'No').click();
    for (const [time, answer] of [
      ['0:41', 'No'],
      ['0:20', 'Yes'],
      ['0:29', 'Yes'],
      ['0:34', 'Yes'],
    ]) {
      await expect(text(page, `And here, at ${time}?`)).toBeVisible();
      await button(page, answer).click();
    }
    await expect(text(page, 'It slips between 0:34 and 0:48')).toBeVisible();
    const zeroMs = await playbackEpochMs(page);
    await tapAt(button(page, 'This is 1'), [
      zeroMs + timeOfBeat(beatMap, SLIP),
    ]);
    await expect(text(page, 'starts again at 0:40')).toBeVisible();
    expect((await saveBeats(page)).beatMap).toEqual({
      ...beatMap,
      restarts: [SLIP],
    });
  },
);

test(
  'marking again on 1-3-5-7 offers 2×, and three sections stay on their music',
  { tag: '@realtime' },
  async ({ page }) => {
    const music = steadyBeatMap(180, 500);
    const song = fileSong({
      beatMap: steadyBeatMap(90, timeOfBeat(music, 8)),
      sections: [
        ['intro', 0, 2],
        ['cuerpo', 2, 5],
        ['coro', 6, 9],
      ],
    });
    await openSaved(page, song, clicksFor({ ...song, beatMap: music }));
    await openRepair(page, 'Too much to mend');
    await button(page, 'Play').click();
    await markShortWay(
      page,
      range(80).map((tap) => timeOfBeat(music, tap * 2)),
    );
    await expect(text(page, '90.0')).toBeVisible();
    await expect(text(page, 'That is slow for salsa')).toBeVisible();
    await button(page, '2×').click();

    const marked = await saveBeats(page);
    const secondsOf = (each) =>
      each.sections
        .flatMap((section) => Object.values(sectionSpan(each, section)))
        .map((ms) => Math.floor(ms / 1000));
    expect(marked.bpm).toBe(180);
    expect(secondsOf(marked)).toEqual(secondsOf(song));
  },
);

test(
  'a saved link song is joined on its first 1, and repaired from there',
  { tag: '@realtime' },
  async ({ page }) => {
    await openSaved(page, linkSong({ beatMap: steadyBeatMap(200, 9000) }));
    const firstOneMs = Date.now() + 1000;
    await tapAt(button(page, 'Tap on the first 1'), [firstOneMs]);
    await openRepair(page, 'The beats wander off the music');
    await tapAt(
      button(page, 'Tap every 1'),
      [16, 24, 28, 36, 44].map((beat) => firstOneMs + beat * 300),
    );
    const { firstBeatMs, beatMap } = await saveBeats(page);
    expect(beatMap.restarts).toEqual([28]);
    expect(Math.abs(firstBeatMs - 9000)).toBeLessThan(10);
  },
);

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
