const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'benchmarks/**'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
/** What Hermes lacks of the built-ins that `lib` in tsconfig.json declares. */
const UNSUPPORTED_BUILT_INS = [
  { property: 'toSorted' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));
/** A layer may import only the layers that follow it. */
const LAYERS = ['app', 'components', 'hooks', 'stores', 'lib'];

const developmentImports = {
  regex: '(^|/)(dev|test|e2e|benchmarks)/',
  message: 'Production code must not import development code.',
};
const deviceImports = {
  regex: '(^|/)services/device',
  message: 'Only an entry point imports services/device. Use useServices().',
};
const libraryValueImports = {
  regex: '^(@/|(\\.\\./)+)lib/',
  allowTypeImports: true,
  message: 'In services, only createDeviceServices imports values from lib.',
};
const networkImports = { group: ['expo/fetch'], message: 'The app makes no network requests.' };
const frameworkImports = {
  regex: '^(react|expo|zustand|@react-native|@expo|@shopify|@/(context|i18n))',
  message: 'lib and content must not depend on React, React Native or Expo.',
};

function createLayerPattern(forbiddenLayers) {
  return {
    regex: `^(@/|(\\.\\./)+(src/)?)(${forbiddenLayers.join('|')})/`,
    message: `Imports run one way: ${LAYERS.join(' → ')} → content.`,
  };
}

function restrictImports(files, patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [developmentImports, networkImports, ...patterns] },
      ],
    },
  };
}

const LETTER = '/[A-Za-z\\u3040-\\u9fff]/';
const TEXT_PROPS = '/^(aria-label|title|subtitle|placeholder|message|label|.*Label|.*Hint)$/';
const untranslatedTextSelectors = [
  `JSXText[value=${LETTER}]`,
  `JSXElement > JSXExpressionContainer > Literal[value=${LETTER}]`,
  `JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=${LETTER}]`,
];

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', '**/expo-env.d.ts', '{,dev/}{ios,android}'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['index.ts', 'src/**', 'content/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS, '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map((property) => ({ property })),
        ...UNSUPPORTED_BUILT_INS,
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ":matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=' ']",
          message: 'React Native cannot render a space outside a Text component.',
        },
        ...untranslatedTextSelectors.map((selector) => ({
          selector,
          message: 'Text that users see belongs in content/strings.',
        })),
      ],
    },
  },
  restrictImports('index.ts', []),
  restrictImports('src/**', [deviceImports]),
  restrictImports('src/components/**', [deviceImports, createLayerPattern(LAYERS.slice(0, 1))]),
  restrictImports('src/hooks/**', [deviceImports, createLayerPattern(LAYERS.slice(0, 2))]),
  restrictImports('src/stores/**', [deviceImports, createLayerPattern(LAYERS.slice(0, 3))]),
  restrictImports('src/services/**', [createLayerPattern(LAYERS.slice(0, 4)), libraryValueImports]),
  restrictImports('src/services/device/createDeviceServices.ts', [
    createLayerPattern(LAYERS.slice(0, 4)),
  ]),
  restrictImports('src/lib/**', [
    deviceImports,
    frameworkImports,
    createLayerPattern(LAYERS.slice(0, 4)),
  ]),
  restrictImports('content/**', [deviceImports, frameworkImports, createLayerPattern(LAYERS)]),
]);
