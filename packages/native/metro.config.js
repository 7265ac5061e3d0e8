const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

config.resolver.assetExts.push('md');

// A module runs when it is first used, so launch pays only for Home.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
