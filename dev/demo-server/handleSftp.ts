import type { SFTPWrapper } from 'ssh2';

export function handleSftp(sftp: SFTPWrapper, _homeDirectory: string): void {
  sftp.end();
}
