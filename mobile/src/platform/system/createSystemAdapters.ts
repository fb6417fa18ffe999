import { Dimensions, Platform } from 'react-native';

import type { HardwareKeyboard, SystemAdapters, WindowManager } from '../../types/systemAdapters';
import { createAppLinks } from './createAppLinks';
import { createBackgroundService } from './createBackgroundService';
import { createLocalNotifications } from './createLocalNotifications';
import { createSoftKeyboard } from './createSoftKeyboard';
import { createStatusPublisher } from './createStatusPublisher';
import { runOptionalFeature } from './runOptionalFeature';
import { findSystemModule, subscribeToSystemEvent, type SystemModule } from './systemModule';

/** Android's definition of a large screen, in dp. */
const MIN_TABLET_SIZE = 600;

function createHardwareKeyboard(systemModule: SystemModule | null): HardwareKeyboard {
  return {
    modifier: Platform.OS === 'ios' ? 'command' : 'ctrlShift',
    setKeyBindings: (bindings) =>
      void runOptionalFeature('keyBindings', () => systemModule?.setKeyBindings(bindings)),
    onShortcut: (listener) => subscribeToSystemEvent(systemModule, 'onShortcut', listener),
    onAttachmentChange(listener) {
      void runOptionalFeature('keyboard', () =>
        listener(systemModule?.isKeyboardAttached() ?? false),
      );
      return subscribeToSystemEvent(systemModule, 'onKeyboardChange', ({ isAttached }) =>
        listener(isAttached),
      );
    },
  };
}

function isTablet(): boolean {
  if (Platform.OS === 'ios') return Platform.isPad;
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_SIZE;
}

function createWindowManager(systemModule: SystemModule | null): WindowManager {
  return {
    // A getter, because unfolding changes the screen.
    get canOpenWindow() {
      return systemModule !== null && isTablet();
    },
    async openWindow() {
      if (!systemModule) throw new Error('Native module is missing: name=SystemModule');
      await systemModule.openWindow();
    },
    setWindowPrivacy: (isEnabled) =>
      void runOptionalFeature('windowPrivacy', () => systemModule?.setWindowPrivacy(isEnabled)),
    onWindowEvent: (listener) => subscribeToSystemEvent(systemModule, 'onWindowEvent', listener),
  };
}

export function createSystemAdapters(systemModule = findSystemModule()): SystemAdapters {
  return {
    hardwareKeyboard: createHardwareKeyboard(systemModule),
    softKeyboard: createSoftKeyboard(systemModule),
    windowManager: createWindowManager(systemModule),
    appLinks: createAppLinks(systemModule),
    backgroundService: createBackgroundService(systemModule),
    localNotifications: createLocalNotifications(),
    publishStatus: createStatusPublisher(),
  };
}
