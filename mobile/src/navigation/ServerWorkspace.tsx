import { useIsFocused } from '@react-navigation/native';
import { Fragment, useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ServerContent } from '../components/sessions/ServerContent';
import { ServerHeader } from '../components/sessions/ServerHeader';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { PanelDivider } from '../components/workspace/PanelDivider';
import { SessionsColumn } from '../components/workspace/SessionsColumn';
import { ToolPanel } from '../components/workspace/ToolPanel';
import { RAIL_WIDTH, WorkspaceRail } from '../components/workspace/WorkspaceRail';
import { useBackButton } from '../hooks/useBackButton';
import { useWindowWidth } from '../hooks/useBreakpoint';
import { useSessionState } from '../hooks/useSession';
import { useWorkspaceControls } from '../hooks/useWorkspaceControls';
import { SERVER_TOOLS } from './serverTools';
import { computeWorkspaceFrames } from '../services/workspace/workspaceLayout';
import { SCRIM_COLOR } from '../theme/themes';
import type { RootStackParams } from '../types/navigation';
import type { ServerProfile } from '../types/profile';
import { TerminalPanesScreen } from '../screens/TerminalPanesScreen';

const DRAWER_WIDTH = 340;

const DIVIDERS = [
  { panel: 'sessions', sizeName: 'sessionsWidth', edge: 'right', label: 'Sessions width' },
  { panel: 'side', sizeName: 'sideWidth', edge: 'left', label: 'Side panel width' },
  { panel: 'bottom', sizeName: 'filesHeight', edge: 'top', label: 'Files height' },
] as const;

interface ServerWorkspaceProps {
  profile: ServerProfile;
  /** A new object for each navigation, also when it repeats the previous one. */
  routeParams: RootStackParams['Server'];
}

/** Panels are positioned as siblings, so that a change of layout never remounts a terminal. */
export function ServerWorkspace({ profile, routeParams }: ServerWorkspaceProps) {
  const controls = useWorkspaceControls();
  const layout = useStore(controls.store, (state) => state.layout);
  const isDrawerOpen = useStore(controls.store, (state) => state.isDrawerOpen) && !controls.isWide;
  const hasConnected = useSessionState(profile.id, (state) => state.hasConnected);
  const isFocused = useIsFocused();
  const { bottom } = useSafeAreaInsets();
  const [size, setSize] = useState({
    width: useWindowWidth() - RAIL_WIDTH,
    height: useWindowDimensions().height,
  });
  const frames = computeWorkspaceFrames(
    hasConnected ? layout : { ...layout, openTools: [] },
    size,
    controls.isWide,
  );

  const handleNavigation = useEffectEvent(({ screen: tool }: RootStackParams['Server']) => {
    controls.closeDrawer();
    if (tool && tool !== 'Terminal') controls.showTool(tool);
  });
  useEffect(() => handleNavigation(routeParams), [routeParams]);
  useBackButton(isDrawerOpen && isFocused, controls.closeDrawer);

  return (
    <Screen>
      <View style={[styles.workspace, { marginBottom: bottom }]}>
        <View
          style={styles.panels}
          onLayout={({ nativeEvent: { layout: bounds } }) => {
            if (bounds.width > 0) setSize({ width: bounds.width, height: bounds.height });
          }}
        >
          {frames.sessions && <SessionsColumn profileId={profile.id} frame={frames.sessions} />}
          <Fragment key={profile.id}>
            <View style={[styles.terminal, frames.terminal]}>
              <ServerHeader
                profile={profile}
                hasAlertBell={false}
                leading={
                  <IconButton
                    icon="sidebar"
                    label={frames.sessions ? 'Hide sessions' : 'Show sessions'}
                    onPress={controls.toggleSessions}
                  />
                }
              />
              <ServerContent profile={profile}>
                <TerminalPanesScreen profileId={profile.id} isVisible={isFocused} />
              </ServerContent>
            </View>
            {SERVER_TOOLS.map(
              (tool) =>
                tool.name !== 'Terminal' && (
                  <ToolPanel
                    key={tool.name}
                    tool={tool}
                    profileId={profile.id}
                    frame={frames.tools[tool.name]}
                    isScreenFocused={isFocused}
                  />
                ),
            )}
          </Fragment>
          {DIVIDERS.map(({ panel, sizeName, ...dividerProps }) => {
            const frame = frames[panel];
            return (
              frame && (
                <PanelDivider
                  key={panel}
                  {...dividerProps}
                  frame={frame}
                  onResize={(panelSize) => controls.resizePanel(sizeName, panelSize)}
                  onResizeEnd={controls.saveLayout}
                />
              )
            );
          })}
          {isDrawerOpen && (
            <>
              <Pressable
                role="button"
                aria-label="Hide sessions"
                onPress={controls.closeDrawer}
                style={styles.scrim}
              />
              <SessionsColumn
                profileId={profile.id}
                frame={{ left: 0, top: 0, width: DRAWER_WIDTH, height: size.height }}
              />
            </>
          )}
        </View>
        <WorkspaceRail
          tools={SERVER_TOOLS}
          profileId={profile.id}
          toolFrames={frames.tools}
          hasConnected={hasConnected}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, flexDirection: 'row' },
  panels: { flex: 1, overflow: 'hidden' },
  terminal: { position: 'absolute' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: SCRIM_COLOR },
});
