import { useStore } from 'zustand';

import type { WindowState } from '../store/windowStore';
import { useRuntime } from './useRuntime';
import { useSetting, useWindowStore } from './useStores';
import { useWindowId } from './useWindowId';

export function useWindowStateStore() {
  return useRuntime().windows.getWindowStateStore(useWindowId());
}

export function useWindowState<Selection>(selector: (state: WindowState) => Selection): Selection {
  return useStore(useWindowStateStore(), selector);
}

/** True for the window that the user touched or typed in last. */
export function useIsActiveWindow(): boolean {
  const windowId = useWindowId();
  return useWindowStore(({ windowIds }) => windowIds.at(-1) === windowId);
}

/** True while an external display shows this window's focused pane. */
export function useHasExternalTerminal(): boolean {
  const hasDisplay = useWindowStore((state) => state.hasExternalDisplay);
  const mode = useSetting('externalDisplayMode');
  return useIsActiveWindow() && hasDisplay && mode === 'terminal';
}
