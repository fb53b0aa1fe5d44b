const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/(dist|data|\\.cache)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFilesAfterEnv: ['<rootDir>/tests/phone/support/setup.ts'],
  transform: {
    '\\.[jt]sx?$': ['<rootDir>/tests/phone/support/transformer.js', { caller: { name: 'metro', bundler: 'jest', platform } }],
  },
  // These packages ship only ES modules or untranspiled source.
  transformIgnorePatterns: [
    'node_modules/(?!((jest-)?react-native|@react-native|expo|@expo|@sentry/react-native|@shopify/flash-list|@gorhom|standard-navigation))',
  ],
});

module.exports = { projects: [project('ios'), project('android')], globalSetup: '<rootDir>/tests/phone/support/build-server.js', testTimeout: 300_000 };
