const { findPostgres } = require('./server/testing/postgresCluster');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

const onNode = {
  testEnvironment: 'node',
  moduleNameMapper,
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // These ship only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!(jose|cookie)/)'],
};

// What neither draws nor calls a native module is the same on every platform, so it runs once.
const logic = {
  ...onNode,
  displayName: 'logic',
  testMatch: ['<rootDir>/src/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/src/services/device/'],
};

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/app', '<rootDir>/journeys'],
  setupFiles: ['<rootDir>/src/components/testing/nativeModules.ts'],
  testMatch: ['**/*.test.tsx', '<rootDir>/{app,journeys,src/services/device}/**/*.test.ts'],
  // The preset would load uuid's ES module without compiling it.
  moduleNameMapper: { ...moduleNameMapper, '^uuid$': require.resolve('uuid') },
});

const server = {
  ...onNode,
  displayName: 'server',
  testMatch: ['<rootDir>/server/**/*.test.ts', '<rootDir>/integration/**/*.test.ts'],
  testPathIgnorePatterns: ['\\.postgres\\.test\\.ts$'],
};

// The server's tests again, on a throw-away cluster. A `*.postgres.test.ts` runs only here.
const postgres = {
  ...server,
  displayName: 'postgres',
  testMatch: ['<rootDir>/server/**/*.test.ts', '<rootDir>/integration/{sync*,*.postgres}.test.ts'],
  testPathIgnorePatterns: [],
  globals: { ON_POSTGRES: true },
  globalSetup: '<rootDir>/server/testing/postgresSetup.js',
  globalTeardown: '<rootDir>/server/testing/postgresTeardown.js',
};

const withPostgres = findPostgres() || process.env.REQUIRE_POSTGRES === '1';

module.exports = {
  projects: [logic, phone('ios'), phone('android'), server, ...(withPostgres ? [postgres] : [])],
  testTimeout: 60_000,
  // Phone tests grow a worker to 2 GB, which takes longer to free than the 500 ms that Jest gives it to exit.
  workerIdleMemoryLimit: '700MB',
};
