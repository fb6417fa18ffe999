import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.tensorside';
const BACKGROUND_COLOR = '#0F172A';

const config: ExpoConfig = {
  name: 'Tensorside',
  slug: 'tensorside',
  scheme: 'tensorside',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Tensorside connects to the servers you add on your local network.',
      // Shows the local file panel's directory in the Files app.
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  extra: {
    syncUrl: process.env.TENSORSIDE_SYNC_URL,
    desktopUrl: process.env.TENSORSIDE_DESKTOP_URL,
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Tensorside uses Face ID to unlock the app and protected servers.' },
    ],
  ],
};

export default config;
