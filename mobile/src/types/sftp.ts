export interface SftpClient {
  close(): void;
}
