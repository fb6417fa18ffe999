import { setStringAsync } from 'expo-clipboard';

import { getEntryName } from '../services/files/paths';
import { quoteShellArgument } from '../services/shell/quoteShellArgument';
import { useOpenDiskUsage } from './useOpenDiskUsage';
import { useOpenTerminal } from './useOpenTerminal';
import { useRuntime } from './useRuntime';

/** Takes a path on the server to the clipboard or to another tool. */
export function useFileLocationActions(profileId: string) {
  const { notices } = useRuntime();
  const openTerminal = useOpenTerminal();
  const openDiskUsage = useOpenDiskUsage();
  return {
    copyPaths: (paths: string[]) =>
      setStringAsync(paths.join('\n')).then(
        () =>
          notices.showNotice({
            text: paths.length === 1 ? 'Path copied' : 'Paths copied',
            tone: 'success',
          }),
        notices.showError,
      ),
    openTerminalAt: (directory: string) =>
      openTerminal(profileId, {
        title: getEntryName(directory) || '/',
        script: `cd ${quoteShellArgument(directory)}\nexec "\${SHELL:-sh}" -l`,
      }),
    showDiskUsage: (directory: string) => openDiskUsage(profileId, directory),
  };
}
