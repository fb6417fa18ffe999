import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';

import {
  NOTIFICATION_LABELS,
  notificationTargetSchema,
  type LocalNotification,
  type LocalNotifications,
} from '../../types/notifications';
import { runOptionalFeature } from './runOptionalFeature';

async function requestPermission(): Promise<void> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted || !canAskAgain || AppState.currentState !== 'active') return;
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

async function postNotification({ title, body, target }: LocalNotification): Promise<void> {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid) {
    const name = NOTIFICATION_LABELS[target.kind];
    await setNotificationChannelAsync(target.kind, { name, importance: AndroidImportance.HIGH });
  }
  // Both triggers deliver at once, so nothing is left to fire after the app has closed.
  await scheduleNotificationAsync({
    content: { title, body, data: target, sound: true },
    trigger: isAndroid ? { channelId: target.kind } : null,
  });
}

/** The only user of expo-notifications. It calls none of the library's push functions. */
export function createLocalNotifications(): LocalNotifications {
  // Android's process lifecycle reports the background 700 ms late, and asks the handler until then.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    hasPermission: async () => (await getPermissionsAsync()).granted,
    requestPermission: () => runOptionalFeature('notificationPermission', requestPermission),
    openSystemSettings: () => Linking.openSettings(),
    postNotification: (notification) =>
      runOptionalFeature('notification', () => postNotification(notification)),
    onTap(listener) {
      function handleResponse(response: NotificationResponse | null): void {
        const target = notificationTargetSchema.safeParse(
          response?.notification.request.content.data,
        );
        if (!target.success) return;
        clearLastNotificationResponse();
        listener(target.data);
      }
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      handleResponse(getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
