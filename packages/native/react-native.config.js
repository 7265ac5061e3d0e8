const hasWatch = process.env.EXPO_PUBLIC_WATCH === '1';

// The watch's native code is linked only on iOS, and only when switched on.
module.exports = {
  dependencies: {
    'react-native-watch-connectivity': {
      platforms: { android: null, ...(!hasWatch && { ios: null }) },
    },
  },
};
