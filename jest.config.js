/** Package name prefixes that ship ESM, JSX or Flow and need Babel. */
const TRANSPILED_PACKAGES = ['@?react-native', '@?expo', '@formatjs', 'standard-navigation'];

/**
 * The preset's transform, plus React Compiler as in app.json and a plugin for `import()`, which
 * Jest's CommonJS runtime rejects. The compiler skips a file if `isNodeModule`.
 */
const createBabelTransform = ({ platform, isNodeModule }) => [
  'babel-jest',
  {
    caller: { name: 'metro', bundler: 'jest', platform, isNodeModule, supportsReactCompiler: true },
    plugins: ['@babel/plugin-transform-dynamic-import'],
  },
];

/** A file named `*.android.test.js` or `*.ios.test.js` runs on that platform only. */
const createPhoneProject = (platform, excludedPlatform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/support/phone/setup.js'],
  testMatch: ['<rootDir>/test/phone/**/*.test.js', `!**/*.${excludedPlatform}.test.js`],
  transform: {
    '/node_modules/.+\\.[jt]sx?$': createBabelTransform({ platform, isNodeModule: true }),
    '\\.[jt]sx?$': createBabelTransform({ platform, isNodeModule: false }),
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
