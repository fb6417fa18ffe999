import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import { CodedError } from '../../types/errors';
import type { PickedFile } from '../../types/files';
import { getEntryName, joinPath } from '../files/paths';
import type { StagingArea } from '../files/StagingArea';
import type { ServerSession } from '../sessions/ServerSession';
import { quoteShellArgument } from '../shell/quoteShellArgument';
import { runScript } from '../shell/runScript';
import type { TransferQueue } from '../transfers/TransferQueue';

const MAX_AGE_MINUTES = 7 * 24 * 60;
// With the prefix, and 4 bytes per character, the name stays below NAME_MAX.
const MAX_NAME_LENGTH = 50;

const PREPARE_SCRIPT = `umask 077
directory=$HOME/.cache/tensorside/attachments
mkdir -p "$directory" && chmod 700 "$directory" && cd "$directory" || exit 1
find . -type f -mmin +${MAX_AGE_MINUTES} -exec rm -f {} +
printf %s "$directory"`;

/** Keeps the end of the name, with its extension, and only characters that need no quoting. */
function createUniqueName(name: string): string {
  const characters = [...name.replace(/[^\p{L}\p{N}._-]+/gu, '_')];
  return `${createUuid().slice(0, 8)}-${characters.slice(-MAX_NAME_LENGTH).join('')}`;
}

/** Uploads picked files to a private directory of one server. */
export class AttachmentUploader {
  /** The files that are being attached. */
  readonly store = createStore<{ files: PickedFile[] }>(() => ({ files: [] }));

  /** `transferQueue` is this object's own, so that Files does not list its transfers. */
  constructor(
    private readonly session: ServerSession,
    private readonly localStaging: StagingArea,
    readonly transferQueue: TransferQueue,
  ) {}

  /** Resolves with the path on the server, or with null if the user cancelled. */
  async uploadFile(file: PickedFile): Promise<string | null> {
    this.store.setState(({ files }) => ({ files: [...files, file] }));
    try {
      const directory = await this.runCommands(PREPARE_SCRIPT);
      const uploadedPath = await this.transferFile(file, directory);
      if (uploadedPath === null) return null;
      const path = joinPath(directory, createUniqueName(file.name));
      // A transfer keeps the file's own time, by which the next attachment would remove it.
      await this.runCommands(`file=${quoteShellArgument(uploadedPath)}
chmod 600 "$file" && touch "$file" && mv "$file" ${quoteShellArgument(path)}`);
      return path;
    } finally {
      this.store.setState(({ files }) => ({ files: files.filter((other) => other !== file) }));
    }
  }

  cancelUploads(): void {
    this.store.setState({ files: [] });
    this.transferQueue.cancelActiveTransfers();
  }

  /** Uploads under a temporary name, and returns that path. Null if it was cancelled. */
  private async transferFile(file: PickedFile, directory: string): Promise<string | null> {
    const { fileSystem, temporaryFiles } = this.localStaging;
    const localCopy = temporaryFiles.reserveFile('/');
    const name = getEntryName(localCopy.path);
    await temporaryFiles.journalFile(localCopy);
    try {
      await file.moveTo(localCopy.path);
      const status = await fileSystem.getStatus(localCopy.path);
      if (!status) throw new CodedError('notFound', 'The picked file is missing');
      if (!this.store.getState().files.includes(file)) return null;
      const progress = await this.transferQueue.startTransfer({
        direction: 'upload',
        sourceDirectory: '/',
        entries: [{ ...status, name }],
        destinationDirectory: directory,
      });
      this.transferQueue.dismissTransfer(progress.id);
      if (progress.status === 'failed') throw progress.failures[0]?.error;
      return progress.status === 'done' ? joinPath(directory, name) : null;
    } finally {
      await temporaryFiles.discardFile(localCopy);
    }
  }

  private async runCommands(script: string): Promise<string> {
    const { exitCode, stdout, stderr } = await runScript(this.session.getConnection(), script);
    if (exitCode !== 0)
      throw new CodedError('attachmentFailed', `Attachment script failed: stderr=${stderr}`);
    return stdout;
  }
}
