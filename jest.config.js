const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const project = (platform, folders) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: folders.map((folder) => `<rootDir>/${folder}/**/*.test.js`),
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  // Jest must also transform the dependencies that ship only ES modules.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(nanoid|p-timeout|culori|@shopify/react-native-skia|'),
  ),
});

module.exports = {
  testTimeout: 60000,
  projects: [
    project('ios', ['src', 'test']),
    project('android', ['src/screens', 'src/components', 'src/services']),
  ],
};
