import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const SOURCE_DIRECTORY = 'packages/mobile/src';

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['services'],
  ['domain'],
];

const PREVIEW_IMPORTS = {
  regex: '(^|/)(dev|test|e2e)/|^(react-dom|react-native-web|maplibre-gl)',
  message: 'Phone code must not import preview or test code.',
};
const DEVICE_IMPORTS = {
  group: [
    '**/device/**',
    '@react-native-async-storage/async-storage',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    '@sayem314/react-native-keep-awake',
    'react-native-background-actions',
    'react-native-maps',
    'react-native-tts',
  ],
  message: 'Use the interface from useServices(); index.js supplies it.',
};
const IMPURE_IMPORTS = {
  regex: '^(@?react|axios|i18next)|/(theme|i18n|navigation)/',
  message: 'domain/ is pure TypeScript, with no React or I/O.',
};

function getHigherLayerImports(directory) {
  const layerIndex = LAYERS.findIndex(layer => layer.includes(directory));
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  return {
    regex: `^(\\.\\./)+(${higherDirectories.join('|')})/`,
    message: `${directory}/ must not import from a higher layer.`,
  };
}

function restrictImports(filePattern, ...patterns) {
  return {
    files: [`${SOURCE_DIRECTORY}/${filePattern}`],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [PREVIEW_IMPORTS, ...patterns] },
      ],
    },
  };
}

function restrictLayerImports(directory, ...patterns) {
  return restrictImports(
    `${directory}/**`,
    DEVICE_IMPORTS,
    getHigherLayerImports(directory),
    ...patterns
  );
}

export default defineConfig(
  globalIgnores([
    '**/{android,ios,build,dist,generated,test-results}/',
    'packages/server/',
  ]),
  {
    files: ['**/*.{js,mjs}'],
    extends: [js.configs.recommended],
    languageOptions: {
      globals: { ...globals.node, ...globals.jest, __DEV__: 'readonly' },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [js.configs.recommended, tseslint.configs.recommended],
  },
  {
    files: ['packages/mobile/{App.tsx,{src,dev}/**/*.{ts,tsx}}'],
    extends: [
      tseslint.configs.recommendedTypeCheckedOnly,
      reactHooks.configs.flat.recommended,
    ],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: [`${SOURCE_DIRECTORY}/**`], rules: { 'no-console': 'error' } },
  restrictImports('**', DEVICE_IMPORTS),
  restrictLayerImports('components'),
  restrictLayerImports('hooks'),
  restrictLayerImports('context'),
  restrictLayerImports('services'),
  restrictLayerImports('domain', IMPURE_IMPORTS),
  restrictImports('services/device/**', getHigherLayerImports('services')),
  // This module re-exports the generated API types.
  restrictImports('domain/apiTypes.ts', IMPURE_IMPORTS)
);
