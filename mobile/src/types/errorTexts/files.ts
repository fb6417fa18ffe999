import type { ErrorOverrides, ErrorTexts } from './errorText';

export const FILE_ERROR_TEXTS = {
  notFound: { title: 'Not found', message: 'It no longer exists.' },
  permissionDenied: {
    title: 'Permission denied',
    message: 'Permission denied. Your account may not do this here.',
  },
  alreadyExists: {
    title: 'Name already taken',
    message: 'Something with that name is already there.',
  },
  diskFull: {
    title: 'Disk full',
    message: 'The disk is full, or your quota is used up. Free some space and retry.',
  },
  writeFailed: {
    title: 'Could not write',
    message:
      'The server could not write the file and did not say why. A quota or a limit on file size can cause this.',
  },
  restoreFailed: {
    title: 'File is incomplete',
    message:
      'The server failed partway through writing the file. The old contents are in a file whose name starts with “recovered”, in the same folder, your home folder or /tmp.',
  },
  commandsUnavailable: {
    title: 'Cannot be saved',
    message:
      'Keeping this file’s owner and links, or writing in its read-only folder, takes a command, and this server allows only SFTP. The file is unchanged.',
  },
  nameNotUtf8: {
    title: 'Name is not UTF-8',
    message: 'A name is not UTF-8, so Files cannot reach it. Rename it in the terminal.',
  },
  diskUsageUnavailable: {
    title: 'Cannot measure',
    message: 'This needs the du command of a Linux server, and it did not run here.',
  },
  shareUnsupported: {
    title: 'Not a file',
    message: 'Only files and photos can be shared to Tensorside.',
  },
  fileDeleted: { title: 'File deleted', message: 'The file was deleted after you opened it.' },
  fileOperationFailed: {
    title: 'Operation refused',
    message: 'The file system refused the operation.',
  },
  invalidName: {
    title: 'Invalid name',
    message: 'That is not a valid name. A name cannot be empty or contain a slash.',
  },
  sourceChanged: {
    title: 'File changed',
    message: 'The file changed while it was being copied. Retry once it has been written.',
  },
  symlinkLoop: {
    title: 'Link not followed',
    message: 'This link leads back into its own folder, so it was not followed.',
  },
  unsupportedKind: { title: 'Cannot be copied', message: 'Only files and folders can be copied.' },
  directoryTooLarge: {
    title: 'Folder too large',
    message: 'This folder has more than 500,000 entries.',
  },
  directoryTooDeep: {
    title: 'Folders too deep',
    message: 'Folders are nested more than 100 deep here.',
  },
  fileChanged: {
    title: 'File changed',
    message: 'The file was changed by something else after you opened it.',
  },
  sftpHandshakeCorrupted: {
    title: 'SFTP could not start',
    message:
      'A startup file on the server, such as .bashrc, prints text, and that breaks SFTP. Make it print only in interactive shells.',
  },
} satisfies ErrorTexts;

export const FILE_ERROR_OVERRIDES = {
  requestRefused: { message: 'The server does not offer SFTP, which Files needs.' },
} satisfies ErrorOverrides;
