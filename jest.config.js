const aliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(domain|locales|server|dev|test)/(.*)$': '<rootDir>/$1/$2',
};

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.cache|\\.demo)/'],
  moduleNameMapper: aliases,
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/test/phone/environment.js',
  testMatch: ['**/*.phone.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/mocks.ts'],
  // Babel is slow, and runs once for each platform. It keeps the rest, since React Native is written in Flow.
  transform: {
    '\\.tsx?$|/node_modules/react-native-calendars/.*\\.js$': [
      '@swc/jest',
      {
        jsc: {
          target: 'es2022',
          parser: { syntax: 'typescript', tsx: true },
          transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false },
        },
      },
    ],
  },
  transformIgnorePatterns: [
    ...require('jest-expo/jest-preset').transformIgnorePatterns,
    // Plain CommonJS already.
    '/node_modules/([^/]+/lib/commonjs|expo/virtual/streams|expo-router/build).*\\.js$',
  ],
  moduleNameMapper: {
    ...aliases,
    // The entry that Metro takes. React warns of the other's old JSX transform.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    // Jest cannot load the ES modules that lucide offers to React Native.
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts', '!**/*.phone.test.ts'],
      transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    },
    phone('ios'),
    phone('android'),
  ],
};
