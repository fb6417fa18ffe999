import type { ShortcutId } from '../services/keyboard/shortcutTable';
import type { PaneGroup } from '../services/terminal/PaneGroup';
import type { WindowState } from '../store/windowStore';
import type { ServerTool } from '../types/navigation';
import { useAppNavigation, useOpenServer } from './useAppNavigation';
import { useBreakpoint } from './useBreakpoint';
import { useRuntime } from './useRuntime';
import { useSetFontSize } from './useSetFontSize';
import { useWindowId } from './useWindowId';
import { useWorkspaceControls } from './useWorkspaceControls';

/** What each shortcut does in this window. One that needs a server does nothing without one. */
export function useShortcutActions(): Record<ShortcutId, () => void> {
  const { sessions, profiles, settings, windows, keyboard } = useRuntime();
  const setFontSize = useSetFontSize();
  const windowId = useWindowId();
  const navigation = useAppNavigation();
  const openServer = useOpenServer();
  const workspace = useWorkspaceControls();
  const isExpanded = useBreakpoint() === 'expanded';
  const getProfileId = () => workspace.store.getState().profileId;

  function toggleSheet(sheet: WindowState['sheet']) {
    workspace.store.setState((state) => ({ sheet: state.sheet === sheet ? null : sheet }));
  }

  function showTool(tool: ServerTool) {
    const profileId = getProfileId();
    if (profileId) navigation.navigate('Server', { profileId, screen: tool }, { pop: true });
  }

  function runOnPanes(action: (group: PaneGroup) => void) {
    const profileId = getProfileId();
    const session = profileId && sessions.getServices(profileId)?.session;
    if (!session || !session.store.getState().hasConnected) return;
    showTool('Terminal');
    const group = windows.openPaneGroup(profileId, windowId);
    if (group) action(group);
  }

  function switchServer(step: 1 | -1) {
    const openIds = profiles.store
      .getState()
      .map(({ id }) => id)
      .filter((id) => sessions.getServices(id));
    const index = openIds.indexOf(getProfileId() ?? '');
    const profileId = openIds.at(index < 0 ? 0 : (index + step) % openIds.length);
    if (profileId) openServer(profileId);
  }

  function toggleSessions() {
    if (isExpanded && getProfileId()) workspace.toggleSessions();
    else navigation.navigate('Sessions', undefined, { pop: true });
  }

  const zoomText = (step: number) => setFontSize(settings.store.getState().fontSize + step);

  return {
    chooseServer: () => toggleSheet('serverSwitcher'),
    nextServer: () => switchServer(1),
    previousServer: () => switchServer(-1),
    toggleSessions,
    showTerminal: () => runOnPanes((group) => group.getFocusedPane()?.focusInput('keepClosed')),
    showMonitor: () => showTool('Monitor'),
    showFiles: () => showTool('Files'),
    showWeb: () => showTool('Web'),
    showPorts: () => showTool('Ports'),
    splitRight: () => runOnPanes((group) => group.splitPane('row')),
    splitDown: () => runOnPanes((group) => group.splitPane('column')),
    nextPane: () => runOnPanes((group) => group.focusAdjacentPane(1)),
    previousPane: () => runOnPanes((group) => group.focusAdjacentPane(-1)),
    maximizePane: () => runOnPanes((group) => group.toggleMaximized()),
    closePane: () => runOnPanes((group) => void group.closePane()),
    search: () => runOnPanes((group) => group.toggleAccessory('search')),
    snippets: () => runOnPanes((group) => group.showSheet({ kind: 'snippets' })),
    copy: () => runOnPanes((group) => group.getFocusedPane()?.copySelection()),
    paste: () => runOnPanes((group) => group.getFocusedPane()?.pasteClipboard()),
    escape: () => runOnPanes((group) => group.getFocusedPane()?.pressKey('Escape')),
    zoomIn: () => zoomText(1),
    zoomOut: () => zoomText(-1),
    toggleKeyBar: keyboard.toggleKeyBar,
    newWindow: () => windows.openWindow(),
    showHelp: () => toggleSheet('shortcutHelp'),
  };
}
