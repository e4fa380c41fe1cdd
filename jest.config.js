import expoPreset from 'jest-expo/jest-preset.js';

const ESM_ONLY_PACKAGES = ['uuid', 'p-limit', 'yocto-queue'];

const [dependencyPattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

function createProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`),
    testEnvironment: '<rootDir>/test/support/jest/environment.mjs',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '<rootDir>/test/support/jest/moduleMocks.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/lifecycle.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [
      dependencyPattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES.join('|')}|`),
      ...otherIgnorePatterns,
    ],
  };
}

export default {
  // The first render of a run transforms most of React Native.
  testTimeout: 120_000,
  // A worker's heap grows with each test file. Above about 2 GB, it takes longer to exit than the
  // 500 ms that Jest allows, and Jest reports that as a leak.
  workerIdleMemoryLimit: '800MB',
  projects: [createProject('ios', ['app', 'acceptance']), createProject('android', ['acceptance'])],
};
