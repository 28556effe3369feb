const SHIPPED_AS_SOURCE = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@sentry',
  'uniwind',
  '@rn-primitives',
  '@shopify/flash-list',
  '@formatjs',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/tests/**/*.test.tsx'],
  setupFiles: ['<rootDir>/tests/support/native-modules.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/tests/support/stylesheet.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  maxWorkers: 2,
  // The first render of a file loads, and on a new machine compiles, the whole app.
  testTimeout: 300_000,
};
