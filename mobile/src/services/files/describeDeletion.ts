import type { ConfirmationRequest } from '../../types/prompt';
import type { FileEntry, FileSide } from '../../types/files';
import { formatCount } from '../formatValues';

const MAX_LISTED_NAME_COUNT = 6;

type NamedEntry = Pick<FileEntry, 'name' | 'kind'> & { isLink?: boolean };

export function describeEntries(entries: NamedEntry[]): string {
  return entries.length === 1 && entries[0] ? entries[0].name : formatCount(entries.length, 'item');
}

/** `effect` is a sentence that leads the message. */
export function describeDeletion(
  side: FileSide,
  entries: NamedEntry[],
  effect?: string,
): ConfirmationRequest {
  const names = entries.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  const hiddenNameCount = entries.length - names.length;
  const hasDirectory = entries.some(({ kind, isLink }) => kind === 'directory' && !isLink);
  return {
    title: `Delete ${describeEntries(entries)} from ${side === 'remote' ? 'the server' : 'this device'}?`,
    message: [
      effect,
      hasDirectory && 'Folders are deleted with everything in them.',
      'This cannot be undone.',
    ]
      .filter(Boolean)
      .join(' '),
    detail: names.join('\n') + (hiddenNameCount > 0 ? `\nand ${hiddenNameCount} more` : ''),
    confirmLabel: 'Delete',
    isDestructive: true,
  };
}
