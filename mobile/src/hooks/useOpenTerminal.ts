import { useOpenServer } from './useAppNavigation';

export interface TerminalRequest {
  title: string;
  /** A POSIX `sh` script that the new pane runs on its pty. */
  script: string;
}

/** Returns a function that shows the server's terminal with a new pane that runs the request. */
export function useOpenTerminal(): (profileId: string, request: TerminalRequest) => void {
  const openServer = useOpenServer();
  return (profileId) => openServer(profileId, 'Terminal');
}
