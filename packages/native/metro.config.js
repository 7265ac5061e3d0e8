const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

config.resolver.assetExts.push('md');

// A module runs when it is first used, so launch pays only for Home.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Metro's cache does not notice a change in the settings that it inlines.
config.cacheVersion += [
  process.env.EXPO_PUBLIC_CATALOGUE_URL,
  process.env.EXPO_PUBLIC_WATCH,
].join('');

module.exports = config;
