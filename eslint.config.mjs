import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Each layer of the app may import only the ones after it. */
const appLayers = [
  'navigators',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'lib',
].map((layer) => `./src/${layer}`);

const importZones = [
  ...appLayers.slice(1).map((target, index) => ({
    target,
    from: appLayers.slice(0, index + 1),
  })),
  { target: [...appLayers, './src/App.tsx'], from: './src/device' },
  { target: './core', from: ['./src', './server'] },
  { target: './src', from: './server' },
  { target: './server', from: './src' },
  { target: './server/src/db', from: './server/src', except: ['./db'] },
  {
    target: ['./core', './src', './server', './index.js'],
    from: ['./dev', './tests', './bench'],
  },
  { target: './dev', from: ['./tests', './bench'] },
];

const deviceLibraries = {
  group: [
    '@notifee/*',
    'react-native-geolocation-service',
    'react-native-keychain',
    'react-native-maps',
    'react-native-mmkv',
    'react-native-vision-camera*',
    'socket.io-client',
  ],
  message: 'Only src/device/ touches a device library. Use its service.',
};

const iconBarrel = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import each icon by itself: the barrel adds 1.7 MB to the bundle.',
};

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', '**/dist', 'test-results']),
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['{core,src,server,dev,bench}/**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['src/**'],
    ignores: ['src/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [iconBarrel], patterns: [deviceLibraries] },
      ],
    },
  },
  {
    files: ['core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|zod$|luxon$)',
              message: 'core/ knows no React, Node or Sequelize.',
            },
          ],
        },
      ],
    },
  },
);
