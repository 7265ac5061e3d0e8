import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { readdirSync } from 'node:fs';

// A package may import only the ones after it.
const LAYERS = [
  'dev',
  'native',
  'catalogue',
  'watch',
  'scripts',
  'translations',
  'core',
];

// The same holds for the folders inside core, and inside the app.
const CORE_LAYERS = `
  learning lab calibration training
  progress practice premium watch
  joining marking alignment listening following counting clock timeline
  catalogue sharing sections profile songs storage
  band audio waveform
  dances beats touch slices numbers problems
`.match(/\w+/g);

const APP_LAYERS = `
  navigation screens components hooks stores playback device services config
`.match(/\w+/g);

const layersAbove = (name, layers) => layers.slice(0, layers.indexOf(name));

const importRules = (name, folder, ownPatterns = []) => ({
  files: [`packages/${name}/${folder}**`],
  ignores: ['**/*.test.js'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: [
              '**/dev/**',
              ...layersAbove(name, LAYERS).map((above) => `@unocho/${above}`),
              ...(name === 'core'
                ? ['react*', 'expo', 'expo-*', 'node:*']
                : []),
            ],
          },
          ...ownPatterns,
        ],
        paths: [
          {
            name: 'lucide-react-native',
            message: 'The barrel adds 2.5 MB: import from its icons/ folder.',
          },
        ],
      },
    ],
  },
});

const folderRules = (name, layers, patternsFor) =>
  layers.map((folder, index) =>
    importRules(name, `${folder}/`, [
      ...(index
        ? [
            {
              regex: `^(\\.\\./)+(${layersAbove(folder, layers).join('|')})(/|$)`,
              caseSensitive: true,
              message: 'Imports point one way: see docs/architecture.md.',
            },
          ]
        : []),
      ...patternsFor(folder),
    ]),
  );

const THROUGH_INDEX = {
  regex: `^(\\.\\./)+(${CORE_LAYERS.join('|')})/(?!index\\.js$)`,
  message: 'Import another folder of core through its index.js.',
};

const SCREENS = readdirSync(
  new URL('packages/native/screens', import.meta.url),
).map((name) => name.replace(/\..*/, ''));

const NO_OTHER_SCREEN = {
  regex: `^(\\.\\./)+(${SCREENS.join('|')})(/|$)`,
  caseSensitive: true,
  message: 'What screens share belongs in components/ or hooks/.',
};

const importsPointDown = [
  ...LAYERS.slice(1).map((name) => importRules(name, '')),
  ...folderRules('core', CORE_LAYERS, () => [THROUGH_INDEX]),
  ...folderRules('native', APP_LAYERS, (folder) =>
    folder === 'screens' ? [NO_OTHER_SCREEN] : [],
  ),
];

// Of the globals that Node and browsers share, those that phones have too.
const ON_PHONES =
  /^(Abort\w+|Text(De|En)coder|URL(SearchParams)?|(set|clear)(Timeout|Interval)|atob|btoa|console|fetch|performance|queueMicrotask|structuredClone)$/;

// Every test runs on V8, so only this notices what Hermes lacks.
const message = 'Phones do not have this.';
const runsOnHermes = {
  files: [
    'packages/{native,watch,translations,core}/**/*.js',
    'packages/catalogue/client.js',
  ],
  ignores: ['**/*.{web,test,config}.js', 'packages/native/testing/**'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...Object.keys(globals['shared-node-browser'])
        .filter((name) => !ON_PHONES.test(name))
        .concat('Iterator', 'FinalizationRegistry', 'SharedArrayBuffer')
        .map((name) => ({ name, message })),
    ],
    'no-restricted-syntax': [
      'error',
      ...[
        'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|throwIfAborted|formatRange|(to|from)(Base64|Hex))$/]',
        'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
        'MemberExpression[object.name="signal"][property.name="reason"]',
        // Iterator helpers, as in map.values().filter(…).
        'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
        'Literal[regex.flags=/v/]',
      ].map((selector) => ({ selector, message })),
    ],
  },
};

export default [
  {
    ignores: [
      '**/{dist,.expo,.cache}',
      'packages/native/{ios,android}',
      'test-results',
    ],
  },
  js.configs.recommended,
  {
    languageOptions: { globals: globals['shared-node-browser'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', 300],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['packages/native/**/*.js', 'dev/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        cancelAnimationFrame: 'readonly',
        process: 'readonly',
        requestAnimationFrame: 'readonly',
        require: 'readonly',
      },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react/display-name': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.web.js', '{test,bench,dev}/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: [
      '**/*.{config,test}.js',
      '**/*.cjs',
      '{test,bench,dev}/**/*.js',
      'packages/{scripts,catalogue}/**/*.js',
      'packages/native/testing/**/*.js',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['packages/native/**/*.test.js', 'packages/native/testing/**/*.js'],
    languageOptions: { globals: globals.jest },
  },
  ...importsPointDown,
  runsOnHermes,
];
