import type { FileEntry } from '../../types/files';
import type { DuOutput } from './DuOutput';

export interface UsageEntry extends Pick<FileEntry, 'name' | 'kind' | 'modifiedAt'> {
  /** The space on disk. 0 until it is measured. */
  byteCount: number;
  status: 'pending' | 'measured' | 'partial' | 'unreadable' | 'otherDisk' | 'hardLink';
}

/** du prints nothing for a mount point, or for a further link to a file that it has counted. */
function getUnmeasuredStatus({ kind }: FileEntry, { total }: DuOutput): UsageEntry['status'] {
  if (!total) return 'pending';
  if (total.isPartial) return 'unreadable';
  return kind === 'directory' ? 'otherDisk' : 'hardLink';
}

/** The listing with the sizes that have arrived, largest first. */
export function listUsageEntries(listing: FileEntry[], output: DuOutput): UsageEntry[] {
  const records = new Map(output.records.map((record) => [record.name, record]));
  const entries = listing.map((entry): UsageEntry => {
    const { name, kind, modifiedAt } = entry;
    const record = records.get(name);
    const status = record?.isPartial
      ? 'partial'
      : record
        ? 'measured'
        : getUnmeasuredStatus(entry, output);
    return { name, kind, modifiedAt, byteCount: record?.byteCount ?? 0, status };
  });
  return entries.sort((first, second) => second.byteCount - first.byteCount);
}

export function sumBytes(entries: UsageEntry[]): number {
  return entries.reduce((total, { byteCount }) => total + byteCount, 0);
}

/** An entry that is still pending can turn out to be another disk. */
export function isDeletable({ status }: UsageEntry): boolean {
  return status === 'measured' || status === 'partial' || status === 'hardLink';
}
