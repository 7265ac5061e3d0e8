const resolve = require('react-native-worklets/jest/resolver.js');

// Finds the files that Metro bundles, where jest would take others or none.
module.exports = (request, options) =>
  resolve(request, {
    ...options,
    conditions: options.conditions?.concat('module-sync'),
    packageFilter: ({ 'react-native': forPhones, ...manifest }) =>
      typeof forPhones === 'string'
        ? { ...manifest, main: forPhones }
        : manifest,
  });
