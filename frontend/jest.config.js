const SHIPPED_UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@gorhom',
  '@rnmapbox',
  'i18n-js',
  'make-plural',
  'unicode-segmenter',
];

module.exports = {
  // The first render compiles the whole app.
  testTimeout: 120_000,
  projects: ['android', 'ios'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    setupFiles: ['./test/nativeModules.js'],
    setupFilesAfterEnv: ['./test/setup.js'],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/noStyles.js' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${SHIPPED_UNCOMPILED.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
