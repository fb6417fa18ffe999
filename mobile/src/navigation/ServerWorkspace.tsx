import { useIsFocused } from '@react-navigation/native';
import { Fragment } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { NoticeSlot } from '../components/prompts/NoticeSlot';
import { ServerContent } from '../components/sessions/ServerContent';
import { ServerHeader } from '../components/sessions/ServerHeader';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { PanelDivider } from '../components/workspace/PanelDivider';
import { ServerTabBar } from '../components/workspace/ServerTabBar';
import { SessionsColumn } from '../components/workspace/SessionsColumn';
import { ToolPanel } from '../components/workspace/ToolPanel';
import { WorkspaceRail } from '../components/workspace/WorkspaceRail';
import { useBackButton } from '../hooks/useBackButton';
import { useIsSoftKeyboardVisible } from '../hooks/useIsHeightCompact';
import { useServerLayout } from '../hooks/useServerLayout';
import { SERVER_TOOLS } from './serverTools';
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

/**
 * A server's screen: tabs on a phone, and docked panels from 700 points. Both are one tree of
 * siblings, so that no change of layout remounts a terminal or a form.
 */
export function ServerWorkspace({ profile, routeParams }: ServerWorkspaceProps) {
  const {
    controls,
    isExpanded,
    hasConnected,
    tool: selectedTool,
    frames,
    height,
    setSize,
    setContentTop,
  } = useServerLayout(routeParams);
  const isDrawerOpen =
    useStore(controls.store, (state) => state.isDrawerOpen) && isExpanded && !controls.isWide;
  const isFocused = useIsFocused();
  const isKeyboardVisible = useIsSoftKeyboardVisible();
  const isTerminalCovered = !isExpanded && selectedTool !== 'Terminal';
  const selectTerminal = () => controls.selectTool('Terminal');
  const { bottom } = useSafeAreaInsets();
  useBackButton(isDrawerOpen && isFocused, controls.closeDrawer);

  return (
    <Screen>
      <View style={[styles.workspace, isExpanded && { marginBottom: bottom }]}>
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
                hasAlertBell={!isExpanded}
                isAboveTerminal={!isTerminalCovered}
                leading={
                  isExpanded ? (
                    <IconButton
                      icon="sidebar"
                      label={frames.sessions ? 'Hide sessions' : 'Show sessions'}
                      onPress={controls.toggleSessions}
                    />
                  ) : undefined
                }
              />
              <ServerContent profile={profile}>
                <View
                  aria-hidden={isTerminalCovered}
                  onLayout={({ nativeEvent }) => setContentTop(nativeEvent.layout.y)}
                  onTouchStart={selectTerminal}
                  onPointerDown={selectTerminal}
                  style={[styles.content, isTerminalCovered && styles.covered]}
                >
                  <TerminalPanesScreen
                    profileId={profile.id}
                    isVisible={isFocused && !isTerminalCovered}
                  />
                </View>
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
                    isDocked={isExpanded}
                    isScreenFocused={isFocused}
                    onTouch={() => controls.selectTool(tool.name)}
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
                frame={{ left: 0, top: 0, width: DRAWER_WIDTH, height }}
              />
            </>
          )}
        </View>
        {isExpanded && (
          <WorkspaceRail
            tools={SERVER_TOOLS}
            profileId={profile.id}
            toolFrames={frames.tools}
            hasConnected={hasConnected}
          />
        )}
      </View>
      {!isExpanded && hasConnected && !isKeyboardVisible && (
        <>
          {isTerminalCovered && isFocused && <NoticeSlot kind="content" />}
          <ServerTabBar
            profileId={profile.id}
            tools={SERVER_TOOLS}
            selectedTool={selectedTool}
            onSelect={controls.selectTool}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, flexDirection: 'row' },
  panels: { flex: 1, overflow: 'hidden' },
  terminal: { position: 'absolute' },
  content: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: SCRIM_COLOR },
});
