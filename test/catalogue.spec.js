import { button, expect, openApp, openTab, text } from './support/app.js';
import { playbackEpochMs, watchPlayers } from './support/sound.js';
import { fillDisk, storedPaths, storedState } from './support/storage.js';
import { test } from './support/withCatalogue.js';

const row = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) });
const downloadButton = (page) => button(page, 'Download “Tambora”');
const GREYED = /Not available offline/;

const audioPaths = async (page) =>
  (await storedPaths(page)).filter((path) => path.startsWith('catalogue/'));

const entriesIn = async (page, store) =>
  (await storedState(page, store))?.entries ?? [];

const openLibrary = async (page) => {
  await openApp(page, { path: '/library' });
  await expect.poll(() => entriesIn(page, 'catalogue')).toHaveLength(3);
};

const downloadTambora = async (page) => {
  await downloadButton(page).click();
  await expect.poll(() => entriesIn(page, 'downloads')).toHaveLength(1);
};

const expectNothingDownloaded = async (page) => {
  expect(await audioPaths(page)).toEqual([]);
  expect(await entriesIn(page, 'downloads')).toEqual([]);
};

const expectCounting = async (page) => {
  await playbackEpochMs(page);
  await expect(page.getByRole('timer')).toHaveText(/[2-8]/);
};

test.use({ hasTouch: true });

test('a newcomer counts a song of their dance in one press', async ({
  page,
}) => {
  await openApp(page, { profile: { danceFocus: ['merengue'] } });
  await expect(text(page, 'Tambora')).toBeVisible();
  await button(page, 'Count along').click();
  await expectCounting(page);
  expect(await audioPaths(page)).toEqual([expect.stringMatching(/tambora/)]);
});

test('a first launch with no catalogue has a song to count', async ({
  page,
  server,
}) => {
  Object.assign(server.faults, { manifest: 'silent', audio: 'silent' });
  await watchPlayers(page);
  await page.goto('/');
  await button(page, 'Get started').click();
  await button(page, 'Count along').click();
  await expectCounting(page);
});

test('a download shows its progress, and can be cancelled, finished and removed', async ({
  page,
  server,
}) => {
  server.faults.audio = 'stalled';
  await openLibrary(page);
  await downloadButton(page).click();
  await expect(page.getByRole('progressbar')).toHaveAttribute(
    'aria-valuenow',
    '50',
  );
  await button(page, 'Cancel the download of “Tambora”').click();
  await expectNothingDownloaded(page);

  server.faults.audio = null;
  await downloadTambora(page);
  await row(page, 'Tambora').click();
  await button(page, 'Remove download').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Download')).toBeVisible();
  await expect(() => expectNothingDownloaded(page)).toPass();
});

test('a locked song leads to the Store, and any other to a music app', async ({
  page,
}) => {
  await openLibrary(page);
  await expect(row(page, 'Maré')).toHaveAccessibleName(/Premium, locked/);
  await row(page, 'Maré').click();
  await expect(page).toHaveURL(/\/store$/);
  for (const id of ['solar', 'tambora']) {
    await page.goto(`/songs/${id}`);
    await button(page, 'Play in your music app').click();
    await expect(text(page, /tap when you hear the 1/)).toBeVisible();
  }
  await page.goto('/songs/mare/count');
  await expect(button(page, 'See the Store')).toBeVisible();
  await expectNothingDownloaded(page);
});

for (const [fault, notice] of [
  ['silent', /taking too long/],
  ['refusing', /not taking requests/],
  ['nonsense', /could not be read/],
  ['dropped', /out of reach/],
]) {
  test(`the cached manifest holds when the answer is ${fault}`, async ({
    page,
    server,
  }) => {
    await openLibrary(page);
    server.faults.manifest = fault;
    await page.clock.install();
    await Promise.all([page.waitForRequest(/manifest\.json/), page.reload()]);
    await expect(row(page, 'Tambora')).toBeVisible();
    if (fault === 'silent') await page.clock.fastForward(10_000);
    await expect(text(page, notice)).toBeVisible();
    await expect(row(page, 'Tambora')).toHaveAccessibleName(GREYED);
    await expect(row(page, 'Calle Ocho')).not.toHaveAccessibleName(GREYED);

    server.faults.manifest = null;
    await button(page, 'Try again').click();
    await expect(downloadButton(page)).toBeVisible();
  });
}

test('rows grey when the connection goes, and return with it', async ({
  page,
  context,
}) => {
  await openLibrary(page);
  await context.setOffline(true);
  await expect(row(page, 'Tambora')).toHaveAccessibleName(GREYED);
  await context.setOffline(false);
  await expect(downloadButton(page)).toBeVisible();
});

test('a download that is cut off, damaged or not stored never counts', async ({
  page,
  server,
}) => {
  await openLibrary(page);
  await fillDisk(page, /^downloads/);
  for (const [fault, message] of [
    ['shortened', /was cut off/],
    ['scrambled', /arrived damaged/],
    ['dropped', /was cut off/],
    ['refusing', /refused the download/],
    [null, /no room for this song/],
  ]) {
    server.faults.audio = fault;
    await downloadButton(page).click();
    await expect(text(page, message)).toBeVisible();
    await expectNothingDownloaded(page);
  }
  await fillDisk(page, null);
  await downloadTambora(page);
});

test('a download keeps its own map until it is updated, and outlasts the manifest', async ({
  page,
  server: { content },
}) => {
  await openLibrary(page);
  await downloadTambora(page);
  const [oldPath] = await audioPaths(page);

  await content.publish({ title: 'Tambora', bpm: 140 }, { id: 'tambora' });
  await page.goto('/songs/tambora');
  await expect(button(page, 'Update')).toBeVisible();
  await expect(text(page, '120.0 BPM')).toBeVisible();
  await button(page, 'Update').click();
  await expect(text(page, '140.0 BPM')).toBeVisible();
  await expect.poll(() => audioPaths(page)).not.toContain(oldPath);

  content.rewrite(() => []);
  await page.reload();
  await expect.poll(() => entriesIn(page, 'catalogue')).toEqual([]);
  await button(page, 'Count along').click();
  await expectCounting(page);
});

test('a four-beat phrase is not listed as a whole eight', async ({
  page,
  server,
}) => {
  const beatMap = { bpm: 120, anchors: [[0, 500]], restarts: [12] };
  await server.content.publish({ title: 'Cuatro', beatMap });
  await openApp(page, { path: '/songs/cuatro' });
  await expect(text(page, '2 × 8 + 1 × 4')).toBeVisible();
});

test('a missing file offers to download it again', async ({ page, server }) => {
  await openApp(page, {
    path: '/songs/tambora',
    stores: { downloads: { entries: server.content.entries().slice(0, 1) } },
  });
  await expect(button(page, 'Download again')).toBeVisible();
  await page.goto('/songs/tambora/count');
  await button(page, 'Download again').click();
  await expectCounting(page);
});

test('"Delete all my data" cancels a download on its way', async ({
  page,
  server,
}) => {
  server.faults.audio = 'crawling';
  await openLibrary(page);
  const request = page.waitForRequest(/tambora/);
  await downloadButton(page).click();
  const download = await request;
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Delete all my data/ }).click();
  expect(download.failure()).toBeNull();
  await button(page, 'Delete everything').click();
  await expect(button(page, 'Get started')).toBeVisible();
  await expect.poll(() => download.failure()?.errorText).toMatch(/ABORTED/);
  expect(await storedPaths(page)).toEqual([]);
});
