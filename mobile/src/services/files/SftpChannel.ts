import type { FileHandle, SftpClient } from '../../types/files';
import type { PooledChannel, SessionChannel, SshConnection } from '../../types/ssh';

// Longer than the gap between two files of a transfer, so that the transfer keeps its channel.
export const SFTP_IDLE_DELAY_MS = 2000;

type PooledClient = PooledChannel<SftpClient & SessionChannel>;

/** One SFTP channel. The pool may reclaim it while it has no request and no open file. */
export class SftpChannel {
  /** True once the channel failed to open, closed or was reclaimed. */
  isClosed = false;
  private readonly clientPromise: Promise<PooledClient>;
  private client: PooledClient | null = null;
  private useCount = 0;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(readonly connection: SshConnection) {
    this.clientPromise = this.openClient();
  }

  async runOperation<Result>(operation: (client: SftpClient) => Promise<Result>): Promise<Result> {
    this.startUse();
    try {
      return await operation(await this.clientPromise);
    } finally {
      this.endUse();
    }
  }

  /** The channel stays busy until the handle is closed. */
  openHandle(open: (client: SftpClient) => Promise<FileHandle>): Promise<FileHandle> {
    return this.runOperation(async (client) => {
      const handle = await open(client);
      let closePromise: Promise<void> | undefined;
      this.startUse();
      return {
        read: (offset, length) => handle.read(offset, length),
        write: (offset, data) => handle.write(offset, data),
        setModifiedTime: handle.setModifiedTime,
        close: () => (closePromise ??= handle.close().finally(() => this.endUse())),
      };
    });
  }

  close(): void {
    this.markClosed();
    this.client?.close();
  }

  private async openClient(): Promise<PooledClient> {
    try {
      this.client = await this.connection.openSftp();
    } catch (error) {
      this.markClosed();
      throw error;
    }
    this.client.waitForClose().then(this.markClosed, this.markClosed);
    return this.client;
  }

  private readonly markClosed = (): void => {
    this.isClosed = true;
    clearTimeout(this.idleTimer);
  };

  private startUse(): void {
    this.useCount += 1;
    clearTimeout(this.idleTimer);
    this.client?.markBusy();
  }

  private endUse(): void {
    this.useCount -= 1;
    if (this.useCount > 0 || this.isClosed) return;
    this.idleTimer = setTimeout(
      () => this.client?.markIdle(() => this.close()),
      SFTP_IDLE_DELAY_MS,
    );
  }
}
