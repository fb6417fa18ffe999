import type { LocalNotification, NotificationTarget } from '../../mobile/src/types/notifications';
import type {
  BackgroundActivity,
  ShortcutModifier,
  StatusSnapshot,
  WindowEvent,
} from '../../mobile/src/types/systemAdapters';

function createEmitter<Event>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener: (event: Event) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event: Event) => listeners.forEach((listener) => listener(event)),
  };
}

/** `system` plays the operating system, and records what the app has told it. */
export function createFakeSystemAdapters() {
  const system = {
    shortcuts: createEmitter<{ shortcutId: string; windowId: string }>(),
    keyboardAttachment: createEmitter<boolean>(),
    softKeyboardVisibility: createEmitter<boolean>(),
    keyboardRequestCount: 0,
    windowEvents: createEmitter<WindowEvent>(),
    links: createEmitter<string>(),
    disconnectRequests: createEmitter<void>(),
    appClosures: createEmitter<void>(),
    notificationTaps: createEmitter<NotificationTarget>(),
    notifications: [] as LocalNotification[],
    hasNotificationPermission: true,
    permissionRequestCount: 0,
    launchLink: null as string | null,
    openedWindowCount: 0,
    areWindowsPrivate: false,
    backgroundActivity: null as BackgroundActivity | null,
    snapshot: null as StatusSnapshot | null,
  };
  return {
    system,
    hardwareKeyboard: {
      modifier: 'command' as ShortcutModifier,
      setKeyBindings: () => {},
      onShortcut: system.shortcuts.subscribe,
      onAttachmentChange: system.keyboardAttachment.subscribe,
    },
    softKeyboard: {
      onVisibilityChange: system.softKeyboardVisibility.subscribe,
      show: () => void (system.keyboardRequestCount += 1),
    },
    windowManager: {
      canOpenWindow: true,
      openWindow: async () => void (system.openedWindowCount += 1),
      setWindowPrivacy: (isEnabled: boolean) => void (system.areWindowsPrivate = isEnabled),
      onWindowEvent: system.windowEvents.subscribe,
    },
    appLinks: {
      async takeLaunchLink() {
        const { launchLink } = system;
        system.launchLink = null;
        return launchLink;
      },
      onLink: system.links.subscribe,
    },
    backgroundService: {
      setActivity: async (activity: BackgroundActivity | null) =>
        void (system.backgroundActivity = activity),
      onDisconnectRequest: system.disconnectRequests.subscribe,
      onAppClose: system.appClosures.subscribe,
    },
    localNotifications: {
      hasPermission: async () => system.hasNotificationPermission,
      requestPermission: async () => void (system.permissionRequestCount += 1),
      openSystemSettings: async () => {},
      postNotification: async (notification: LocalNotification) =>
        void system.notifications.push(notification),
      onTap: system.notificationTaps.subscribe,
    },
    publishStatus: async (snapshot: StatusSnapshot) => void (system.snapshot = snapshot),
  };
}
