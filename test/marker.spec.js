import { encodeWav } from '@unocho/core/audio';
import { range } from '@unocho/core/numbers';
import { mapStateOf } from '@unocho/core/songs';
import { readFileSync } from 'node:fs';
import {
  button,
  expect,
  openApp,
  pickWith,
  test,
  text,
} from './support/app.js';
import { makeSong } from './support/madeSong.js';
import {
  holdDecoding,
  markShortWay,
  offCount,
  onesOf,
  saveBeats,
  tapOnMusic,
} from './support/marking.js';
import { sharedPath, withoutShared } from './support/shared.js';
import { clicksFor, fileSong } from './support/songs.js';
import { playbackEpochMs } from './support/sound.js';
import { storedSongs, storedText } from './support/storage.js';
import { tapEvenly } from './support/taps.js';

test.use({ hasTouch: true });

const openMarker = async (page, { audio } = {}) => {
  const song = fileSong({
    beatMap: null,
    durationMs: audio?.durationMs ?? 60_000,
  });
  const files = audio
    ? { [song.fileUri]: encodeWav({ ...audio, channels: [audio.samples] }) }
    : clicksFor(song);
  await openApp(page, { path: '/library', songs: [song], files });
  await button(page, 'Add map').click();
};

test(
  'check 2: sixteen taps 500 ms apart and a 1 show 120.0, and the beats are marked',
  { tag: '@realtime' },
  async ({ page }) => {
    await openMarker(page);
    const beats = range(119).map((beat) => 500 + beat * 500);
    await tapOnMusic(button(page, 'Tap every beat'), beats, { taps: 16 });
    await expect(text(page, '16 taps · steady')).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
    await tapOnMusic(button(page, 'This is 1'), onesOf(beats));
    // A finger that goes on keeping time leaves the 1 where it is.
    await tapOnMusic(button(page, 'Tap every beat'), beats, { taps: 2 });
    await expect(text(page, '120.0')).toBeVisible();

    const song = await saveBeats(page);
    expect([song.bpm, mapStateOf(song)]).toEqual([120, 'beatsMarked']);
    expect(offCount(song, beats)).toEqual([]);
    await button(page, 'Back').click();
    await expect(text(page, '120 BPM · beats marked')).toBeVisible();
  },
);

test(
  'check 3: taps 1200 ms apart disable Save with "Tempo must be 60–220"',
  { tag: '@realtime' },
  async ({ page }) => {
    await openMarker(page);
    await playbackEpochMs(page);
    await tapEvenly(button(page, 'Tap every beat'), { taps: 8, gapMs: 1200 });
    await button(page, 'This is 1').click();
    await expect(text(page, '50.0')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveText('Tempo must be 60–220');
    await expect(button(page, 'Save')).toBeDisabled();

    await button(page, '2×').click();
    await expect(text(page, '100.0')).toBeVisible();
    await expect(button(page, 'Save')).toBeEnabled();
  },
);

test(
  'a hasty double Save waits for the follower, and saves a drifting song once',
  { tag: '@realtime' },
  async ({ page }) => {
    const audio = makeSong({ durationMs: 120_000, drift: 0.04, looseMs: 5 });
    const catchUp = await holdDecoding(page);
    await openMarker(page, { audio });
    await markShortWay(page, audio.beats);
    await button(page, 'Save').dblclick();
    await expect(
      page.getByRole('progressbar', { name: /Following/ }),
    ).toBeVisible();
    expect((await storedSongs(page))[0].beatMap).toBeNull();

    await catchUp();
    await expect(button(page, 'Count along')).toBeVisible();
    expect(offCount((await storedSongs(page))[0], audio.beats)).toEqual([]);
    // The two files are written in turn: the map once, and then its signature.
    await expect
      .poll(async () => (await storedSongs(page))[0].signature)
      .toBeTruthy();
    expect(JSON.parse(await storedText(page, 'songs.b.json')).sequence).toBe(2);
  },
);

test(
  'salsa-live.mp3 is on count in its last ten seconds',
  { tag: '@realtime' },
  async ({ page }) => {
    test.skip(...withoutShared('bench/cases/file'));
    const read = (name) => readFileSync(sharedPath('bench/cases/file', name));
    const { beats, counts } = JSON.parse(read('salsa-live.json'));
    await openApp(page, { path: '/add' });
    await pickWith(page.getByRole('button', { name: 'Choose a file' }), {
      name: 'salsa-live.mp3',
      bytes: read('salsa-live.mp3'),
    });
    await expect(page.getByLabel('Title')).not.toBeEmpty();
    await button(page, 'Save and mark the beats').click();
    await markShortWay(page, beats, 16);

    const song = await saveBeats(page);
    const last = beats.findIndex((ms) => ms > beats.at(-1) - 10_000);
    expect(offCount(song, beats.slice(last), counts.slice(last))).toEqual([]);
  },
);

test(
  'the pad stays put and in view, whatever the screen has to say',
  { tag: '@realtime' },
  async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const catchUp = await holdDecoding(page);
    await openMarker(page, { audio: makeSong() });
    await playbackEpochMs(page);
    const pad = button(page, 'Tap every beat');
    const box = await pad.boundingBox();
    const expectInPlaceWith = async (words) => {
      await expect(text(page, words)).toBeInViewport({ ratio: 1 });
      expect(await pad.boundingBox()).toEqual(box);
    };
    await catchUp();
    await expectInPlaceWith('Hear it');
    await tapEvenly(pad, { taps: 8, gapMs: 200 });
    await expectInPlaceWith('Tempo must be 60–220');
    await expectInPlaceWith('That is fast for salsa');
  },
);

test('the space bar taps, and leaving with taps asks first', async ({
  page,
}) => {
  await openMarker(page);
  await playbackEpochMs(page);
  for (const key of ['Space', 'Space']) {
    await page.keyboard.press(key, { delay: 300 });
  }
  await expect(text(page, '2 of 8 taps')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep working').click();
  await expect(text(page, '2 of 8 taps')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Add map')).toBeVisible();
});
