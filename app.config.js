import project from './package.json' with { type: 'json' };

const { env } = process;
const APP_ID = env.APP_ID ?? 'org.example.offlinedatacollection';
const microphonePermission = 'The microphone records the answers that a survey asks to hear.';

export default {
  name: 'Offline Data Collection',
  slug: project.name,
  scheme: project.name,
  version: project.version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // A backup would copy answers to the cloud account of whoever owns the phone.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    './plugins/withLargeAsyncStorage.cjs',
    './plugins/withoutCloudBackup.cjs',
    ['expo-localization', { supportsRTL: true }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    [
      'expo-camera',
      {
        cameraPermission:
          'The camera takes the photos, videos and barcodes that a survey asks for.',
        microphonePermission,
      },
    ],
    [
      'expo-location',
      { locationWhenInUsePermission: 'Your location marks where an interview took place.' },
    ],
  ],
  extra: {
    firebase: {
      projectId: env.FIREBASE_PROJECT_ID ?? 'demo-offline-data',
      apiKey: env.FIREBASE_API_KEY ?? 'demo-key',
    },
    region: env.FUNCTIONS_REGION ?? 'us-central1',
    webUrl: env.WEB_URL ?? 'http://localhost:8081',
    mapboxToken: env.MAPBOX_TOKEN ?? '',
    mapboxUrl: env.MAPBOX_URL ?? 'https://api.mapbox.com',
  },
};
