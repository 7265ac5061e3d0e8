// The whole app, against services that hang or fail.

import { screen } from '@testing-library/react-native';
import { readManifest } from '@unocho/core/catalogue';
import { PREMIUM_PRODUCT } from '@unocho/core/premium';
import { readFileSync } from 'node:fs';
import { clicksFor, fileSong } from '../../test/support/songs';
import * as assets from './device/assets';
import { readErrorLog } from './device/errorLog';
import { provideServices } from './services';
import { disk } from './testing/fakeFileSystem';
import { shareAsync } from './testing/fakeSharing';
import { launch, press, wait } from './testing/launch';

// Only Metro turns Markdown into assets.
jest.mock('@unocho/translations/guides', () => ({
  GUIDE_FILES: { en: { bachata: 'translations/guides/en/bachata.md' } },
}));

const fileOf = (path) => readFileSync(`${__dirname}/../${path}`);
const after = (ms, answer) =>
  new Promise((resolve) => setTimeout(resolve, ms, answer));
const never = () => new Promise(() => {});

afterEach(() => provideServices({}));

const openStore = async (answers) => {
  const billing = {
    getProducts: never,
    purchase: never,
    restore: never,
    getActiveEntitlements: never,
    ...answers,
  };
  provideServices({ billing });
  await launch();
  await press('Settings', 'tab');
  await press(/^Store/);
  return billing;
};

const OWNED = { status: 'ok', productIds: [PREMIUM_PRODUCT] };

test('a store that never answers is waited for, given up on and asked again', async () => {
  const billing = await openStore();
  expect(screen.getByRole('button', { name: /price/ })).toBeBusy();
  await wait(10_000);
  expect(screen.getByText(/is not answering/)).toBeVisible();

  await press('Restore purchases');
  expect(screen.getByRole('button', { name: /^Restore/ })).toBeBusy();
  await wait(60_000);
  expect(screen.getByText(/is not answering/)).toBeVisible();
  billing.restore = async () => OWNED;
  await press('Restore purchases');
  expect(screen.getByText(/Premium is yours/)).toBeVisible();
});

test('a payment that goes through after the wait still unlocks Premium', async () => {
  const products = [{ id: PREMIUM_PRODUCT, price: '€9' }];
  await openStore({
    getProducts: async () => ({ status: 'ok', products }),
    purchase: () => after(70_000, OWNED),
  });
  await press('Get Premium for €9');
  await wait(60_000);
  expect(screen.getByText(/is not answering/)).toBeVisible();
  await wait(10_000);
  expect(screen.getByText(/Premium is yours/)).toBeVisible();
});

const launchWithCatalogue = async () => {
  const server = { isUp: true };
  const entries = readManifest(
    String(fileOf('catalogue/content/manifest.json')),
  ).songs;
  const answer = (fields) =>
    after(50, server.isUp ? { status: 'ok', ...fields } : { status: 'slow' });
  provideServices({
    catalogue: {
      getManifest: () => answer({ entries }),
      downloadSong: (id) => {
        const entry = entries.find((each) => each.id === id);
        const audio = fileOf(`catalogue/content/${entry.download.url}`);
        return answer({ entry, bytes: new Uint8Array(audio) });
      },
    },
  });
  await launch();
  await wait(100);
  return server;
};

const failAndRetry = async (server, control) => {
  server.isUp = false;
  await press(control);
  await wait(200);
  expect(screen.getByText(/The download stalled/)).toBeVisible();
  server.isUp = true;
  await press(/^Try again: /);
  await wait(1000);
  expect(screen.queryByText(/The download stalled/)).toBeNull();
};

const openCuatro = async () => {
  await press('Library', 'tab');
  await press(/^Cuatro de Más/);
};

test("a failed download is tried again from the song's page", async () => {
  const server = await launchWithCatalogue();
  await openCuatro();
  await failAndRetry(server, 'Download');
  expect(await screen.findByText('On this device')).toBeVisible();
});

test('a failed download is tried again from a guide', async () => {
  const server = await launchWithCatalogue();
  await press('Learn', 'tab');
  await press(/All guides/);
  jest
    .spyOn(assets, 'readAssetBytes')
    .mockImplementationOnce(async (path) => fileOf(path));
  await press(/story of bachata/);
  const excerpt = (await screen.findAllByRole('button', { name: /^Play/ })).at(
    -1,
  ).props.accessibilityLabel;
  await failAndRetry(server, excerpt);
  expect(screen.getByRole('button', { name: excerpt })).toBeEnabled();
});

test('the error of an outage goes when the catalogue is back', async () => {
  const server = await launchWithCatalogue();
  await openCuatro();
  server.isUp = false;
  await press('Download');
  await wait(200);
  server.isUp = true;
  await press('Back');
  await wait(1000);
  await press(/^Cuatro de Más/);
  expect(screen.getByRole('button', { name: 'Download' })).toBeVisible();
  expect(screen.queryByText(/The download stalled/)).toBeNull();
});

test('an outage is logged once with its cause, until all data is deleted', async () => {
  const refuse = async () => ({ status: 'refused', cause: 'HTTP 503' });
  provideServices({ catalogue: { getManifest: refuse } });
  await launch();
  await press('Library', 'tab');
  await press('Settings', 'tab');
  await press(/^Share the error log/);
  const [uri] = shareAsync.mock.lastCall;
  const { log } = JSON.parse(disk.files.get(uri).content);
  expect(log.filter((line) => line.includes('HTTP 503'))).toHaveLength(1);

  provideServices({});
  await press('Delete all my data');
  await press('Delete everything');
  await screen.findByRole('button', { name: 'Get started' });
  expect(await readErrorLog()).toBe('');
});

test('a paired watch that is out of reach is noticed, from the start and when docked', async () => {
  let isReachable = false;
  provideServices({
    watch: { send: () => {}, isReachable: async () => isReachable },
  });
  const song = fileSong({ durationMs: 20_000 });
  await launch({ songs: [song], files: clicksFor(song) });
  await press('Count along');
  await wait(1000);
  expect(screen.getByText(/Open Unocho on your watch/)).toBeVisible();

  isReachable = true;
  await press('Back');
  await wait(2000);
  expect(screen.queryByText(/watch/i)).toBeNull();
  isReachable = false;
  await wait(2000);
  expect(screen.getByText(/Watch out of reach/)).toBeVisible();
});
