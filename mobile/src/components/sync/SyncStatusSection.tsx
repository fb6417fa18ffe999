import { useState } from 'react';

import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useSyncStore } from '../../hooks/useStores';
import { describeError } from '../../services/describeError';
import { formatAge, formatCount } from '../../services/formatValues';
import { getErrorCode } from '../../types/errors';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { SyncAddressSheet } from './SyncAddressSheet';
import { getSyncAppearance } from './syncAppearance';

export function SyncStatusSection() {
  const { sync, notices } = useRuntime();
  const status = useSyncStore();
  const { phase, error, rejectedCount, oversizedCount, heldCount, url, lastSyncedAt } = status;
  const now = useNow(10_000);
  const [isEditingUrl, setIsEditingUrl] = useState(false);

  function describeStatus(): string {
    if (error)
      return `${describeError(error, { feature: 'sync' }).message} Your data is safe on this device.`;
    if (phase === 'synced' && status.isServerEmpty)
      return 'The sync server holds nothing for this code. If you expected your servers, its copy was deleted or the address differs: open Sync on your other device.';
    return lastSyncedAt === null ? 'Not synced yet' : `Synced ${formatAge(lastSyncedAt, now)}`;
  }

  return (
    <>
      <ListSection title="Status">
        <ListRow {...getSyncAppearance(status)} subtitle={describeStatus()} />
        <ListRow
          icon="cloud"
          title="Sync server"
          subtitle={url ?? ''}
          isSubtitleMonospace
          onPress={() => setIsEditingUrl(true)}
        />
        <Button
          label="Sync now"
          icon="refresh-cw"
          variant="plain"
          isDisabled={phase === 'syncing'}
          onPress={sync.syncNow}
        />
      </ListSection>
      {getErrorCode(error) === 'syncCopyDeleted' && (
        <Button
          label="Upload again from this device"
          icon="upload-cloud"
          isDisabled={phase === 'syncing'}
          onPress={() => sync.uploadAgain().catch(notices.showError)}
        />
      )}
      {rejectedCount > 0 && (
        <Callout
          tone="error"
          message={`Ignored ${formatCount(rejectedCount, 'record')} that your devices did not write in that form. The sync server may have been tampered with.`}
        />
      )}
      {heldCount > 0 && (
        <Callout
          tone="warning"
          message={`Update Tensorside to get ${formatCount(heldCount, 'item')} that a newer version saved. Nothing is lost meanwhile.`}
        />
      )}
      {oversizedCount > 0 && (
        <Callout
          tone="warning"
          message={`${formatCount(oversizedCount, 'item')} over 48 KiB cannot sync. Shorten the snippet or startup command.`}
        />
      )}
      {isEditingUrl && (
        <SyncAddressSheet url={url ?? ''} onDismiss={() => setIsEditingUrl(false)} />
      )}
    </>
  );
}
