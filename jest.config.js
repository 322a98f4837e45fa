// A time zone with DST, so that date arithmetic is tested across its transitions.
process.env.TZ = 'America/New_York';

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@content/(.*)$': '<rootDir>/content/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
};

function createPlatformProject(platform) {
  // The preset's Babel caller, with the flag that Metro sets for React Compiler.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  // With an empty cache, the first flow in each worker also waits for Babel to transform the app.
  testTimeout: 240_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src/lib,content,dev,test}/**/*.test.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
