const WATCH_TARGET = ['@bacons/apple-targets', { root: '../watch/targets' }];

// The one switch for the watch. index.js and react-native.config.js read it too.
const hasWatch = process.env.EXPO_PUBLIC_WATCH === '1';

module.exports = ({ config }) =>
  hasWatch
    ? {
        ...config,
        ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID },
        plugins: [...config.plugins, WATCH_TARGET],
      }
    : config;
