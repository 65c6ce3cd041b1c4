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
  // The only limit in real time. It is generous, as a file's first render also compiles much of the app.
  testTimeout: 600_000,
  projects: ['android', 'ios'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    // Time passes only while a test waits, so neither a slow machine nor the date can change a result.
    fakeTimers: {
      enableGlobally: true,
      now: Date.parse('2027-01-06T12:00+05:30'),
      doNotFake: ['nextTick', 'queueMicrotask'],
    },
    clearMocks: true,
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
