/** Name prefixes of the packages that ship source or ES modules, which Babel must compile. */
const compiledPackagePrefixes = [
  '@?expo',
  '@?react-native',
  '@gorhom',
  '@legendapp',
  '@tanstack',
  'direction',
  'lucide-react-native',
  'standard-navigation',
];

function createProject(platform) {
  const babelTransform = [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
  ];
  return {
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/test/native/*.test.{ts,tsx}',
      `<rootDir>/test/native/${platform}/*.test.{ts,tsx}`,
    ],
    testEnvironment: '<rootDir>/test/native/support/environment.mjs',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/set-up-device.ts'],
    // Metro loads this package's source, whose worklets differ from those of its CommonJS build.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${compiledPackagePrefixes.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-worklets/plugin/',
      '/support/environment.mjs',
    ],
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: 2,
  // With an empty cache, the first test of a run waits while Babel compiles the whole app.
  testTimeout: 300_000,
};
