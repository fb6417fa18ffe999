import { createGpuTerminalRequest } from '../services/freeGpus/createGpuTerminalRequest';
import type { GpuSnapshot, SnapshotGpu } from '../services/freeGpus/gpuSnapshot';
import { useOpenServer } from './useAppNavigation';
import { useRuntime } from './useRuntime';
import { useWindowId } from './useWindowId';

/** Returns a function that shows a full-size pane whose programs see only `gpus`. */
export function useOpenGpuTerminal() {
  const openServer = useOpenServer();
  const { windows, freeGpus } = useRuntime();
  const windowId = useWindowId();
  return async (profileId: string, { tool }: GpuSnapshot, gpus: SnapshotGpu[]): Promise<void> => {
    openServer(profileId, 'Terminal');
    freeGpus.warnIfTaken(profileId, gpus);
    const group = windows.openPaneGroup(profileId, windowId);
    await group?.openLaunch({ kind: 'script', ...createGpuTerminalRequest(tool, gpus) });
    group?.store.setState(({ panes }) => ({ isMaximized: panes.length > 1 }));
  };
}
