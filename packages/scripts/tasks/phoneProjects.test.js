import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import appConfig from '../../native/app.config.js';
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

// Gradle merges these into the app's own manifest.
const librariesPermissions = async () => {
  const [{ modules }, { dependencies: linked }] = await Promise.all([
    ask('expo-modules-autolinking resolve -p android'),
    ask('expo-modules-autolinking react-native-config -p android'),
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
  // Shared files wait in the group's folder.
  assert.deepEqual(ios.entitlements, {
    'com.apple.security.application-groups': ['group.app.unocho'],
  });
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => /UsageDescription/.test(key)),
    // The development client's, which it takes out of a release build.
    ['NSLocalNetworkUsageDescription'],
  );
});

test('iOS has the scene manifest that its version 27 demands', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
});

const targetsOf = ({ extra }) =>
  extra.eas.build.experimental.ios.appExtensions.map((each) => each.targetName);

test('iOS offers Unocho in the share sheet, and to open audio and maps', () => {
  assert.deepEqual(targetsOf(config), ['expo-sharing-extension']);
  assert.deepEqual(ios.infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes, [
    'public.audio',
    'public.json',
  ]);
  // The app deletes what it was handed, so that must be a copy.
  assert.equal(ios.infoPlist.LSSupportsOpeningDocumentsInPlace, false);
});

test('Android offers Unocho for links, audio and maps', () => {
  const [{ 'intent-filter': filters }] = manifest.application[0].activity;
  const typesFor = (name) =>
    filters
      .filter(({ action }) => action[0].$['android:name'].endsWith(name))
      .flatMap(({ data }) => data)
      .flatMap(({ $ }) => $['android:mimeType'] ?? []);
  const files = ['audio/*', 'application/json', 'application/octet-stream'];
  assert.deepEqual(typesFor('VIEW'), files);
  assert.deepEqual(typesFor('SEND'), ['text/plain', ...files]);
  assert.deepEqual(typesFor('SEND_MULTIPLE'), ['audio/*']);
});

test('the watch target and its module come only with the switch', async () => {
  const [withWatch, { modules }] = await Promise.all([
    ask(INTROSPECT, WITH_WATCH),
    ask('expo-modules-autolinking resolve -p apple'),
  ]);
  assert.ok(targetsOf(withWatch).includes('UnochoWatch'));
  const pods = modules.flatMap((each) => each.pods).map((pod) => pod.podName);
  assert.ok(pods.includes('UnochoWatchLink'));

  const podfileWith = async (EXPO_PUBLIC_WATCH) => {
    Object.assign(process.env, { EXPO_PUBLIC_WATCH });
    const modResults = { contents: '  use_expo_modules!\n' };
    const { mods } = appConfig({ config: { plugins: [] } });
    await mods?.ios.podfile({ modResults, modRequest: {} });
    return modResults.contents;
  };
  assert.match(await podfileWith(''), /exclude: \['@unocho\/watch'\]/);
  assert.doesNotMatch(await podfileWith('1'), /exclude/);
});

test('the watch face may run on with the wrist down', () => {
  assert.match(
    readFileSync(fromRoot('packages/watch/targets/face/Info.plist'), 'utf8'),
    /WKBackgroundModes<\/key>\s*<array>\s*<string>physical-therapy/,
  );
});
