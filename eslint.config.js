const reactNative = require('@react-native/eslint-config/flat');
const i18next = require('eslint-plugin-i18next');
const imports = require('eslint-plugin-import');

/** A folder of src/ may import only those listed before it. */
const LAYERS = [
  'domain',
  'utils',
  'i18n',
  'api',
  'offline',
  'notifications',
  'access',
  'hooks',
  'components',
  'screens',
  'navigation',
];
const DATA_LAYERS = ['api', 'offline', 'notifications', 'access', 'hooks'];
const inSrc = layers => layers.map(layer => `./src/${layer}`);

const zones = [
  ...LAYERS.slice(0, -1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: inSrc(LAYERS.slice(index + 1)),
  })),
  { target: './src/components', from: inSrc(DATA_LAYERS) },
  { target: './functions', from: './src', except: ['./domain'] },
  { target: './src', from: './functions' },
  {
    target: ['./src', './functions', './App.tsx', './index.js'],
    from: ['./dev', './test', './bench'],
  },
];

const forbid = (...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group }] }],
});

module.exports = [
  { ignores: ['android', 'ios', 'out', 'functions/lib'] },
  // The project has no Flow, and Flow's plugin does not load under ESLint 9.
  ...reactNative.filter(config => !config.plugins?.['ft-flow']),
  {
    ...reactNative.find(config => config.plugins?.['@typescript-eslint']),
    files: ['**/*.mts'],
  },
  {
    files: ['**/*.{js,ts,tsx,mts}'],
    languageOptions: { ecmaVersion: 'latest' },
    plugins: { import: imports },
    settings: {
      'import/resolver': { typescript: true },
      'import/extensions': ['.js', '.ts', '.tsx'],
    },
    rules: {
      curly: 'error',
      'no-void': ['error', { allowAsStatement: true }],
      'react/react-in-jsx-scope': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: ['src/api/**'],
    rules: forbid('firebase', '!**/api/firebase'),
  },
  {
    files: ['src/domain/**'],
    rules: forbid('firebase*', 'react*', '@react*'),
  },
  {
    files: ['src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          callees: { exclude: ['t', 'may', 'navigation.navigate'] },
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              '.*[tT]itle',
              'hint',
              'accessibilityHint',
              'placeholder',
              'message',
              'detail',
              'text',
              'error',
            ],
          },
        },
      ],
    },
  },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
];
