const expoPreset = require('jest-expo/jest-preset');

// No result may depend on the machine's zone, so the tests run in one far from UTC.
process.env.TZ = 'Pacific/Chatham';

const [dependencyPattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  clearMocks: true,
};

const BABEL_PATTERN = '\\.[jt]sx?$';

function createPlatformProject(platform) {
  const [, { caller }] = require(`jest-expo/${platform}/jest-preset`).transform[BABEL_PATTERN];
  return {
    ...sharedConfig,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/{screens,services}/**/*.test?(.${platform}).{ts,tsx}`],
    // Metro sets this flag from `experiments.reactCompiler`.
    transform: {
      [BABEL_PATTERN]: ['babel-jest', { caller: { ...caller, supportsReactCompiler: true } }],
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPlatform.ts'],
    // @noble/hashes and the Redux packages resolve to ES modules under the react-native export condition.
    transformIgnorePatterns: [
      dependencyPattern.replace('(?!(', '(?!(immer|react-redux|@reduxjs|@noble|'),
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = {
  // The first test of a file includes a cold Babel transform of every route.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      transformIgnorePatterns: ['/node_modules/(?!@noble/)'],
      testMatch: ['<rootDir>/test/{domain,database,usecases,config}/**/*.test.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
