import type {
  TransferDirection,
  TransferProgress,
} from '../../mobile/src/services/transfers/transferTypes';
import type { FileWorkspace } from '../../mobile/src/store/fileStores';

/** Transfers `names` between the two home directories, as a selection in a panel does. */
export async function transferNames(
  { panels, transferQueue }: FileWorkspace,
  direction: TransferDirection,
  names: string[],
): Promise<TransferProgress> {
  const [source, destination] =
    direction === 'download' ? [panels.remote, panels.local] : [panels.local, panels.remote];
  await Promise.all([source.reloadEntries(), destination.reloadEntries()]);
  source.setSelection(names);
  return transferQueue.startTransfer({
    direction,
    entries: source.getSelectedEntries(),
    sourceDirectory: source.store.getState().homePath,
    destinationDirectory: destination.store.getState().homePath,
  });
}
