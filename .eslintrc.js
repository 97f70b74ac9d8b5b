const USER_INTERFACE = ['screens', 'navigation', 'components', 'common'];
const REACT_LAYERS = [...USER_INTERFACE, 'hooks', 'context'];
const DATA_LAYERS = ['database', 'api'];

// Imports run one way: screens → hooks → services → database and api → domain.
const FORBIDDEN_IMPORTS = {
  domain: [...REACT_LAYERS, 'store', 'services', 'detection', ...DATA_LAYERS],
  database: [...REACT_LAYERS, 'store', 'services', 'api'],
  api: [...REACT_LAYERS, 'store', 'services', 'database'],
  detection: [...REACT_LAYERS, 'store', 'services', ...DATA_LAYERS],
  services: REACT_LAYERS,
  store: REACT_LAYERS,
  hooks: [...USER_INTERFACE, ...DATA_LAYERS],
  common: ['screens', 'navigation', 'components', 'services', ...DATA_LAYERS],
  components: ['screens', 'navigation', 'services', ...DATA_LAYERS],
  screens: ['services', ...DATA_LAYERS],
};

const LAYER_ZONES = Object.entries(FORBIDDEN_IMPORTS).map(
  ([layer, forbiddenLayers]) => ({
    target: `./src/${layer}`,
    from: forbiddenLayers.map(name => `./src/${name}`),
    message:
      'Imports run one way: screens → hooks → services → database and api → domain.',
  }),
);

const DEVELOPMENT_ZONE = {
  target: ['./src', './App.js', './index.js'],
  from: ['./dev', './tests', './scripts'],
  message: 'Shipped code must not import development code.',
};

const NATIVE_ADAPTER_ZONE = {
  target: ['./src/!(adapters)/**', './App.js', './dev/**'],
  from: './src/adapters',
  message: 'Only index.js imports src/adapters; take adapters as an argument.',
};

const NATIVE_LIBRARIES = {
  group: [
    '@env',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    'react-native-fast-tflite',
    'react-native-fs',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-share',
    'react-native-view-shot',
    'react-native-vision-camera',
  ],
  message: 'Only src/adapters imports this library.',
};

// Node and Chromium implement all of these, so no test would catch their use.
const HERMES_MESSAGE = 'Hermes does not implement this on both platforms.';
const MISSING_GLOBALS = [
  'Iterator',
  'TextDecoder',
  'WebAssembly',
  'structuredClone',
];
const MISSING_SYNTAX = [
  'MemberExpression[property.name="toSorted"]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/]',
  'MemberExpression[object.callee.property.name="NumberFormat"][property.name="formatToParts"]',
  'Property[key.name="signDisplay"]',
  'Property[key.name="notation"][value.value="compact"]',
  // Iterator helpers, such as map.values().filter(...).
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
  'MemberExpression[object.callee.property.name="matchAll"][property.name!="next"]',
];

const BROWSER_MESSAGE =
  'The app has no browser or development branch; pass an adapter from dev/.';
const BROWSER_GLOBALS = ['__DEV__', 'document', 'localStorage', 'window'];
const BROWSER_SYNTAX = [
  'BinaryExpression[left.property.name="OS"][right.value="web"]',
  'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
];

const TEST_FILES = ['*.test.js', 'tests/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2021: true },
  ignorePatterns: ['/server/', '/training/', '/test-results/', '*.d.ts'],
  overrides: [
    {
      files: ['src/**', 'dev/**', 'App.js', 'index.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [...LAYER_ZONES, DEVELOPMENT_ZONE, NATIVE_ADAPTER_ZONE],
          },
        ],
      },
    },
    {
      files: ['src/**', './App.js', './index.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': ['error', { patterns: [NATIVE_LIBRARIES] }],
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
          ...BROWSER_GLOBALS.map(name => ({ name, message: BROWSER_MESSAGE })),
        ],
        'no-restricted-syntax': [
          'error',
          { selector: MISSING_SYNTAX.join(', '), message: HERMES_MESSAGE },
          { selector: BROWSER_SYNTAX.join(', '), message: BROWSER_MESSAGE },
          {
            selector:
              ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal',
            message:
              'React Native rejects a string outside <Text>, even a space. Take text from i18n.',
          },
        ],
      },
    },
    {
      files: ['src/adapters/**', './index.js'],
      rules: { 'no-restricted-imports': 'off' },
    },
    {
      files: ['src/domain/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['react*', '@react*', '@tanstack/*', '@env', 'axios'],
                message: 'src/domain imports no React and no I/O.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['dev/**', 'scripts/**', './*.config.js', ...TEST_FILES],
      env: { browser: true, node: true },
    },
    { files: ['tests/**'], env: { jest: true } },
  ],
};
