const { findPostgres } = require('./server/testing/postgresCluster');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/app'],
  testMatch: ['**/*.test.ts?(x)'],
  moduleNameMapper,
});

const server = {
  displayName: 'server',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/server/**/*.test.ts', '<rootDir>/integration/**/*.test.ts'],
  testPathIgnorePatterns: ['\\.postgres\\.test\\.ts$'],
  moduleNameMapper,
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
      },
    ],
  },
  // These ship only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!(jose|cookie)/)'],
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
  projects: [phone('ios'), phone('android'), server, ...(withPostgres ? [postgres] : [])],
  testTimeout: 60_000,
};
