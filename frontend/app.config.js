const { light, dark } = require('./app/theme/palette.json');
const { version } = require('./package.json');

const name = 'Cook Hiring';
const appId = process.env.APP_ID ?? 'org.example.cookhiring';
const cameraPermission = 'Take a photo for your profile, a chat or an ID check.';
const microphonePermission = 'Talk on voice calls in the app.';

module.exports = {
  name,
  version,
  slug: 'cook-hiring',
  scheme: 'cookhiring',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './app/assets/icon.png',
  experiments: { baseUrl: '/app' },
  ios: { bundleIdentifier: appId },
  android: {
    package: appId,
    // A backup would carry cached chats and results past a sign-out or a deletion.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './app/assets/mark.png', backgroundColor: light.panel },
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (permission) => `android.permission.${permission}`,
    ),
  },
  web: { bundler: 'metro', output: 'single', favicon: './app/assets/icon.png', themeColor: light.bar },
  plugins: [
    'expo-font',
    'expo-image',
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './app/assets/splash.png',
        imageWidth: 160,
        backgroundColor: light.panel,
        dark: { backgroundColor: dark.panel },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Find cooks and jobs near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo for your profile, a chat or an ID check.',
        cameraPermission,
        microphonePermission,
      },
    ],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    [
      'react-native-audio-api',
      {
        iosMicrophonePermission: microphonePermission,
        androidPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.MODIFY_AUDIO_SETTINGS'],
        androidForegroundService: false,
        disableFFmpeg: true,
      },
    ],
  ],
};
