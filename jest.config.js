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
  roots: ['<rootDir>/server', '<rootDir>/integration'],
  testMatch: ['**/*.test.ts'],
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

module.exports = { projects: [phone('ios'), phone('android'), server], testTimeout: 60_000 };
