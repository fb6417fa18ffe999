import PQueue from 'p-queue';

import { CodedError, getErrorCode } from '../../types/errors';
import type { FileSystem, SftpClient, SftpFileSystem } from '../../types/files';
import type { ChannelPriority } from '../../types/ssh';
import type { ServerSession } from '../sessions/ServerSession';
import { runScript } from '../shell/runScript';
import { SftpChannel } from './SftpChannel';

// Leaves session channels for terminals and the monitor.
const SCRIPT_CONCURRENCY = 3;
// A script copies or hashes a whole file, which can be tens of gigabytes.
const SCRIPT_TIMEOUT_MS = 30 * 60_000;

export interface RemoteFileSystem extends SftpFileSystem {
  /** Resolves with the trimmed output, which is empty on a server that runs no commands. */
  runScript(script: string, priority?: ChannelPriority): Promise<string>;
}

export function isRemoteFileSystem(fileSystem: FileSystem): fileSystem is RemoteFileSystem {
  return 'runScript' in fileSystem;
}

/** True when the SFTP channel has closed, rather than one request having been refused. */
export function isChannelFailure(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'connectionLost' || code === 'timeout';
}

/** For `promise.catch`, where there is another way if the server refuses. */
export function ignoreRefusal(error: unknown): null {
  if (isChannelFailure(error)) throw error;
  return null;
}

/** The server's files across reconnects. It opens one SFTP channel whenever it needs one. */
export function createRemoteFileSystem(session: ServerSession): RemoteFileSystem {
  const scriptQueue = new PQueue({ concurrency: SCRIPT_CONCURRENCY });
  let currentChannel: SftpChannel | null = null;

  async function runOnChannel<Result>(
    operation: (channel: SftpChannel) => Promise<Result>,
  ): Promise<Result> {
    const connection = session.getConnection();
    if (currentChannel?.connection !== connection || currentChannel.isClosed) {
      currentChannel = new SftpChannel(connection);
    }
    const channel = currentChannel;
    try {
      return await operation(channel);
    } catch (error) {
      if (isChannelFailure(error)) channel.close();
      throw error;
    }
  }

  const runOnClient = <Result>(operation: (client: SftpClient) => Promise<Result>) =>
    runOnChannel((channel) => channel.runOperation(operation));

  async function readScriptOutput(script: string, priority?: ChannelPriority): Promise<string> {
    try {
      const options = { priority, timeoutMs: SCRIPT_TIMEOUT_MS };
      const { exitCode, stdout } = await runScript(session.getConnection(), script, options);
      if (exitCode === null) throw new CodedError('connectionLost', 'Script has no exit code');
      return stdout.trim();
    } catch (error) {
      if (getErrorCode(error) === 'requestRefused') return '';
      throw error;
    }
  }

  return {
    runScript: (script, priority) => scriptQueue.add(() => readScriptOutput(script, priority)),
    setAttributes: (path, owner, mode) =>
      runOnClient((client) => client.setAttributes(path, owner, mode)),
    copyPrefix: (source, destination, byteCount) =>
      runOnClient((client) => client.copyPrefix(source, destination, byteCount)),
    getRealPath: (path) => runOnClient((client) => client.getRealPath(path)),
    getStatus: (path) => runOnClient((client) => client.getStatus(path)),
    listDirectory: (path) => runOnClient((client) => client.listDirectory(path)),
    openFile: (path, access) =>
      runOnChannel((channel) => channel.openHandle((client) => client.openFile(path, access))),
    createFile: (path, mode) =>
      runOnChannel((channel) => channel.openHandle((client) => client.createFile(path, mode))),
    createDirectory: (path) => runOnClient((client) => client.createDirectory(path)),
    removeFile: (path) => runOnClient((client) => client.removeFile(path)),
    removeDirectory: (path) => runOnClient((client) => client.removeDirectory(path)),
    renameEntry: (source, destination) =>
      runOnClient((client) => client.renameEntry(source, destination)),
    overwriteAtomically: (source, destination) =>
      runOnClient((client) => client.overwriteAtomically(source, destination)),
  };
}
