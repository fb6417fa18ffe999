import { createStore } from 'zustand/vanilla';

import { listKeyBindings, SHORTCUTS, type ShortcutId } from '../services/keyboard/shortcutTable';
import type { PlatformAdapters } from '../types/adapters';
import type { Unsubscribe } from '../types/subscription';
import type { AppLockStore } from './appLockStore';
import type { PromptStore } from './promptStore';
import type { WindowStore } from './windowStore';

// One key press can be reported by both the terminal page and the system.
const DUPLICATE_INTERVAL_MS = 150;

interface ShortcutPress {
  shortcutId: string;
  windowId: string;
  source: 'page' | 'system';
}

interface Dependencies {
  adapters: PlatformAdapters;
  prompts: PromptStore;
  appLock: AppLockStore;
  windows: WindowStore;
}

export function createKeyboardStore({
  adapters: { hardwareKeyboard, softKeyboard },
  prompts,
  appLock,
  windows,
}: Dependencies) {
  const store = createStore(() => ({ isKeyBarHidden: false, isSoftKeyboardVisible: false }));
  const handlers = new Map<string, (shortcutId: ShortcutId) => void>();
  let lastPress: (ShortcutPress & { time: number }) | undefined;

  function isDuplicate({ shortcutId, source }: ShortcutPress): boolean {
    return (
      lastPress?.shortcutId === shortcutId &&
      lastPress.source !== source &&
      Date.now() - lastPress.time < DUPLICATE_INTERVAL_MS
    );
  }

  /** Does nothing behind the app lock or a dialog. */
  function dispatchShortcut(press: ShortcutPress): void {
    const shortcut = SHORTCUTS.find(({ id }) => id === press.shortcutId);
    const isBlocked = appLock.store.getState().isLocked || prompts.store.getState().prompts.length;
    if (!shortcut || isBlocked || isDuplicate(press)) return;
    lastPress = { ...press, time: Date.now() };
    windows.activateWindow(press.windowId);
    handlers.get(press.windowId)?.(shortcut.id);
  }

  function onShortcut(windowId: string, handler: (shortcutId: ShortcutId) => void): Unsubscribe {
    handlers.set(windowId, handler);
    return () => void handlers.delete(windowId);
  }

  function toggleKeyBar(): void {
    store.setState(({ isKeyBarHidden }) => ({ isKeyBarHidden: !isKeyBarHidden }));
  }

  hardwareKeyboard.setKeyBindings(listKeyBindings(hardwareKeyboard.modifier));
  hardwareKeyboard.onShortcut((event) => dispatchShortcut({ ...event, source: 'system' }));
  hardwareKeyboard.onAttachmentChange((isAttached) =>
    store.setState({ isKeyBarHidden: isAttached }),
  );
  softKeyboard.onVisibilityChange((isSoftKeyboardVisible) =>
    store.setState({ isSoftKeyboardVisible }),
  );

  return { store, dispatchShortcut, onShortcut, toggleKeyBar };
}
