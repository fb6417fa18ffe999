import { describeError } from '../../services/describeError';
import type { SyncStatus } from '../../store/syncStore';
import type { Tone } from '../../theme/themes';
import { getErrorCode } from '../../types/errors';
import type { IconName } from '../ui/Icon';

export function getSyncAppearance(status: SyncStatus): {
  title: string;
  icon: IconName;
  tone: Tone;
} {
  const { phase, error, isServerEmpty, heldCount, oversizedCount } = status;
  if (getErrorCode(error) === 'syncCopyDeleted')
    return { title: describeError(error).title, icon: 'cloud-off', tone: 'warning' };
  if (phase === 'syncing') return { title: 'Syncing…', icon: 'refresh-cw', tone: 'primary' };
  if (phase === 'pending') return { title: 'Sync pending', icon: 'cloud-off', tone: 'warning' };
  if (isServerEmpty) return { title: 'Nothing stored', icon: 'cloud', tone: 'warning' };
  if (heldCount + oversizedCount > 0)
    return { title: 'Partly synced', icon: 'cloud', tone: 'warning' };
  return { title: 'Up to date', icon: 'check-circle', tone: 'success' };
}
