const { getDefaultConfig } = require('expo/metro-config');
const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const config = getDefaultConfig(process.cwd());

config.resolver.assetExts.push('md');

// A module runs when it is first used, so launch pays only for Home. That puts
// a `require` at every use of an import, which loops over a song cannot afford.
const blockList = Object.fromEntries(
  ['alignment', 'following', 'listening']
    .map((name) => join(__dirname, '../core', name))
    .flatMap((folder) =>
      readdirSync(folder).map((name) => [join(folder, name), true]),
    ),
);
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

// Metro's cache does not notice a change in the settings that it inlines.
config.cacheVersion += [
  process.env.EXPO_PUBLIC_CATALOGUE_URL,
  process.env.EXPO_PUBLIC_WATCH,
].join('');

module.exports = config;
