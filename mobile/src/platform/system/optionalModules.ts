/* eslint-disable @typescript-eslint/no-require-imports -- These modules throw while loading when their native half is missing or belongs to the other platform, so each loads on first use. */

export function loadAppIntents(): typeof import('expo-app-intents') {
  return require('expo-app-intents');
}

export function loadIosWidget(): typeof import('../../../widgets/iosStatusWidget') {
  return require('../../../widgets/iosStatusWidget');
}

export function loadAndroidWidget(): typeof import('../../../widgets/androidStatusWidget') {
  return require('../../../widgets/androidStatusWidget');
}
