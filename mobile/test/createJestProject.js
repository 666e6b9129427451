const path = require('node:path');

const MOBILE_DIRECTORY = path.join(__dirname, '..');
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'nativewind',
  'firebase',
  '@firebase',
];

/** The Jest project that runs the app under jest-expo's preset for `platform`, `ios` or `android`. */
module.exports = function createJestProject(platform) {
  // Jest would load the snapshot resolver through this Babel config while that config is still loading.
  const { watchPlugins, snapshotResolver, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    configFile: path.join(MOBILE_DIRECTORY, 'babel.config.js'),
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    ...preset,
    rootDir: MOBILE_DIRECTORY,
    resolver: require.resolve('react-native-worklets/jest/resolver.js'),
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Metro takes this subpath's source; in its compiled build the worklets plugin misses callbacks.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        require.resolve('react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts'),
    },
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
      '\\.css$': require.resolve('jest-expo/src/preset/assetFileTransformer.js'),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(jest-expo|${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [...preset.setupFiles, require.resolve('react-native-gesture-handler/jestSetup')],
    setupFilesAfterEnv: [path.join(__dirname, 'mockNativeModules.js')],
  };
};
