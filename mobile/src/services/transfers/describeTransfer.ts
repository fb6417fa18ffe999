import { REMOTE_HOME_PATH } from '../files/paths';
import { formatBytes, formatCount, formatDuration } from '../formatValues';
import type { TransferProgress } from './transferTypes';

/** "Downloading 87 of 216", or how the transfer ended. */
export function describeTransferStatus(progress: TransferProgress): string {
  const { direction, fileCount, copiedFileCount, skippedCount, failures } = progress;
  const verb = direction === 'download' ? 'Download' : 'Upload';
  const skippedText = skippedCount > 0 ? `, skipped ${skippedCount}` : '';
  switch (progress.status) {
    case 'running':
      return fileCount === 0
        ? `${verb}ing…`
        : `${verb}ing ${Math.min(copiedFileCount + 1, fileCount)} of ${fileCount}`;
    case 'waiting':
      return 'Waiting for the connection';
    case 'cancelling':
      return 'Cancelling…';
    case 'cancelled':
      return `${verb} cancelled`;
    case 'failed':
      return `${formatCount(failures.length, 'item')} failed, ${copiedFileCount} copied${skippedText}`;
    case 'done':
      return `${verb}ed ${formatCount(copiedFileCount, 'file')}${skippedText}`;
  }
}

/** "to /data/runs", or "to runs on this device". */
export function describeDestination({ direction, destinationDirectory }: TransferProgress): string {
  if (direction === 'download')
    return `to ${destinationDirectory === '/' ? 'this device' : `${destinationDirectory.slice(1)} on this device`}`;
  return `to ${destinationDirectory === REMOTE_HOME_PATH ? '~' : destinationDirectory}`;
}

/** "11 MiB/s · 5 s left"; empty while unknown. */
export function describeTransferSpeed({
  status,
  bytesPerSecond,
  byteCount,
  copiedByteCount,
}: TransferProgress): string {
  if (status !== 'running' || bytesPerSecond === null || bytesPerSecond < 1) return '';
  return `${formatBytes(bytesPerSecond)}/s · ${formatDuration((byteCount - copiedByteCount) / bytesPerSecond)} left`;
}
