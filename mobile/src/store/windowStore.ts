import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  DEFAULT_WORKSPACE_LAYOUT,
  workspaceLayoutSchema,
  type WorkspaceLayout,
} from '../services/workspace/workspaceLayout';
import type { FeatureContext } from './coreStores';

export interface WindowState {
  layout: WorkspaceLayout;
  /** The sessions column of a Workspace that is too narrow to dock it. */
  isDrawerOpen: boolean;
}

export type WindowStore = StoreApi<WindowState>;

/** The state that each window has for itself. It outlives rotation and a change of server. */
export function createWindowStores({ records, notices }: FeatureContext) {
  const savedLayout = records.defineRecord<WorkspaceLayout>({
    key: 'workspaceLayout',
    label: 'workspace layout',
    version: 1,
    schema: workspaceLayoutSchema,
    defaultValue: DEFAULT_WORKSPACE_LAYOUT,
  });
  const stores = new Map<string, WindowStore>();

  function getWindowStore(windowId: string): WindowStore {
    const store =
      stores.get(windowId) ??
      createStore<WindowState>(() => ({ layout: savedLayout.getValue(), isDrawerOpen: false }));
    stores.set(windowId, store);
    return store;
  }

  /** The next window, and the next launch, start with the saved layout. */
  function saveLayout(windowId: string): void {
    const { layout } = getWindowStore(windowId).getState();
    savedLayout.updateValue(() => layout).catch(notices.showError);
  }

  return { getWindowStore, saveLayout };
}
