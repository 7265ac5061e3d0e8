const resolve = require('react-native-worklets/jest/resolver.js');

// music-metadata and file-type have an entry for this, and none for `require`.
module.exports = (request, options) =>
  resolve(request, {
    ...options,
    conditions: options.conditions?.concat('module-sync'),
  });
