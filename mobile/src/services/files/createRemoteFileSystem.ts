import { getErrorCode } from '../../types/errors';
import type { FileSystem, SftpClient } from '../../types/files';
import type { ServerSession } from '../sessions/ServerSession';
import { SftpChannel } from './SftpChannel';

/** True when the SFTP channel has closed, rather than one request having been refused. */
export function isChannelFailure(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'connectionLost' || code === 'timeout';
}

/** The server's files across reconnects. It opens one SFTP channel whenever it needs one. */
export function createRemoteFileSystem(session: ServerSession): FileSystem {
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

  return {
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
