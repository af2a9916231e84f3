const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'immer',
  'react-redux',
  '@reduxjs/toolkit',
];

/** Renders components under one platform's preset. */
function createPlatformProject(platform) {
  const { transform, setupFiles } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'], ...transform },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    setupFiles: [...setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpRendering.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    { displayName: 'unit', testEnvironment: 'node', testMatch: ['<rootDir>/{src,test,plugins}/**/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
