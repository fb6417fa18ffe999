import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  DEFAULT_WORKSPACE_LAYOUT,
  workspaceLayoutSchema,
  type WorkspaceLayout,
} from '../services/workspace/workspaceLayout';
import type { ServerTool } from '../types/navigation';
import type { FeatureContext } from './coreStores';
import type { createTerminalStores } from './terminalStores';

export interface WindowState {
  /** The server that the window shows. */
  profileId: string | null;
  layout: WorkspaceLayout;
  /** The sessions column of a Workspace that is too narrow to dock it. */
  isDrawerOpen: boolean;
  sheet: 'serverSwitcher' | 'shortcutHelp' | null;
}

export interface ServerRequest {
  profileId: string;
  tool?: ServerTool;
}

interface WindowListState {
  /** The mounted windows. The last is the active one, which shows dialogs and receives links. */
  windowIds: string[];
  /** Waits for the active window to show it. */
  serverRequest: ServerRequest | null;
  hasExternalDisplay: boolean;
}

export type WindowStores = ReturnType<typeof createWindowStores>;

export function createWindowStores({
  adapters: { windowManager },
  records,
  settings,
  notices,
  terminals,
}: FeatureContext & ReturnType<typeof createTerminalStores>) {
  const savedLayout = records.defineRecord<WorkspaceLayout>({
    key: 'workspaceLayout',
    label: 'workspace layout',
    version: 1,
    schema: workspaceLayoutSchema,
    defaultValue: DEFAULT_WORKSPACE_LAYOUT,
  });
  const store = createStore<WindowListState>(() => ({
    windowIds: [],
    serverRequest: null,
    hasExternalDisplay: false,
  }));
  const windowStores = new Map<string, StoreApi<WindowState>>();
  let newWindowRequest: ServerRequest | null = null;

  /** Call after the records have loaded. The state outlives rotation and a change of server. */
  function getWindowStore(windowId: string): StoreApi<WindowState> {
    const windowStore =
      windowStores.get(windowId) ??
      createStore<WindowState>(() => ({
        profileId: null,
        layout: savedLayout.getValue(),
        isDrawerOpen: false,
        sheet: null,
      }));
    windowStores.set(windowId, windowStore);
    return windowStore;
  }

  /** The next window, and the next launch, start with the saved layout. */
  function saveLayout(windowId: string): void {
    const { layout } = getWindowStore(windowId).getState();
    savedLayout.updateValue(() => layout).catch(notices.showError);
  }

  function listOtherWindows(windowId: string): string[] {
    return store.getState().windowIds.filter((id) => id !== windowId);
  }

  function activateWindow(windowId: string): void {
    const { windowIds } = store.getState();
    if (windowIds.includes(windowId) && windowIds.at(-1) !== windowId)
      store.setState({ windowIds: [...listOtherWindows(windowId), windowId] });
  }

  /** Returns the function to call on unmount. The window's shells run until it is closed. */
  function mountWindow(windowId: string): () => void {
    store.setState(({ serverRequest }) => ({
      windowIds: [...listOtherWindows(windowId), windowId],
      serverRequest: newWindowRequest ?? serverRequest,
    }));
    newWindowRequest = null;
    return () => store.setState({ windowIds: listOtherWindows(windowId) });
  }

  /** The window starts on the server of `profileId`, or else on Sessions. */
  function openWindow(profileId?: string): void {
    newWindowRequest = profileId === undefined ? null : { profileId };
    windowManager.openWindow().catch(() => {
      newWindowRequest = null;
      notices.showNotice({ text: 'This device could not open another window.', tone: 'error' });
    });
  }

  windowManager.onWindowEvent(({ windowId, type }) => {
    if (type === 'focused') return activateWindow(windowId);
    terminals.closeWindow(windowId);
    windowStores.delete(windowId);
  });
  settings.record.store.subscribe(({ value }, previous) => {
    if (value.appLock !== previous.value.appLock) windowManager.setWindowPrivacy(value.appLock);
  });

  return { store, getWindowStore, saveLayout, activateWindow, mountWindow, openWindow };
}
