import { createStore } from 'zustand/vanilla';

import { MAIN_WINDOW_ID } from '../../mobile/src/hooks/useWindowId';
import { findShortcut } from '../../mobile/src/services/keyboard/shortcutTable';
import type { SystemAdapters, WindowEvent } from '../../mobile/src/types/systemAdapters';
import { dispatchStandInEvent, subscribeToStandInEvent } from './standInEvents';

/** What `PreviewDesktop` shows. `?display` starts with the external display connected. */
export const desktopStore = createStore(() => ({
  windowIds: [MAIN_WINDOW_ID],
  focusedWindowId: MAIN_WINDOW_ID,
  hasExternalDisplay: new URLSearchParams(location.search).has('display'),
  softKeyboardHeight: 0,
}));

export function reportWindowEvent(event: WindowEvent): void {
  const { windowId, type } = event;
  desktopStore.setState(({ windowIds }) =>
    type === 'focused'
      ? { focusedWindowId: windowId }
      : { focusedWindowId: MAIN_WINDOW_ID, windowIds: windowIds.filter((id) => id !== windowId) },
  );
  dispatchStandInEvent('window', event);
}

/**
 * Driven by the events `stand-in:display` and `stand-in:keyboard` (booleans),
 * `stand-in:softKeyboard` (a height) and `stand-in:link`.
 */
export function createSystemStandIns(): SystemAdapters {
  subscribeToStandInEvent('display', (hasExternalDisplay: boolean) =>
    desktopStore.setState({ hasExternalDisplay }),
  );
  subscribeToStandInEvent('softKeyboard', (softKeyboardHeight: number) =>
    desktopStore.setState({ softKeyboardHeight }),
  );
  return {
    softKeyboard: {
      onVisibilityChange: (listener) =>
        subscribeToStandInEvent('softKeyboard', (height: number) => listener(height > 0)),
      show: () => {},
    },
    hardwareKeyboard: {
      modifier: 'ctrlShift',
      setKeyBindings: () => {},
      onShortcut(listener) {
        function handleKeyDown(event: KeyboardEvent) {
          const shortcut = findShortcut(event, 'ctrlShift');
          if (!shortcut || shortcut.isTerminalOnly) return;
          event.preventDefault();
          listener({ shortcutId: shortcut.id, windowId: desktopStore.getState().focusedWindowId });
        }
        window.addEventListener('keydown', handleKeyDown, true);
        return () => window.removeEventListener('keydown', handleKeyDown, true);
      },
      onAttachmentChange: (listener) => subscribeToStandInEvent('keyboard', listener),
    },
    windowManager: {
      get canOpenWindow() {
        return window.innerWidth >= 700;
      },
      async openWindow() {
        const windowId = `window-${Date.now()}`;
        desktopStore.setState(({ windowIds }) => ({
          windowIds: [...windowIds, windowId],
          focusedWindowId: windowId,
        }));
      },
      setWindowPrivacy: () => {},
      onWindowEvent: (listener) => subscribeToStandInEvent('window', listener),
    },
    appLinks: {
      takeLaunchLink: async () => null,
      onLink: (listener) => subscribeToStandInEvent('link', listener),
    },
    backgroundService: {
      setActivity: async () => {},
      onDisconnectRequest: (listener) => subscribeToStandInEvent('disconnect', listener),
      onAppClose: (listener) => subscribeToStandInEvent('close', listener),
    },
    localNotifications: {
      hasPermission: async () => true,
      requestPermission: async () => {},
      openSystemSettings: async () => {},
      postNotification: async (lastNotification) =>
        void Object.assign(window, { lastNotification }),
      onTap: (listener) => subscribeToStandInEvent('notification', listener),
    },
    publishStatus: async (statusSnapshot) => void Object.assign(window, { statusSnapshot }),
  };
}
