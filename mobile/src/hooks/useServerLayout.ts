import { useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { computeTabFrames, computeWorkspaceFrames } from '../services/workspace/workspaceLayout';
import type { RootStackParams } from '../types/navigation';
import { useBreakpoint, useWindowWidth } from './useBreakpoint';
import { useIsLandscapePhone } from './useIsHeightCompact';
import { useSessionState } from './useSession';
import { useWorkspaceControls } from './useWorkspaceControls';

/** The frames of a server screen's panels. The selected tool stays in view at any width. */
export function useServerLayout(routeParams: RootStackParams['Server']) {
  const controls = useWorkspaceControls();
  const layout = useStore(controls.store, (state) => state.layout);
  const selectedTool = useStore(controls.store, (state) => state.tool);
  const hasConnected = useSessionState(routeParams.profileId, (state) => state.hasConnected);
  const isExpanded = useBreakpoint() === 'expanded';
  const isLandscapePhone = useIsLandscapePhone();
  const [size, setSize] = useState({
    width: useWindowWidth(),
    height: useWindowDimensions().height,
  });
  const [contentTop, setContentTop] = useState(0);

  const revealSelectedTool = useEffectEvent(() => {
    const { tool } = controls.store.getState();
    if (tool !== 'Terminal') controls.showTool(tool);
    else if (isLandscapePhone) controls.hideTools();
  });
  const handleNavigation = useEffectEvent(({ screen: tool }: RootStackParams['Server']) => {
    controls.closeDrawer();
    if (tool) controls.selectTool(tool);
  });
  useEffect(() => handleNavigation(routeParams), [routeParams]);
  useEffect(() => {
    if (isExpanded) revealSelectedTool();
  }, [routeParams, isExpanded]);

  const tool = hasConnected ? selectedTool : 'Terminal';
  const frames = isExpanded
    ? computeWorkspaceFrames(
        hasConnected ? layout : { ...layout, openTools: [] },
        size,
        controls.isWide,
      )
    : computeTabFrames(tool, size, contentTop);
  return {
    controls,
    isExpanded,
    hasConnected,
    tool,
    frames,
    setSize,
    setContentTop,
    height: size.height,
  };
}
