import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}', 'test/**'];

// Each layer may import only from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['stores'],
  ['services', 'content'],
  ['storage'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
}));

const releaseZones = [
  { target: ['./src', './index.js'], from: ['./dev', './test', './scripts', './server'] },
  { target: ['./src', './index.js'], from: './content', except: ['./generated'] },
];

const propertiesMissingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'PluralRules', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const iteratorHelperCall = {
  selector:
    'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/]',
  message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
};

export default [
  { ignores: ['**/dist/', '**/.expo/', 'output/', 'android/', 'ios/'] },
  ...expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: { eqeqeq: 'error', 'prefer-const': 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: ['{content,plugins,scripts,server}/**', '**/*.config.{js,cjs}', ...TEST_FILES],
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['src/**', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...releaseZones] }],
      'no-restricted-globals': ['error', '__DEV__', 'crypto'],
      'no-restricted-properties': ['error', ...propertiesMissingInHermes],
      'no-restricted-syntax': ['error', iteratorHelperCall],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'Pressable', 'TouchableOpacity', 'Modal', 'Alert'],
          message: 'Use AppText, PressableSurface or the dialog store.',
        },
        { name: 'zod', message: 'Import zod/v3, which adds 600 kB less to the bundle.' },
        { name: 'date-fns', message: 'Import single functions, such as date-fns/format.' },
        { name: '@expo/vector-icons', message: 'Use the Icon component.' },
      ],
    },
  },
  {
    files: ['src/components/common/{AppText,PressableSurface,DialogHost}.jsx'],
    rules: { 'no-restricted-imports': 'off' },
  },
  {
    // Plain Node loads these directories.
    files: ['src/{domain,storage}/**', 'content/**'],
    rules: {
      'import/extensions': ['error', 'ignorePackages'],
      'no-restricted-imports': [
        'error',
        {
          paths: ['zod', 'date-fns'],
          patterns: [{ regex: '^(@/|@content/|@assets/|@?react|@?expo)' }],
        },
      ],
    },
  },
];
