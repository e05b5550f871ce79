const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

/** Directories of `src/`, highest level first. A level never imports one above it. */
const LEVELS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['sync'],
  ['redux'],
  ['api'],
  ['utils', 'styles', 'i18n'],
];

const NATIVE_ONLY_PACKAGES = [
  '@bam.tech/react-native-image-resizer',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  'expo-crypto',
  'expo-device',
  'expo-file-system',
  'expo-haptics',
  'expo-localization',
  'expo-print',
  'expo-screen-capture',
  'expo-sharing',
  'react-native-config',
  'react-native-image-crop-picker',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-mmkv',
  'react-native-permissions',
  'react-native-vision-camera',
  'react-native-vision-camera-barcode-scanner',
];

/** APIs that Node and Chromium have, so that no test would notice their absence on a phone. */
const MISSING_IN_HERMES = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({ object: 'Intl', property })),
  { object: 'crypto', property: 'randomUUID' },
  { object: 'crypto', property: 'subtle' },
  { property: 'toSorted' },
];

const getSourcePaths = directories => directories.map(name => `./src/${name}`);

const levelZones = LEVELS.slice(1).map((level, index) => ({
  target: getSourcePaths(level),
  from: getSourcePaths(LEVELS.slice(0, index + 1).flat()),
  message: 'A lower level signals upward by dispatching an action.',
}));

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      'coverage/',
      'playwright-report/',
      'test-results/',
      '**/dist/',
      '**/*.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.es2021 },
    settings: {
      'import/extensions': ['.js', '.ts', '.tsx'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { typescript: true },
    },
    rules: {
      'import/default': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { commonjs: true }],
      'no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'App.js', 'src/**/*.js'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...levelZones,
            {
              target: ['./App.js', ...getSourcePaths(LEVELS.flat())],
              from: './src/adapters',
              message: 'Only entry files import adapters. Call useAdapters().',
            },
            {
              target: ['./index.js', './App.js', './src'],
              from: ['./dev', './e2e', './__tests__'],
              message: 'The shipped app never imports development code.',
            },
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'sessionStorage',
      ],
    },
  },
  {
    files: ['App.js', 'src/**/*.js'],
    ignores: ['src/adapters/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...NATIVE_ONLY_PACKAGES.map(name => ({
          name,
          message: 'Native-only packages belong in src/adapters.',
        })),
      ],
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['*.config.js', '{__tests__,bench,dev,e2e,scripts}/**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/browser.js', 'dev/standIns/**/*.js', 'e2e/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    // Its packages are installed only when the tiles are regenerated.
    files: ['scripts/mapTiles/*.js'],
    rules: { 'import/default': 'off', 'import/no-unresolved': 'off' },
  },
  {
    // The generator quotes parameters whose name is a TypeScript keyword, such as `from`.
    files: ['src/api/generated/*.js'],
    rules: { 'dot-notation': 'off' },
  },
  {
    files: ['jest.setup.js'],
    languageOptions: { globals: globals.jest },
  },
];
