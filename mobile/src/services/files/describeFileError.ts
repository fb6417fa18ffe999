import { describeError } from '../describeError';

const FILE_MESSAGES = {
  notFound: 'It no longer exists.',
  permissionDenied: 'Permission denied. Your account may not do this here.',
  alreadyExists: 'Something with that name is already there.',
  diskFull: 'The disk is full, or your quota is used up. Free some space and retry.',
  fileOperationFailed: 'The file system refused the operation.',
  invalidName: 'That is not a valid name. A name cannot be empty or contain a slash.',
  sourceChanged: 'The file changed while it was being copied. Retry once it has been written.',
  symlinkLoop: 'This link leads back into its own folder, so it was not followed.',
  unsupportedKind: 'Only files and folders can be copied.',
  directoryTooLarge: 'This folder has more than 500,000 entries.',
  directoryTooDeep: 'Folders are nested more than 100 deep here.',
  fileChanged: 'The file was changed by something else after you opened it.',
  requestRefused: 'The server does not offer SFTP, which Files needs.',
  sftpHandshakeCorrupted:
    'A startup file on the server, such as .bashrc, prints text, and that breaks SFTP. Make it print only in interactive shells.',
};

export function describeFileError(error: unknown): string {
  return describeError(error, FILE_MESSAGES);
}
