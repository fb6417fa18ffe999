import { describeError } from '../services/describeError';
import { deleteEntries, findUnusedName } from '../services/files/fileOperations';
import type { PanelEntry } from '../services/files/FilePanel';
import { getEntryName, joinPath } from '../services/files/paths';
import { formatCount } from '../services/formatValues';
import type { FileWorkspace } from '../store/session/createFileWorkspace';
import type { FileSide } from '../types/files';
import { useAppNavigation } from './useAppNavigation';
import { useRuntime } from './useRuntime';

const MAX_LISTED_NAME_COUNT = 6;

export type FileActions = ReturnType<typeof useFileActions>;

export function getOppositeSide(side: FileSide): FileSide {
  return side === 'remote' ? 'local' : 'remote';
}

function describeEntries(entries: PanelEntry[]): string {
  return entries.length === 1 && entries[0] ? entries[0].name : formatCount(entries.length, 'item');
}

/** What the user can do in a panel. Each action reports its own failure. */
export function useFileActions(profileId: string, { panels, transferQueue }: FileWorkspace) {
  const { prompts, notices, adapters, appLock } = useRuntime();
  const navigation = useAppNavigation();
  const getDirectory = (side: FileSide) => panels[side].store.getState().path ?? '/';

  function reportError(error: unknown): void {
    notices.showError(error, { feature: 'files' });
  }

  async function changeDirectory(side: FileSide, change: () => Promise<unknown>): Promise<void> {
    await change().catch(reportError);
    await panels[side].reloadEntries();
  }

  /** Asks again, with the cause, until `applyName` succeeds or the user cancels. */
  async function requestName(
    side: FileSide,
    title: string,
    initialValue: string,
    applyName: (path: string) => Promise<void>,
    error?: string,
  ): Promise<void> {
    const directory = getDirectory(side);
    const fields = [{ label: 'Name', isSecret: false, initialValue }];
    const name = (
      await prompts.requestInput({ title, error, fields, submitLabel: 'Save' })
    )?.values[0]?.trim();
    if (name === undefined) return;
    try {
      await applyName(joinPath(directory, name));
      await panels[side].reloadEntries();
    } catch (cause) {
      await requestName(
        side,
        title,
        name,
        applyName,
        describeError(cause, { feature: 'files' }).message,
      );
    }
  }

  return {
    async openEntry(side: FileSide, entry: PanelEntry): Promise<void> {
      const path = joinPath(getDirectory(side), entry.name);
      const status =
        entry.kind === 'symlink'
          ? await panels[side].fileSystem.getStatus(path).catch(() => null)
          : entry;
      if (status?.kind === 'directory') await panels[side].openDirectory(path);
      else navigation.navigate('FileViewer', { profileId, side, path });
    },

    /** Copies to the other panel's directory, or to `destinationDirectory` on that side. */
    transferEntries(
      side: FileSide,
      entries: PanelEntry[],
      destinationDirectory = getDirectory(getOppositeSide(side)),
    ): void {
      const direction = side === 'remote' ? 'download' : 'upload';
      void transferQueue.startTransfer({
        direction,
        sourceDirectory: getDirectory(side),
        entries,
        destinationDirectory,
        existingNames: panels[getOppositeSide(side)].getListedNames(destinationDirectory),
      });
      panels[side].setSelection([]);
    },

    async moveEntries(
      side: FileSide,
      entries: PanelEntry[],
      destinationDirectory: string,
    ): Promise<void> {
      const directory = getDirectory(side);
      const isConfirmed = await prompts.requestConfirmation({
        title: `Move ${describeEntries(entries)}?`,
        message: `Moves into the folder ${getEntryName(destinationDirectory)}.`,
        confirmLabel: 'Move',
      });
      if (!isConfirmed) return;
      const { fileSystem } = panels[side];
      await changeDirectory(side, async () => {
        for (const { name } of entries)
          await fileSystem.renameEntry(
            joinPath(directory, name),
            joinPath(destinationDirectory, name),
          );
      });
    },

    async deleteEntries(side: FileSide, entries: PanelEntry[]): Promise<void> {
      const directory = getDirectory(side);
      const names = entries.map(({ name }) => name);
      const hiddenNameCount = names.length - MAX_LISTED_NAME_COUNT;
      const hasDirectory = entries.some(({ kind, isLink }) => kind === 'directory' && !isLink);
      const isConfirmed = await prompts.requestConfirmation({
        title: `Delete ${describeEntries(entries)} from ${side === 'remote' ? 'the server' : 'this device'}?`,
        message: `${hasDirectory ? 'Folders are deleted with everything in them. ' : ''}This cannot be undone.`,
        detail:
          names.slice(0, MAX_LISTED_NAME_COUNT).join('\n') +
          (hiddenNameCount > 0 ? `\nand ${hiddenNameCount} more` : ''),
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed)
        await changeDirectory(side, () =>
          deleteEntries(panels[side].fileSystem, directory, new Set(names)),
        );
    },

    renameEntry(side: FileSide, { name }: PanelEntry): Promise<void> {
      const oldPath = joinPath(getDirectory(side), name);
      return requestName(side, `Rename ${name}`, name, async (path) => {
        if (path !== oldPath) await panels[side].fileSystem.renameEntry(oldPath, path);
      });
    },

    createDirectory: (side: FileSide) =>
      requestName(side, 'New folder', '', (path) => panels[side].fileSystem.createDirectory(path)),

    async goToPath(side: FileSide): Promise<void> {
      const fields = [{ label: 'Path', isSecret: false, initialValue: getDirectory(side) }];
      const typedPath = (
        await prompts.requestInput({ title: 'Go to folder', fields, submitLabel: 'Go' })
      )?.values[0]?.trim();
      if (!typedPath) return;
      const panel = panels[side];
      const absolutePath = typedPath.replace(/^~(?=\/|$)/, () => panel.store.getState().homePath);
      await panel.fileSystem
        .getRealPath(absolutePath)
        .then((path) => panel.openDirectory(path), reportError);
    },

    addLocalFiles: () =>
      changeDirectory('local', async () => {
        const { localFiles } = adapters;
        const directory = getDirectory('local');
        for (const { name, moveTo } of await appLock.runWithoutLocking(adapters.pickFiles)) {
          const isNameUsed = (await localFiles.getStatus(joinPath(directory, name))) !== null;
          await moveTo(
            joinPath(
              directory,
              isNameUsed ? await findUnusedName(localFiles, directory, name, false) : name,
            ),
          );
        }
      }),

    shareLocalFile({ name }: PanelEntry): Promise<void> {
      const uri = adapters.localFiles.getUri(joinPath(getDirectory('local'), name));
      return appLock.runWithoutLocking(() => adapters.shareFile(uri)).catch(reportError);
    },
  };
}
