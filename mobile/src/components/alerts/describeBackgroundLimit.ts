import { Platform } from 'react-native';

/** For how long alerts and notifications go on after the user has left the app. */
export function describeBackgroundLimit(): string {
  return Platform.OS === 'android'
    ? 'In the background, connected servers are checked every 30 seconds. Nothing fires once you close the app or remove it from Recents.'
    : 'iOS stops the app about 30 seconds after you leave it. Nothing fires after that, or while the app is closed.';
}
