const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/test/phone/**/*.test.js'],
});

export default {
  projects: [
    { displayName: 'logic', testMatch: ['<rootDir>/test/logic/**/*.test.js'] },
    phone('android'),
    phone('ios'),
  ],
};
