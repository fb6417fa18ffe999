import { getErrorCode } from '../../types/errors';
import type { FileHandle, FileSystem, SftpClient } from '../../types/files';
import type { SshConnection } from '../../types/ssh';
import type { ServerSession } from '../sessions/ServerSession';

/** True when the SFTP channel has closed, rather than one request having been refused. */
export function isChannelFailure(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'connectionLost' || code === 'timeout';
}

/** The server's files across reconnects. It opens one SFTP channel when first needed. */
export function createRemoteFileSystem(session: ServerSession): FileSystem {
  let channel: { connection: SshConnection; client: Promise<SftpClient> } | null = null;

  async function runOnClient<Result>(
    operation: (client: SftpClient) => Promise<Result>,
  ): Promise<Result> {
    const connection = session.getConnection();
    if (channel?.connection !== connection) channel = { connection, client: connection.openSftp() };
    const usedChannel = channel;
    let client: SftpClient | undefined;
    try {
      client = await usedChannel.client;
      return await operation(client);
    } catch (error) {
      if (channel === usedChannel && (!client || isChannelFailure(error))) channel = null;
      throw error;
    }
  }

  return {
    getRealPath: (path) => runOnClient((client) => client.getRealPath(path)),
    getStatus: (path) => runOnClient((client) => client.getStatus(path)),
    listDirectory: (path) => runOnClient((client) => client.listDirectory(path)),
    openFile: (path, access) => runOnClient<FileHandle>((client) => client.openFile(path, access)),
    createFile: (path, mode) => runOnClient((client) => client.createFile(path, mode)),
    createDirectory: (path) => runOnClient((client) => client.createDirectory(path)),
    removeFile: (path) => runOnClient((client) => client.removeFile(path)),
    removeDirectory: (path) => runOnClient((client) => client.removeDirectory(path)),
    renameEntry: (source, destination) =>
      runOnClient((client) => client.renameEntry(source, destination)),
    overwriteAtomically: (source, destination) =>
      runOnClient((client) => client.overwriteAtomically(source, destination)),
  };
}
