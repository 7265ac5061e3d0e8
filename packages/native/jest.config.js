const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gluestack-',
  '@legendapp',
  '@shopify/flash-list',
  'lucide-react-native',
  'immer|p-timeout',
  // music-metadata and what it imports
  'music-metadata|file-type|strtok3|token-types|uint8array-extras',
  '@tokenizer|@borewit|win-guid|media-typer|content-type',
  'standard-navigation',
];

// The code that these test is the same on both phones, so they run as iOS only.
const ALIKE = [
  'hooks/useSaveMap',
  'screens/(BeatMarker|Calibration|Guides|Learn|Lesson|Library|Trainer)/',
  'screens/MapEditor/MapEditorScreen',
  'screens/CountAlong/(CountAlongScreen|JoinSong)',
  'services.test',
  'stores/sharing/',
];

const on = (platform) => {
  const caller = {
    name: 'metro',
    bundler: 'metro',
    engine: 'hermes',
    platform,
    supportsReactCompiler: true,
  };
  const babel = [
    'babel-jest',
    {
      caller,
      presets: ['babel-preset-expo'],
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: './testing/resolver.cjs',
    // Sound is mixed in hot loops, and jest's sandbox is slow to find a global.
    sandboxInjectedGlobals: ['Math'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['./testing/setup.js'],
    transform: {
      '\\.[jt]sx?$': babel,
      '\\.mjs$': babel,
      '\\.md$': 'jest-expo/src/preset/assetFileTransformer',
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  };
};

module.exports = {
  projects: [
    on('ios'),
    { ...on('android'), testPathIgnorePatterns: ['/node_modules/', ...ALIKE] },
  ],
  testTimeout: 180_000,
};
