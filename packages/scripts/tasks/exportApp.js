import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addLaunchStyle } from './launchPage.js';
import { makeOfflineReady } from './offlineWeb.js';
import { addPrivacyPage } from './privacyPage.js';
import { fromRoot, run } from './run.js';

const NOT_SOURCE =
  /^(\..*|node_modules|dist|ios|android|scripts|.*\.test\.js)$/;

const SERVED_APART = fromRoot('packages/catalogue/content');

// An export needs nothing from Expo's servers.
const QUIET = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const sourcesIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      if (path === SERVED_APART) return [];
      return entry.isDirectory() ? sourcesIn(path) : [path];
    });

const fingerprintOf = (options) => {
  const settings = Object.entries(process.env).filter(([name]) =>
    name.startsWith('EXPO_PUBLIC_'),
  );
  const hash = createHash('sha1').update(JSON.stringify([options, settings]));
  const sources = ['packages', 'dev'].flatMap((name) =>
    sourcesIn(fromRoot(name)),
  );
  for (const path of [fromRoot('package-lock.json'), ...sources]) {
    hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
};

/** Bundles the Expo project in `folder` into its dist/, unless that is fresh. */
export const exportApp = async ({ folder, platforms }) => {
  const output = fromRoot(folder, 'dist');
  const stamp = join(output, '.fingerprint');
  const fingerprint = fingerprintOf(platforms);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint)
    return output;

  const flags = platforms.map((platform) => `--platform ${platform}`);
  // Hermes ships no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64')
    flags.push('--no-bytecode');
  run(`npx expo export ${flags.join(' ')}`, { folder, env: QUIET });
  if (platforms.includes('web')) {
    addLaunchStyle(output);
    addPrivacyPage(output);
    await makeOfflineReady(output);
  }
  writeFileSync(stamp, fingerprint);
  return output;
};
