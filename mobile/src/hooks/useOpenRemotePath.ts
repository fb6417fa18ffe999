import { useCallback } from 'react';

import { resolvePath } from '../services/files/resolvePath';
import { useAppNavigation, useOpenServer } from './useAppNavigation';
import { useRuntime } from './useRuntime';

interface OpenPathOptions {
  /** What a relative path starts from. The default is the home directory. */
  baseDirectory?: string;
}

/**
 * Returns a function that shows a directory of a connected server in Files, and a file in the
 * viewer. The path may start with `~`. A failure is shown as a notice.
 */
export function useOpenRemotePath(): (
  profileId: string,
  path: string,
  options?: OpenPathOptions,
) => Promise<void> {
  const { sessions, notices } = useRuntime();
  const navigation = useAppNavigation();
  const openServer = useOpenServer();
  return useCallback(
    async (profileId, text, { baseDirectory } = {}) => {
      const panel = sessions.getServices(profileId)?.files.panels.remote;
      if (!panel) return;
      try {
        const { path, isDirectory } = await resolvePath(panel.fileSystem, text, baseDirectory);
        if (!isDirectory)
          return navigation.navigate('FileViewer', { profileId, side: 'remote', path });
        void panel.openDirectory(path);
        openServer(profileId, 'Files');
      } catch (error) {
        notices.showError(error, { feature: 'files' });
      }
    },
    [sessions, notices, navigation, openServer],
  );
}
