import { AppRegistry, AppState, PermissionsAndroid, Platform } from 'react-native';

import type { BackgroundService } from '../../types/systemAdapters';
import { runOptionalFeature } from './runOptionalFeature';
import { subscribeToSystemEvent, type SystemModule } from './systemModule';

/** ConnectionService.kt starts this task. Android runs timers only while a task is pending. */
const TASK_NAME = 'keepConnections';
const MIN_API_LEVEL_WITH_NOTIFICATION_PERMISSION = 33;

export function createBackgroundService(systemModule: SystemModule | null): BackgroundService {
  let isRunning = false;
  let finishTask: (() => void) | undefined;
  if (Platform.OS === 'android') {
    AppRegistry.registerHeadlessTask(TASK_NAME, () => async () => {
      if (isRunning) await new Promise<void>((resolve) => (finishTask = resolve));
    });
  }

  return {
    async setActivity(activity) {
      isRunning = activity !== null;
      if (activity) return systemModule?.startBackgroundActivity(activity);
      finishTask?.();
      await systemModule?.stopBackgroundActivity();
    },
    async requestPermission() {
      const needsPermission =
        Platform.OS === 'android' && Platform.Version >= MIN_API_LEVEL_WITH_NOTIFICATION_PERMISSION;
      if (!needsPermission || AppState.currentState !== 'active') return;
      await runOptionalFeature('notificationPermission', () =>
        PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS'),
      );
    },
    onDisconnectRequest: (listener) =>
      subscribeToSystemEvent(systemModule, 'onDisconnectRequest', listener),
  };
}
