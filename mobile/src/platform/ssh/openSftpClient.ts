import type { Client, SFTPWrapper } from 'ssh2';

import type { SftpClient } from '../../types/sftp';
import type { RequestTracker } from './RequestTracker';
import { convertSessionError } from './sshErrors';

export async function openSftpClient(
  client: Client,
  requests: RequestTracker,
): Promise<SftpClient> {
  const sftp = await requests.sendRequest<SFTPWrapper>({
    description: 'SFTP subsystem request',
    send: (callback) => client.sftp(callback),
    convertError: convertSessionError,
    disposeValue: (lateSftp) => lateSftp.end(),
  });
  return { close: () => sftp.end() };
}
