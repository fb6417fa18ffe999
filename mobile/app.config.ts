import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.tensorside';
const MAX_SHARED_FILE_COUNT = 100;
const BACKGROUND_COLOR = '#0F172A';

/** The delegates are in modules/system/ios. */
const SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: true,
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      {
        UISceneConfigurationName: 'Default Configuration',
        UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).WindowSceneDelegate',
      },
    ],
    UIWindowSceneSessionRoleExternalDisplayNonInteractive: [
      {
        UISceneConfigurationName: 'External Display',
        UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).ExternalDisplaySceneDelegate',
      },
    ],
  },
};

// No `initialLayout`: in expo-widgets 58.0.34 the script that bundles it fails the native build.
// The app registers the layouts in widgets/ at launch.
const STATUS_WIDGET = {
  name: 'ServerStatus',
  displayName: 'Server status',
  description: 'CPU, memory and GPUs, as of your last connection.',
  ios: {
    supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryCircular', 'accessoryRectangular'],
    configuration: {
      title: 'Server status',
      parameters: {
        server: {
          title: 'Server',
          type: 'enum',
          dynamic: true,
          values: [{ name: 'Most recent', value: 'latest' }],
          default: 'latest',
        },
      },
    },
  },
  android: { minWidth: 250 },
};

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
      UIApplicationSceneManifest: SCENE_MANIFEST,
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
    // For the service that keeps sessions open in the background.
    permissions: [
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.WAKE_LOCK',
    ],
    blockedPermissions: [
      'android.permission.CHANGE_NETWORK_STATE',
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
  experiments: {
    inlineModules: { watchedDirectories: ['app-intents', 'modules/system/ios'] },
  },
  plugins: [
    './plugins/withAssistantActions',
    './plugins/withLoopbackCleartext',
    './plugins/withoutDeviceTransfer',
    './plugins/withoutPush',
    './plugins/withStableActivity',
    './plugins/withStorageSize',
    'expo-app-intents',
    ['expo-notifications', { enableRemoteNotifications: false }],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widgets`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        enableAndroid: true,
        widgets: [STATUS_WIDGET],
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    // The system's photo picker needs none of these.
    [
      'expo-image-picker',
      { photosPermission: false, cameraPermission: false, microphonePermission: false },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          extensionBundleIdentifier: `${APPLICATION_ID}.share`,
          appGroupId: `group.${APPLICATION_ID}`,
          activationRule: {
            supportsFileWithMaxCount: MAX_SHARED_FILE_COUNT,
            supportsImageWithMaxCount: MAX_SHARED_FILE_COUNT,
            supportsMovieWithMaxCount: MAX_SHARED_FILE_COUNT,
          },
        },
        android: { enabled: true, singleShareMimeTypes: ['*/*'], multipleShareMimeTypes: ['*/*'] },
      },
    ],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Tensorside uses Face ID to unlock the app and protected servers.' },
    ],
  ],
};

export default config;
