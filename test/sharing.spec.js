import { MAX_SHARED_BYTES } from '@unocho/core/sharing';
import { readFile } from 'node:fs/promises';
import {
  button,
  expect,
  openApp,
  pickWith,
  test,
  text,
} from './support/app.js';
import { THREE_SECTIONS } from './support/editor.js';
import { clicksFor, fileSong, linkSong } from './support/songs.js';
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

test('a shared map opens in a fresh profile, and asks for its audio', async ({
  page,
  browser,
}) => {
  const song = fileSong({ sections: THREE_SECTIONS });
  const files = clicksFor(song);
  await openApp(page, { path: '/songs/son', songs: [song], files });
  await button(page, 'Share map').click();
  const file = await downloadWith(button(page, 'Share the file'));
  expect(file.name).toBe('Son-del-Puerto.unocho.json');
  expect(String(file.bytes)).not.toMatch(/install|songs\/|wav/);

  const student = await freshLibrary(browser);
  await importFile(student, file);
  await pickWith(button(student, 'Choose the audio'), {
    name: 'son.wav',
    bytes: files[song.fileUri],
  });
  await expect(button(student, 'Choose the audio')).toBeHidden();
  expect(await mapsIn(student)).toEqual(await mapsIn(page));
  await button(student, 'Count along').click();
  await expect(text(student, /next: cuerpo/).first()).toBeVisible();

  await student.goto('/library');
  await importFile(student, file);
  await expect(
    text(student, '1 map was already in your library.'),
  ).toBeVisible();
  expect(await storedSongs(student)).toMatchObject([{ downloaded: true }]);
  await student.close();
});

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
    fileSong({ id: 'b', title: 'Luna de Marzo' }),
  ];
  await openApp(page, { path: '/library', songs });
  await importFile(page, V1);
  await expect(text(page, 'Yours: My own map')).toBeVisible();
  await expect(text(page, '180.0 BPM · 3 sections')).toBeVisible();
  await button(page, 'Close').click();
  expect(await storedSongs(page)).toEqual(songs);

  await importFile(page, V1);
  await page.getByRole('button', { name: 'Keep both' }).click();
  await expect(
    text(page, /made for 0:30 of audio and yours lasts 1:00/),
  ).toBeVisible();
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
  const refuses = async (bytes, cause) => {
    await importFile(page, { ...V1, bytes });
    await expect(text(page, cause)).toBeVisible();
    await button(page, 'Close').click();
  };
  await refuses(V1.bytes.subarray(0, 900), 'is damaged or cut short');
  await refuses(
    String(V1.bytes).replace('kizomba', 'tango'),
    'Song 3 in “class.unocho.json” is not for a dance',
  );
  await refuses(
    '{"format":"unocho-map","version":2}',
    'comes from a newer Unocho',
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
