import { describeError } from '../services/describeError';
import { deletePanelEntries } from '../services/files/deletePanelEntries';
import { describeDeletion, describeEntries } from '../services/files/describeDeletion';
import type { PanelEntry } from '../services/files/FilePanel';
import { moveEntries } from '../services/files/moveEntries';
import { getEntryName, joinPath } from '../services/files/paths';
import { ConflictResolver } from '../services/transfers/ConflictResolver';
import type { FileWorkspace } from '../store/session/createFileWorkspace';
import type { FileSide } from '../types/files';
import { useAppNavigation } from './useAppNavigation';
import { useFileExchange } from './useFileExchange';
import { useFileLocationActions } from './useFileLocationActions';
import { useOpenRemotePath } from './useOpenRemotePath';
import { useRuntime } from './useRuntime';

export type FileActions = ReturnType<typeof useFileActions>;

export function getOppositeSide(side: FileSide): FileSide {
  return side === 'remote' ? 'local' : 'remote';
}

/** What the user can do in a panel. Each action reports its own failure. */
export function useFileActions(
  profileId: string,
  { panels, stagingAreas, transferQueue }: FileWorkspace,
) {
  const { prompts, notices, fileConflicts } = useRuntime();
  const navigation = useAppNavigation();
  const openRemotePath = useOpenRemotePath();
  const exchangeActions = useFileExchange(panels.local);
  const locationActions = useFileLocationActions(profileId);
  const getDirectory = (side: FileSide) => panels[side].getDirectory();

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
    applyName: (name: string) => Promise<void>,
    error?: string,
  ): Promise<void> {
    const fields = [{ label: 'Name', isSecret: false, initialValue }];
    const name = (await prompts.requestInput({ title, error, fields, submitLabel: 'Save' }))
      ?.values[0];
    if (name === undefined) return;
    try {
      await applyName(name);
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
    ...exchangeActions,
    ...locationActions,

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
      const conflicts = new ConflictResolver(
        fileConflicts.requestAnswer,
        new AbortController().signal,
      );
      await changeDirectory(side, async () => {
        const { failures } = await moveEntries(stagingAreas[side], conflicts, {
          sourceDirectory: directory,
          names: new Set(entries.map(({ name }) => name)),
          destinationDirectory,
        });
        const [failure, ...otherFailures] = failures;
        if (!failure) return;
        const othersText = otherFailures.length > 0 ? ` and ${otherFailures.length} more` : '';
        notices.showNotice({
          text: `Could not move ${failure.name}${othersText}. ${describeError(failure.error, { feature: 'files' }).message}`,
          tone: 'error',
          cause: failure.error,
        });
      });
    },

    async deleteEntries(side: FileSide, entries: PanelEntry[]): Promise<void> {
      const directory = getDirectory(side);
      const names = entries.map(({ name }) => name);
      if (!(await prompts.requestConfirmation(describeDeletion(side, entries)))) return;
      const panel = panels[side];
      panel.setSelection([]);
      await changeDirectory(side, () =>
        panel.trackDeletion((onDeleted) =>
          deletePanelEntries(stagingAreas[side], directory, names, onDeleted),
        ),
      );
    },

    renameEntry(side: FileSide, { name }: PanelEntry): Promise<void> {
      const directory = getDirectory(side);
      return requestName(side, `Rename ${name}`, name, async (newName) => {
        if (newName === name) return;
        const newPath = joinPath(directory, newName);
        await stagingAreas[side].runFenced(directory, (fencedDirectory) =>
          panels[side].fileSystem.renameEntry(joinPath(fencedDirectory, name), newPath),
        );
      });
    },

    createDirectory(side: FileSide): Promise<void> {
      const directory = getDirectory(side);
      // A phone's keyboard adds a space after a suggested word.
      return requestName(side, 'New folder', '', (name) =>
        panels[side].fileSystem.createDirectory(joinPath(directory, name.trim())),
      );
    },

    async goToPath(side: FileSide): Promise<void> {
      const fields = [{ label: 'Path', isSecret: false, initialValue: getDirectory(side) }];
      const typedPath = (
        await prompts.requestInput({ title: 'Go to folder', fields, submitLabel: 'Go' })
      )?.values[0]?.trim();
      if (typedPath)
        await openRemotePath(profileId, typedPath, { baseDirectory: getDirectory(side) });
    },
  };
}
