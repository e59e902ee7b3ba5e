const aliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(domain|locales|server|dev|test)/(.*)$': '<rootDir>/$1/$2',
};

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.cache|\\.demo)/'],
  moduleNameMapper: aliases,
};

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
  ],
};
