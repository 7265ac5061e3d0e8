import { MAX_SHARED_BYTES } from '@unocho/core/sharing';
import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import {
  button,
  expect,
  openApp,
  pickWith,
  test,
  text,
} from './support/app.js';
import { THREE_SECTIONS } from './support/editor.js';
import { beatsOffCount } from './support/onCount.js';
import { copyOf, makeRecording, wavOf } from './support/recordings.js';
import { fileSong, linkSong } from './support/songs.js';
import { fillDisk, storedSongs } from './support/storage.js';

const V1 = {
  name: 'class.unocho.json',
  bytes: await readFile(
    new URL('fixtures/shared-map-v1.json', import.meta.url),
  ),
};

const importFile = (page, file) => pickWith(button(page, 'Import maps'), file);

const downloadWith = async (control) => {
  const [download] = await Promise.all([
    control.page().waitForEvent('download'),
    control.click(),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
};

const freshLibrary = async (browser) => {
  const page = await browser.newPage();
  await openApp(page, { path: '/library' });
  return page;
};

const mapsIn = async (page) =>
  (await storedSongs(page)).map(({ title, link, beatMap, sections }) => ({
    title,
    link,
    beatMap,
    sections: sections.map(({ id, songId, ...section }) => section),
  }));

// Five counts that Count-Along shows, each with the place of the sound then.
const watchCount = (page, afterMs) =>
  page.getByRole('timer', { name: 'Count' }).evaluate(
    (timer, fromMs) =>
      new Promise((resolve) => {
        const shown = [];
        new MutationObserver(() => {
          const count = Number(timer.textContent);
          const ms = window.audiblePlayers()[0]?.currentTime * 1000;
          if (ms > fromMs && count !== shown.at(-1)?.count)
            shown.push({ count, ms });
          if (shown.length === 5) resolve(shown);
        }).observe(timer, {
          subtree: true,
          childList: true,
          characterData: true,
        });
      }),
    afterMs,
  );

test.use({ hasTouch: true });

test(
  'a teacher shares three songs, and a student counts them on other copies',
  { tag: '@realtime' },
  async ({ page, browser }) => {
    const set = [
      ['Son del Puerto', 180, 300],
      ['Luna de Marzo', 128, -4100],
      ['Calle Sol', 150, 2400],
    ].map(([title, bpm, shiftMs], seed) => {
      const { samples, beats, beatMap, durationMs } = makeRecording({
        seed,
        bpm,
        drift: 0.02,
        durationMs: 30_000,
      });
      const parts = shiftMs > 0 ? [shiftMs, [0]] : [[-shiftMs]];
      return {
        // Like a song from release 1.0, it has no signature yet.
        song: fileSong({
          id: randomUUID(),
          title,
          beatMap,
          durationMs,
          sections: THREE_SECTIONS,
        }),
        wav: wavOf(samples),
        copy: {
          name: `Track ${3 - seed}.wav`,
          bytes: wavOf(copyOf(samples, ...parts)),
        },
        beatsInCopy: beats.map((ms) => ms + shiftMs),
      };
    });
    await openApp(page, {
      path: '/library',
      songs: [...set.map(({ song }) => song), linkSong({ title: 'Private' })],
      files: Object.fromEntries(
        set.map(({ song, wav }) => [song.fileUri, wav]),
      ),
    });
    await button(page, 'Share songs').click();
    for (const { song } of set) {
      await page.getByRole('checkbox', { name: song.title }).click();
    }
    const file = await downloadWith(button(page, 'Share 3 songs'));
    expect(String(file.bytes)).not.toMatch(/install|songs\/|\.wav|Private/);

    const student = await freshLibrary(browser);
    await importFile(student, file);
    await expect(text(student, 'Needs audio')).toHaveCount(3);
    await pickWith(
      button(student, 'Choose the files'),
      ...set.map(({ copy }) => copy).reverse(),
    );
    await expect(text(student, '3 songs have their audio')).toBeVisible();
    await button(student, 'Done').click();
    await importFile(student, file);
    await expect(
      text(student, '3 maps were already in your library.'),
    ).toBeVisible();

    const stored = await storedSongs(student);
    for (const { song, beatsInCopy } of set) {
      const { beatMap } = stored.find(({ id }) => id === song.id);
      expect(beatsOffCount(beatMap, beatsInCopy, { withinMs: 15 })).toEqual([]);
      await student.goto(`/songs/${song.id}`);
      await button(student, 'Count along').click();
      for (const { count, ms } of await watchCount(
        student,
        Math.max(500, beatsInCopy[0]),
      )) {
        const beat = beatsInCopy.findLastIndex((beatMs) => beatMs <= ms + 70);
        expect(count).toBe((beat % 8) + 1);
      }
    }
    await student.close();
  },
);

test('a backup from Settings restores every map, and a link song is ready at once', async ({
  page,
  browser,
}) => {
  await openApp(page, { path: '/library' });
  await importFile(page, V1);
  await expect(text(page, '3 maps imported.')).toBeVisible();
  await page.goto('/settings');
  const backup = await downloadWith(
    page.getByRole('button', { name: 'Export all maps' }),
  );

  const restored = await freshLibrary(browser);
  await importFile(restored, backup);
  await expect(text(restored, '3 maps imported.')).toBeVisible();
  expect(await mapsIn(restored)).toEqual(await mapsIn(page));
  await text(restored, 'Canción del muelle').click();
  await expect(button(restored, 'Open in Spotify')).toBeVisible();
  await restored.close();
});

test('an import asks before it touches a song that is here', async ({
  page,
}) => {
  const songs = [
    linkSong({ id: 'a', title: 'My own map', sections: THREE_SECTIONS }),
    fileSong({ id: 'b', title: 'Luna de Marzo', durationMs: 30_000 }),
  ];
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { path: '/library', songs });
  await importFile(page, V1);
  await expect(button(page, 'Replace mine')).toBeInViewport({ ratio: 1 });
  await expect(text(page, 'Yours: My own map')).toBeVisible();
  await expect(text(page, '180.0 BPM · 3 sections')).toBeVisible();
  await button(page, 'Close').click();
  expect(await storedSongs(page)).toEqual(songs);

  await importFile(page, V1);
  await page.getByRole('button', { name: 'Keep both' }).click();
  await expect(text(page, 'Yours: Luna de Marzo')).toBeVisible();
  await page.getByRole('button', { name: 'Replace mine' }).click();
  await expect(text(page, '3 maps imported.')).toBeVisible();
  expect(await storedSongs(page)).toMatchObject([
    { title: 'Maré baixa' },
    { title: 'Canción del muelle' },
    songs[0],
    {
      id: 'b',
      fileUri: 'songs/b.wav',
      sections: [{ name: 'derecho' }, { name: 'majao' }],
    },
  ]);
});

test('a file that cannot be imported says why, and changes nothing', async ({
  page,
}) => {
  const songs = [fileSong()];
  await openApp(page, { path: '/library', songs });
  const path = test.info().outputPath(V1.name);
  page.on('filechooser', (picker) => picker.setFiles(path));
  const refuses = async (bytes, cause) => {
    await writeFile(path, bytes);
    await button(page, 'Import maps').click();
    await expect(text(page, cause)).toBeVisible();
    await button(page, 'Close').click();
  };
  await refuses(
    String(V1.bytes).replace('kizomba', 'tango'),
    'Song 3 in “class.unocho.json” is not for a dance',
  );
  await refuses(
    Buffer.alloc(MAX_SHARED_BYTES + 1),
    'larger than the limit of 32 MB',
  );
  await fillDisk(page, /songs/);
  await refuses(V1.bytes, 'The maps could not be saved');
  await expect(text(page, 'Canción del muelle')).toBeHidden();
  expect(await storedSongs(page)).toEqual(songs);
});
