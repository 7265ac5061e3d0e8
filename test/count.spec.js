import { steadyBeatMap } from '@unocho/core/beats';
import { button, expect, openApp, openTab, test, text } from './support/app.js';
import { clicksFor, fileSong, silentMp3 } from './support/songs.js';
import {
  audiblePlayers,
  bytesPlayedBy,
  playbackEpochMs,
} from './support/sound.js';
import { storedSongs } from './support/storage.js';
import { tapAt } from './support/taps.js';

test.use({ hasTouch: true });

// A beat is 500 ms and an eight 4 s, from a first 1 at 0.5 s.
const sections = [
  ['intro', 0, 2],
  ['presión', 4, 6],
  ['mambo', 6, 7],
];

const count = (page) => page.getByRole('timer', { name: 'Count' });
const timeline = (page) =>
  page.getByRole('slider', { name: 'Place in the song' });
const option = (page, name) => page.getByRole('checkbox', { name });

const openSong = (page, song, path = '/songs/son') =>
  openApp(page, {
    path,
    songs: [song],
    files: song.fileUri && clicksFor(song),
  });

const countAlong = async (page, song) => {
  await openSong(page, song);
  await button(page, 'Count along').click();
};

const pressTimeline = async (page, share) => {
  const { width, height } = await timeline(page).boundingBox();
  await timeline(page).click({ position: { x: width * share, y: height / 2 } });
};

const pauseAtEight = async (page, eight) => {
  await button(page, 'Pause').click();
  await pressTimeline(page, 0.004);
  for (let step = 0; step <= eight; step++)
    await timeline(page).press('ArrowRight');
};

test(
  'check 5: at count 2, a section named "presión" at 4–6 is next in 16 counts',
  { tag: '@realtime' },
  async ({ page }) => {
    await countAlong(page, fileSong({ sections }));
    await page.waitForFunction(() =>
      document.body.textContent.includes('next: presión in 16 counts'),
    );
    expect((await audiblePlayers(page))[0].positionMs).toBeGreaterThan(8450);

    await pauseAtEight(page, 2);
    await expect(text(page, 'next: presión in 16 counts')).toBeVisible();
    await expect(count(page)).toHaveText('1');
  },
);

test('it warns of a short phrase an eight ahead, clear of the number on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const beatMap = { ...steadyBeatMap(120, 500), restarts: [20] };
  await countAlong(page, fileSong({ beatMap }));
  await pauseAtEight(page, 1);
  await expect(text(page, 'Short phrase next: 4 counts')).toBeVisible();
  await timeline(page).press('ArrowRight');
  const warning = await text(page, 'Only to 4, then back to 1').boundingBox();
  expect(warning.y + warning.height).toBeLessThan(
    (await count(page).boundingBox()).y,
  );
});

test('a seek to 3:00 in a VBR mp3 plays its decoded copy from there', async ({
  page,
}) => {
  // 24 ms frames: 100 s at 128 kbit/s, then 100 s at 32, with no header to say so.
  const thin = Buffer.alloc(96);
  thin.set([0xff, 0xfb, 0x14, 0x00]);
  const frames = 4167;
  const mp3 = Buffer.concat([
    silentMp3(384 * frames),
    ...Array(frames).fill(thin),
  ]);
  const song = fileSong({ fileUri: 'songs/son.mp3', durationMs: 48 * frames });
  await openApp(page, {
    path: '/songs/son',
    songs: [song],
    files: { [song.fileUri]: mp3 },
  });
  await button(page, 'Count along').click();
  await button(page, 'Pause').click({ timeout: 60_000 });
  await pressTimeline(page, 180_750 / song.durationMs);
  const shown = Number(await count(page).textContent());

  await button(page, 'Play').click();
  await playbackEpochMs(page);
  const fromMs = await page.evaluate(() => {
    const [{ played }] = window.audiblePlayers();
    return played.start(played.length - 1) * 1000;
  });
  expect(Math.abs(fromMs - 180_750)).toBeLessThan(1000);
  expect(shown).toBe((Math.floor((fromMs - 500) / 500) % 8) + 1);
  const head = await bytesPlayedBy(page, (await audiblePlayers(page))[0], 4);
  expect(Buffer.from(head).toString()).toBe('RIFF');
});

test(
  'four eights loop at 75% with the voice',
  { tag: '@realtime' },
  async ({ page }) => {
    await countAlong(page, fileSong({ beatMap: steadyBeatMap(220, 500) }));
    await pauseAtEight(page, 6);
    await page.getByRole('radio', { name: 'loop the last 4 eights' }).click();
    await button(page, 'Speed: 100%').click();
    await page.getByRole('radio', { name: '75%' }).click();
    await button(page, 'Close').click();
    await button(page, 'Practice options').click();
    await page.getByRole('radio', { name: '1-2-3 5-6-7' }).click();
    await button(page, 'Close').click();
    await expect(option(page, 'Voice')).toBeChecked();

    await button(page, 'Play').click();
    for (const eight of [7, 4, 5, 6, 7, 4])
      await expect(text(page, `Eight ${eight}`)).toBeVisible();
    const rates = async () =>
      (await audiblePlayers(page))
        .map(({ rate }) => Math.round(rate * 4) / 4)
        .sort();
    await expect.poll(rates).toEqual([0.75, 1]);
    await expect(button(page, 'Re-sync on the 1')).toBeInViewport();
    await expect(button(page, 'Nudge: more')).toBeInViewport();
  },
);

test(
  'a re-sync moves the 1 to the tapped beat, and can be kept',
  { tag: '@realtime' },
  async ({ page }) => {
    await countAlong(page, fileSong({ sections }));
    const epochMs = await playbackEpochMs(page);
    const eights = Math.ceil((Date.now() - epochMs - 1500) / 4000);
    await tapAt(button(page, 'Re-sync on the 1'), [
      epochMs + eights * 4000 + 2460,
    ]);
    await button(page, 'Keep').click();
    await page.getByRole('button', { name: /For the whole song/ }).click();
    await expect
      .poll(() => storedSongs(page))
      .toMatchObject([{ firstBeatMs: 2500 }]);
  },
);

test('leaving docks a player that keeps counting', async ({ page }) => {
  await countAlong(page, fileSong({ sections }));
  await button(page, 'Nudge: more').click();
  await button(page, 'Back').click();
  const dock = page.getByRole('region', { name: 'Now counting' });
  await expect(dock).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Library');
  await expect(dock).not.toHaveText(await dock.textContent());

  await button(page, 'Open the count of Son del Puerto').click();
  await expect(text(page, '+10 ms')).toBeVisible();
  await expect(dock).toBeHidden();
  await button(page, 'Back').click();
  await button(page, 'Stop counting').click();
  await expect(dock).toBeHidden();
  expect(await audiblePlayers(page)).toEqual([]);
});

test(
  'a song can be played again, and with Keep playing another follows untouched',
  { tag: '@realtime' },
  async ({ page }) => {
    const songs = ['Uno', 'Dos'].map((title) =>
      fileSong({ id: title, title, dance: 'bachata', durationMs: 3000 }),
    );
    const files = Object.assign(...songs.map(clicksFor));
    await openApp(page, { path: '/songs/Uno', songs, files });
    await button(page, 'Count along').click();
    await expect(text(page, 'That’s the song')).toBeVisible();
    await page.getByRole('switch', { name: 'Keep playing' }).click();
    await button(page, 'Again').click();

    for (const { title } of songs) {
      await expect(page.getByRole('heading', { name: title })).toBeVisible();
      await expect(text(page, 'Eight 1')).toBeVisible();
      expect(await audiblePlayers(page)).toHaveLength(1);
      await expect(text(page, /Up next, in \d/)).toBeVisible();
    }
    await expect(page).toHaveURL(/Dos\/count$/);
  },
);

test('a missing file still lets the song be counted in a music app', async ({
  page,
}) => {
  await openApp(page, { path: '/songs/son/count', songs: [fileSong()] });
  await button(page, 'Count with your music app instead').click();
  await page.getByRole('button', { name: /tap when you hear the 1/ }).click();
  await expect(count(page)).toHaveText(/[1-8]/);
});
