import { AppRegistry, Platform } from 'react-native';

import type { BackgroundService } from '../../types/systemAdapters';
import { subscribeToSystemEvent, type SystemModule } from './systemModule';

/** ConnectionService.kt starts this task. Android runs timers only while a task is pending. */
const TASK_NAME = 'keepConnections';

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
    onDisconnectRequest: (listener) =>
      subscribeToSystemEvent(systemModule, 'onDisconnectRequest', listener),
    onAppClose: (listener) => subscribeToSystemEvent(systemModule, 'onAppClose', listener),
  };
}
