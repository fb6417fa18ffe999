import { useStore } from 'zustand';

import type { WindowState } from '../store/windowStore';
import { useSetting } from './useRecord';
import { useRuntime } from './useRuntime';
import { useWindowId } from './useWindowId';

export function useWindowStore() {
  return useRuntime().windows.getWindowStore(useWindowId());
}

export function useWindowState<Selection>(selector: (state: WindowState) => Selection): Selection {
  return useStore(useWindowStore(), selector);
}

/** True for the window that the user touched or typed in last. */
export function useIsActiveWindow(): boolean {
  const windowId = useWindowId();
  return useStore(useRuntime().windows.store, ({ windowIds }) => windowIds.at(-1) === windowId);
}

/** True while an external display shows this window's focused pane. */
export function useHasExternalTerminal(): boolean {
  const hasDisplay = useStore(useRuntime().windows.store, (state) => state.hasExternalDisplay);
  const mode = useSetting('externalDisplayMode');
  return useIsActiveWindow() && hasDisplay && mode === 'terminal';
}
