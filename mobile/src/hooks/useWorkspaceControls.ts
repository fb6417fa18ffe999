import { useMemo } from 'react';

import {
  isToolVisible,
  MIN_WIDE_WIDTH,
  showTool,
  toggleTool,
  type PanelSizeName,
  type PanelTool,
  type WorkspaceLayout,
} from '../services/workspace/workspaceLayout';
import type { ServerTool } from '../types/navigation';
import { useWindowWidth } from './useBreakpoint';
import { useRuntime } from './useRuntime';
import { useWindowId } from './useWindowId';

/** The actions on this window's Workspace, for touch controls and hardware shortcuts. */
export function useWorkspaceControls() {
  const { windows } = useRuntime();
  const windowId = useWindowId();
  const isWide = useWindowWidth() >= MIN_WIDE_WIDTH;

  return useMemo(() => {
    const store = windows.getWindowStateStore(windowId);
    const saveLayout = () => windows.saveLayout(windowId);
    const selectTool = (tool: ServerTool) => store.setState({ tool });
    function updateLayout(getNextLayout: (layout: WorkspaceLayout) => WorkspaceLayout) {
      store.setState(({ layout }) => ({ layout: getNextLayout(layout) }));
      saveLayout();
    }
    return {
      store,
      isWide,
      saveLayout,
      showTool: (tool: PanelTool) => updateLayout((layout) => showTool(layout, tool)),
      hideTools: () => updateLayout((layout) => ({ ...layout, openTools: [] })),
      selectTool,
      toggleTool(tool: PanelTool) {
        updateLayout((layout) => toggleTool(layout, tool, isWide));
        selectTool(isToolVisible(store.getState().layout, tool, isWide) ? tool : 'Terminal');
      },
      /** Call `saveLayout` when the drag ends. */
      resizePanel: (sizeName: PanelSizeName, size: number) =>
        store.setState(({ layout }) => ({ layout: { ...layout, [sizeName]: size } })),
      closeDrawer: () => store.setState({ isDrawerOpen: false }),
      toggleSessions() {
        if (isWide)
          updateLayout((layout) => ({ ...layout, isSessionsOpen: !layout.isSessionsOpen }));
        else store.setState(({ isDrawerOpen }) => ({ isDrawerOpen: !isDrawerOpen }));
      },
    };
  }, [windows, windowId, isWide]);
}
