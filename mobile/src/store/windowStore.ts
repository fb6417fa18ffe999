import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordRegistry } from '../services/storage/RecordRegistry';
import {
  DEFAULT_WORKSPACE_LAYOUT,
  workspaceLayoutSchema,
  type WorkspaceLayout,
} from '../services/workspace/workspaceLayout';
import type { PlatformAdapters } from '../types/adapters';
import { CodedError } from '../types/errors';
import type { ServerTool } from '../types/navigation';
import type { AppSettingsStore } from './appSettingsStore';
import type { NoticeStore } from './noticeStore';
import type { SessionStore } from './sessionStore';

export interface WindowState {
  /** The server that the window shows. */
  profileId: string | null;
  /** The phone's tab. In the Workspace, the panel that was shown or touched last. */
  tool: ServerTool;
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

interface Dependencies {
  adapters: PlatformAdapters;
  records: RecordRegistry;
  settings: AppSettingsStore;
  sessions: SessionStore;
  notices: NoticeStore;
}

export type WindowStore = ReturnType<typeof createWindowStore>;

export function createWindowStore({
  adapters: { windowManager },
  records,
  settings,
  notices,
  sessions,
}: Dependencies) {
  const savedLayout = records.defineRecord<WorkspaceLayout>({
    key: 'workspaceLayout',
    label: 'workspace layout',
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
  function getWindowStateStore(windowId: string): StoreApi<WindowState> {
    const windowStore =
      windowStores.get(windowId) ??
      createStore<WindowState>(() => ({
        profileId: null,
        tool: 'Terminal',
        layout: savedLayout.getValue(),
        isDrawerOpen: false,
        sheet: null,
      }));
    windowStores.set(windowId, windowStore);
    return windowStore;
  }

  /** The next window, and the next launch, start with the saved layout. */
  function saveLayout(windowId: string): void {
    const { layout } = getWindowStateStore(windowId).getState();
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
    windowManager.openWindow().catch((error: unknown) => {
      newWindowRequest = null;
      notices.showError(new CodedError('windowNotOpened', `Window request failed: cause=${error}`));
    });
  }

  /** The controller of a window's panes. Undefined while the profile has no open session. */
  function openPaneGroup(profileId: string, windowId: string) {
    return sessions.getServices(profileId)?.terminals.openGroup(windowId);
  }

  windowManager.onWindowEvent(({ windowId, type }) => {
    if (type === 'focused') return activateWindow(windowId);
    for (const { terminals } of sessions.listServices()) void terminals.closeGroup(windowId);
    windowStores.delete(windowId);
  });
  settings.store.subscribe(({ appLock }, previous) => {
    if (appLock !== previous.appLock) windowManager.setWindowPrivacy(appLock);
  });

  return {
    store,
    getWindowStateStore,
    saveLayout,
    activateWindow,
    mountWindow,
    openWindow,
    openPaneGroup,
  };
}
