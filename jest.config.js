const onNode = (name, options = {}) => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/tests/${name}/**/*.test.ts`],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  ...options,
});

const shippedUntranspiled = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  'color[^/]*',
  'immer',
  'lucide-react-native',
  'react-redux',
];

const onReactNative = (name) => ({
  displayName: name,
  preset: '@react-native/jest-preset',
  testMatch: [`<rootDir>/tests/${name}/**/*.test.{ts,tsx}`],
  setupFilesAfterEnv: ['<rootDir>/tests/app/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${shippedUntranspiled.join('|')})/)`,
  ],
});

module.exports = {
  testTimeout: 60_000,
  // Each worker opens database connections, and PostgreSQL allows 100 by default.
  maxWorkers: 3,
  projects: [
    onNode('core'),
    onNode('contract'),
    onNode('server', {
      globalSetup: '<rootDir>/tests/server/support/build.ts',
    }),
    onReactNative('app'),
    onReactNative('device'),
  ],
};
