import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { createLocalNotifications } from './createLocalNotifications';

const TARGET = { kind: 'jobEnd', profileId: 'profile', subjectId: 'job' };

beforeEach(() => jest.clearAllMocks());

test('posts at once, on the channel of its kind on Android', async () => {
  await createLocalNotifications().postNotification({ title: 'a', body: 'b', target: TARGET });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'a', body: 'b', data: TARGET, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: 'jobEnd' } : null,
  });
});

test.each([
  [{ granted: false, canAskAgain: true }, 1],
  [{ granted: false, canAskAgain: false }, 0],
  [{ granted: true, canAskAgain: true }, 0],
])('with the permission %j shows %d dialogs', async (permission, expectedCount) => {
  AppState.currentState = 'active';
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  await createLocalNotifications().requestPermission();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

test('reports the tap that launched the app', () => {
  const notification = { request: { content: { data: TARGET } } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });
  const listener = jest.fn();
  createLocalNotifications().onTap(listener);
  expect(listener).toHaveBeenCalledWith(TARGET);
});
