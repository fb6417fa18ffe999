import { getProfileLaunch } from '../services/terminal/paneLaunch';
import { ServerTerminals, type TerminalDependencies } from '../services/terminal/ServerTerminals';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '../types/settings';
import type { TerminalSize } from '../types/ssh';
import type { FeatureContext } from './coreStores';
import { createSnippetStore } from './snippetStore';

export function createTerminalStores(context: FeatureContext) {
  const { sessions, profiles, prompts, settings, notices, device } = context;
  let lastSize: TerminalSize = { columns: 80, rows: 24 };
  const dependencies: TerminalDependencies = {
    prompter: prompts,
    getProfileLaunch: (profileId) => getProfileLaunch(profiles.findProfile(profileId)),
    getInitialSize: () => lastSize,
    onResize: (size) => (lastSize = size),
  };
  const scope = sessions.createScope((session) => new ServerTerminals(session, dependencies));

  device.subscribe(({ isForeground }) => {
    if (!isForeground)
      Object.values(scope.getState()).forEach((server) => server?.tmux.flushRefresh());
  });

  /** The controller of a window's panes. Undefined while the profile has no open session. */
  function openPaneGroup(profileId: string, windowId: string) {
    return scope.getState()[profileId]?.openGroup(windowId);
  }

  function closeWindow(windowId: string): void {
    Object.values(scope.getState()).forEach((server) => server?.closeGroup(windowId));
  }

  function setFontSize(requestedSize: number): void {
    const fontSize = Math.min(MAX_FONT_SIZE, Math.max(MIN_FONT_SIZE, Math.round(requestedSize)));
    settings.updateSettings({ fontSize }).catch(notices.showError);
  }

  return {
    snippets: createSnippetStore(context),
    terminals: { scope, openPaneGroup, closeWindow, setFontSize },
  };
}
