// Tests what `npm run build` wrote, which `npm run test:browser` runs first.

import { encodeWav } from '@unocho/core/audio';
import { fromRoot } from '@unocho/scripts/tasks/run.js';
import express from 'express';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  button,
  expect,
  openTab,
  pickWith,
  test as base,
  text,
} from './support/app.js';
import { listen } from './support/catalogueServer.js';
import { makeSong } from './support/madeSong.js';
import { markShortWay, offCount, saveBeats } from './support/marking.js';
import { watchPlayers } from './support/sound.js';

const RELEASE = fromRoot('packages/native/dist');

const textOfAll = (folder, wanted = /\.(js|hbc)$/) =>
  readdirSync(folder, { recursive: true })
    .filter((path) => wanted.test(path))
    .map((path) => readFileSync(join(folder, path), 'latin1'))
    .join('\n');

// A module's exports keep their names in a bundle, and in Hermes bytecode too.
const namesIn = (output, platform, names) => {
  const bundle = textOfAll(join(output, '_expo/static/js', platform));
  return names.filter((name) => bundle.includes(name));
};

base('no bundle holds anything from dev/', () => {
  const sources = textOfAll(fromRoot('dev'), /^(?!dist|node_modules).*\.js$/);
  const devNames = sources.match(/(?<=^export const )\w+/gm);
  // The same search does find the stand-ins where they are.
  expect(namesIn(fromRoot('dev/dist'), 'web', devNames)).toEqual(
    devNames.filter((name) => name !== 'standInCatalogue'),
  );
  for (const platform of ['web', 'ios', 'android']) {
    const found = namesIn(RELEASE, platform, ['provideServices', ...devNames]);
    expect(found, platform).toEqual(['provideServices']);
  }
});

const test = base.extend({
  built: RELEASE,
  baseURL: async ({ built }, use, testInfo) => {
    const copy = testInfo.outputPath('site');
    cpSync(built, copy, { recursive: true });
    const server = await listen(express().use(express.static(copy)));
    await use(server.origin);
    server.close();
  },
  serviceWorkers: 'allow',
  hasTouch: true,
});

test(
  'from a plain static server, it adds, marks and counts a song with no service',
  { tag: '@realtime' },
  async ({ page, baseURL }) => {
    const unserved = [];
    page.on('request', (request) => {
      const url = request.url();
      if (/^http/.test(url) && !url.startsWith(baseURL)) unserved.push(url);
    });
    page.on('response', (response) => {
      if (response.status() >= 400) unserved.push(response.url());
    });
    const audio = makeSong({ durationMs: 60_000 });
    await watchPlayers(page);
    await page.goto('/');
    await button(page, 'Get started').click();
    await button(page, /^Add a song/).click();
    await pickWith(button(page, /Choose a file/), {
      name: 'Son.wav',
      bytes: encodeWav({ ...audio, channels: [audio.samples] }),
    });
    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
      'Son',
    );
    await button(page, 'Save and mark the beats').click();
    await markShortWay(page, audio.beats);
    expect(offCount(await saveBeats(page), audio.beats)).toEqual([]);
    await button(page, 'Count along').click();
    const count = page.getByRole('timer', { name: 'Count' });
    await expect(count).toHaveText(/[1-4]/);
    await expect(count).toHaveText(/[5-8]/);

    await page.goto('/');
    await openTab(page, 'Library');
    await expect(text(page, 'The catalogue is out of reach')).toBeVisible();
    await openTab(page, 'Settings');
    await expect(text(page, 'No watch with Unocho is paired')).toBeVisible();
    await button(page, /Premium/).click();
    await expect(text(page, 'The store is unavailable')).toBeVisible();
    expect(await page.getByRole('alert').count()).toBe(0);
    const privacy = await page.request.get('/privacy.html');
    expect(await privacy.text()).toMatch(
      /collects nothing[^]*no recopila nada/,
    );
    expect(unserved).toEqual([]);
  },
);
