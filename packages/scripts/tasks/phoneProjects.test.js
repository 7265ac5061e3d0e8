import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { fromRoot } from './run.js';

const ask = async (command, env) => {
  const { stdout } = await promisify(exec)(`npx ${command} --json`, {
    cwd: fromRoot('packages/native'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_WATCH: '', ...env },
  });
  return JSON.parse(stdout);
};

const WITH_WATCH = { EXPO_PUBLIC_WATCH: '1', APPLE_TEAM_ID: 'ABCDE12345' };
const INTROSPECT = 'expo config --type introspect';

const config = await ask(INTROSPECT);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

const linkedOn = async (platform, env) => {
  const command = `expo-modules-autolinking react-native-config -p ${platform}`;
  return (await ask(command, env)).dependencies;
};

// Gradle merges these into the app's own manifest.
const librariesPermissions = async () => {
  const [{ modules }, linked] = await Promise.all([
    ask('expo-modules-autolinking resolve -p android'),
    linkedOn('android'),
  ]);
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(linked).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'))
    .flatMap((xml) => xml.match(/android\.permission\.\w+/g) ?? []);
};

test('Android asks for sound, the network and buzzing, and no more', async () => {
  const asked = new Set(await librariesPermissions());
  for (const { $ } of manifest['uses-permission']) {
    if ($['tools:node'] === 'remove') asked.delete($['android:name']);
    else asked.add($['android:name']);
  }
  assert.deepEqual([...asked].map((name) => name.split('.').at(-1)).sort(), [
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
});

test('Android backs up by the rules that leave audio out', () => {
  const [{ $ }] = manifest.application;
  assert.equal($['android:allowBackup'], 'true');
  assert.equal($['android:fullBackupContent'], '@xml/backup_rules');
  assert.equal($['android:dataExtractionRules'], '@xml/extraction_rules');
});

test('iOS asks only to play in the background', () => {
  assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['audio']);
  assert.deepEqual(ios.entitlements, {});
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => /UsageDescription/.test(key)),
    // The development client's, which it takes out of a release build.
    ['NSLocalNetworkUsageDescription'],
  );
});

test('the watch target and its library come only with the switch', async () => {
  const [withWatch, ...linked] = await Promise.all([
    ask(INTROSPECT, WITH_WATCH),
    linkedOn('ios'),
    linkedOn('ios', WITH_WATCH),
    linkedOn('android', WITH_WATCH),
  ]);
  const targetsOf = ({ extra }) =>
    extra?.eas?.build?.experimental.ios.appExtensions ?? [];
  assert.deepEqual(targetsOf(config), []);
  assert.deepEqual(targetsOf(withWatch), [
    { bundleIdentifier: 'app.unocho.watch', targetName: 'UnochoWatch' },
  ]);
  assert.deepEqual(
    linked.map((libraries) => 'react-native-watch-connectivity' in libraries),
    [false, true, false],
  );
});
