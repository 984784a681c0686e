/** Package name prefixes that ship ESM, JSX or Flow and need Babel. */
const TRANSPILED_PACKAGES = ['@?react-native', '@?expo', '@formatjs', 'standard-navigation'];

/** A file named `*.android.test.js` or `*.ios.test.js` runs on that platform only. */
const createPhoneProject = (platform, excludedPlatform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/support/phone/setup.js'],
  testMatch: ['<rootDir>/test/phone/**/*.test.js', `!**/*.${excludedPlatform}.test.js`],
  transform: {
    // The preset's entry, plus a plugin for `import()`, which Jest's CommonJS runtime rejects.
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'jest', platform },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

export default {
  projects: [
    { displayName: 'logic', testMatch: ['<rootDir>/test/logic/**/*.test.js'] },
    createPhoneProject('android', 'ios'),
    createPhoneProject('ios', 'android'),
  ],
  // With a cold Babel cache, the first screen test also transpiles React Native.
  testTimeout: 180_000,
};
