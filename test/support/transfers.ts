import type { ServerSession } from '../../mobile/src/services/sessions/ServerSession';
import type {
  TransferDirection,
  TransferProgress,
  TransferRequest,
} from '../../mobile/src/services/transfers/transferTypes';
import type { AppRuntime } from '../../mobile/src/store/appRuntime';
import type { FileWorkspace } from '../../mobile/src/store/session/createFileWorkspace';

export function getFileWorkspace(runtime: AppRuntime, { profileId }: ServerSession): FileWorkspace {
  const services = runtime.sessions.getServices(profileId);
  if (!services) throw new Error(`Session is not open: profileId=${profileId}`);
  return services.files;
}

/** The request that selecting `names` in one home directory makes. */
export async function createTransferRequest(
  { panels }: FileWorkspace,
  direction: TransferDirection,
  names: string[],
): Promise<TransferRequest> {
  const [source, destination] =
    direction === 'download' ? [panels.remote, panels.local] : [panels.local, panels.remote];
  await Promise.all([source.reloadEntries(), destination.reloadEntries()]);
  source.setSelection(names);
  return {
    direction,
    entries: source.getSelectedEntries(),
    sourceDirectory: source.store.getState().homePath,
    destinationDirectory: destination.store.getState().homePath,
    existingNames: destination.getListedNames(destination.store.getState().homePath),
  };
}

export async function transferNames(
  workspace: FileWorkspace,
  direction: TransferDirection,
  names: string[],
): Promise<TransferProgress> {
  return workspace.transferQueue.startTransfer(
    await createTransferRequest(workspace, direction, names),
  );
}
