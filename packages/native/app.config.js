const { withPodfile } = require('expo/config-plugins');

const WATCH_TARGET = ['@bacons/apple-targets', { root: '../watch/targets' }];

const withWatch = (config) => ({
  ...config,
  ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID },
  plugins: [...config.plugins, WATCH_TARGET],
});

// Expo would otherwise link the watch's module, as it does every dependency's.
const withoutWatch = (config) =>
  withPodfile(config, (podfile) => {
    podfile.modResults.contents = podfile.modResults.contents.replace(
      /use_expo_modules!$/m,
      "$&(exclude: ['@unocho/watch'])",
    );
    return podfile;
  });

// The one switch for the watch. index.js reads it too.
module.exports = ({ config }) =>
  (process.env.EXPO_PUBLIC_WATCH === '1' ? withWatch : withoutWatch)(config);
