import { readFileSync } from 'node:fs';
import { expect, openApp } from './support/app.js';
import { clicksFor, fileSong, linkSong } from './support/songs.js';
import { storedPaths, storedSongs } from './support/storage.js';
import { takeStep } from './support/walker.js';
import { test } from './support/withCatalogue.js';

// For other walks: WALK_SEEDS="4 5 6" npx playwright test walk
const SEEDS = (process.env.WALK_SEEDS ?? '1 2 3').split(/\s+/);
const STEPS = 60;
const SETTLE_MS = 120;

const SON = fileSong({
  durationMs: 30_000,
  sections: [
    ['intro', 0, 2],
    ['coro', 2, 6],
  ],
});
const SONGS = [
  SON,
  linkSong({ id: 'link', title: 'Bolero', sections: [['mambo', 1, 3]] }),
  fileSong({ id: 'lost', title: 'Perdido', beatMap: null }),
];
const AUDIO = clicksFor(SON);

const ADDRESSES = [
  ...['son', 'link'].flatMap((id) =>
    ['', '/beats', '/map', '/count'].map((screen) => `/songs/${id}${screen}`),
  ),
  ...['/library', '/add', '/train/tap', '/train/lab', '/lessons/salsa-pulse'],
  ...['/learn/guides', '/calibration', '/settings'],
];

const pickAFile = async (chooser) => {
  const wanted = await chooser.element().getAttribute('accept');
  const buffer = wanted.includes('audio')
    ? Buffer.from(AUDIO[SON.fileUri])
    : readFileSync(new URL('fixtures/shared-map-v1.json', import.meta.url));
  await chooser.setFiles({ name: 'Picked', mimeType: '', buffer });
};

const whatIsWrong = () => {
  const shows = (selector) =>
    [...document.querySelectorAll(selector)].some(
      (each) => each.checkVisibility() && !each.closest('[aria-hidden=true]'),
    );
  if (!shows('[role=button], [role=tab]')) return 'nothing to press';
  const hasDock = shows('[role=region] [aria-label]');
  const isOnATab = shows('[role=navigation]');
  if (isOnATab && !hasDock && window.audiblePlayers().length)
    return 'a stray sound';
  return null;
};

// Looks at every change to the page, so that an error which goes away counts too.
const watchForErrors = () => {
  const error =
    /missed a step|perdió el paso|did not work|No ha funcionado|\[missing|undefined|NaN|Infinity/;
  new MutationObserver(() => {
    const words = document.getElementById('root')?.textContent ?? '';
    if (error.test(words)) window.reportFault(words);
  }).observe(document, { subtree: true, childList: true, characterData: true });
};

for (const seed of SEEDS) {
  test(`walk ${seed} meets no error, blank screen or stray sound`, async ({
    page,
    context,
    baseURL,
  }) => {
    await context.route(
      ({ origin }) => origin !== baseURL,
      (route) => route.abort(),
    );
    page.on('popup', (musicApp) => musicApp.close());
    page.on('dialog', (leaving) => leaving.accept());
    // The walk may have moved on by the time that the file is chosen.
    page.on('filechooser', (chooser) => pickAFile(chooser).catch(() => {}));
    let fault = null;
    await page.exposeFunction('reportFault', (words) => (fault ??= words));
    await page.addInitScript(watchForErrors);
    const path = ADDRESSES[seed % ADDRESSES.length];
    await openApp(page, { path, songs: SONGS, files: AUDIO });

    const trail = [];
    for (let step = 0; step < STEPS; step++) {
      const { pathname } = new URL(page.url());
      const taken = await takeStep(page, { seed, step, addresses: ADDRESSES });
      trail.push(`${pathname} ${taken}`);
      // A step may load the app anew.
      await page.locator('[role=main]').first().waitFor({ state: 'attached' });
      await page.waitForTimeout(SETTLE_MS);
      const wrong = await page.evaluate(whatIsWrong);
      expect(fault ?? wrong, trail.join('\n')).toBeNull();
    }

    await page.goto('/');
    await page.getByRole('heading').first().waitFor();
    const paths = await storedPaths(page);
    expect(paths.filter((each) => each.startsWith('set-aside'))).toEqual([]);
    for (const { id, fileUri } of await storedSongs(page)) {
      if (fileUri && id !== 'lost') expect(paths).toContain(fileUri);
    }
  });
}
