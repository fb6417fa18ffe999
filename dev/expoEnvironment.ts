/** Keeps Expo CLI from contacting expo.dev or downloading DevTools. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const EXPO_CLI = require.resolve('expo/bin/cli');
