import { useCallback } from 'react';

import type { PaneLaunch, TerminalRequest } from '../services/terminal/paneLaunch';
import { useOpenServer } from './useAppNavigation';
import { useRuntime } from './useRuntime';
import { useWindowId } from './useWindowId';

export type { TerminalRequest };

/** Returns a function that shows the server's terminal with a new pane that runs the request. */
export function useOpenTerminal(): (
  profileId: string,
  request: TerminalRequest | PaneLaunch,
) => void {
  const openServer = useOpenServer();
  const { windows } = useRuntime();
  const windowId = useWindowId();
  return useCallback(
    (profileId, request) => {
      openServer(profileId, 'Terminal');
      void windows.openPaneGroup(profileId, windowId)?.openLaunch({ kind: 'script', ...request });
    },
    [openServer, windows, windowId],
  );
}
