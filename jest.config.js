const SCRIPT_PATTERN = '\\.[jt]sx?$';
/** Packages whose React Native build is ESM, in addition to those that jest-expo lists. */
const ESM_PACKAGES = ['firebase', '@firebase', '@shopify', 'gifted-charts-core'];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform[SCRIPT_PATTERN];
  const babelTransform = [
    'babel-jest',
    { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
  ];

  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    // Metro uses this entry. The CommonJS build has worklets compiled for an old Reanimated.
    moduleNameMapper: {
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.ts'],
    transform: { [SCRIPT_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // By default, two cores give one worker.
  maxWorkers: '100%',
  // A screen's modules are compiled while its test runs.
  testTimeout: 180_000,
};
