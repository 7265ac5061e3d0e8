const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

// Past 25 MB Android backs up nothing at all, so a few songs would cost every map.
const ALL_BUT_AUDIO = `
  <include domain="file" path="unocho" />
  <exclude domain="file" path="unocho/songs" />
  <exclude domain="file" path="unocho/catalogue" />
`;

const RULES = {
  // Up to Android 11.
  backup_rules: `<full-backup-content>${ALL_BUT_AUDIO}</full-backup-content>`,
  // From Android 12, where a move from phone to phone has no limit and takes all.
  extraction_rules: `<data-extraction-rules><cloud-backup>${ALL_BUT_AUDIO}</cloud-backup></data-extraction-rules>`,
};

const writeRules = (config) => {
  const { platformProjectRoot } = config.modRequest;
  const folder = join(platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  for (const [name, xml] of Object.entries(RULES)) {
    writeFileSync(join(folder, `${name}.xml`), `${xml}\n`);
  }
  return config;
};

const describeApplication = (config) => {
  const { getMainApplicationOrThrow } = AndroidConfig.Manifest;
  Object.assign(getMainApplicationOrThrow(config.modResults).$, {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/extraction_rules',
    // A file is read through the Java heap twice over, and a song's wav can be 127 MB.
    'android:largeHeap': 'true',
  });
  return config;
};

/** Keeps songs from running into Android's limits on backups and memory. */
module.exports = (config) =>
  withDangerousMod(withAndroidManifest(config, describeApplication), [
    'android',
    writeRules,
  ]);
