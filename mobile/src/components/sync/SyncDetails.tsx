import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useSyncStore } from '../../hooks/useStores';
import { describeError } from '../../services/describeError';
import { formatAge, formatCount } from '../../services/formatValues';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { CodeBlock } from '../ui/CodeBlock';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { MenuSheet } from '../ui/MenuSheet';

export const SYNC_PHASE_APPEARANCE = {
  syncing: { title: 'Syncing…', icon: 'refresh-cw', tone: 'primary' },
  synced: { title: 'Up to date', icon: 'check-circle', tone: 'success' },
  pending: { title: 'Sync pending', icon: 'cloud-off', tone: 'warning' },
} as const;

export function SyncDetails() {
  const { sync, notices, prompts } = useRuntime();
  const { phase, error, rejectedCount, oversizedCount, url, lastSyncedAt } = useSyncStore();
  const now = useNow(10_000);
  const [shownCode, setShownCode] = useState<string | null>(null);
  const [isDisabling, setIsDisabling] = useState(false);
  const reportError = (cause: unknown) => notices.showError(cause, { feature: 'sync' });
  const lastSyncText =
    lastSyncedAt === null ? 'Not synced yet' : `Synced ${formatAge(lastSyncedAt, now)}`;

  async function copyCode() {
    await setStringAsync((await sync.readSyncCode()) ?? '');
    notices.showNotice({ text: 'Sync code copied', tone: 'success' });
  }

  async function deleteServerCopy() {
    const isConfirmed = await prompts.requestConfirmation({
      title: 'Delete the server’s copy?',
      message:
        'Each device keeps what it has now. Turn sync off on the others too, or they upload their later changes.',
      detail: url ?? undefined,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await sync.disableSync({ isServerCopyDeleted: true });
  }

  return (
    <>
      <ListSection title="Status">
        <ListRow
          {...SYNC_PHASE_APPEARANCE[phase]}
          subtitle={
            error
              ? `${describeError(error, { feature: 'sync' }).message} Your changes are safe on this device.`
              : lastSyncText
          }
          accessory={
            <Button
              label="Sync now"
              variant="plain"
              isDisabled={phase === 'syncing'}
              onPress={sync.syncNow}
            />
          }
        />
        <ListRow icon="cloud" title="Sync server" subtitle={url ?? ''} isSubtitleMonospace />
      </ListSection>
      {rejectedCount > 0 && (
        <Callout
          tone="error"
          message={`Ignored ${formatCount(rejectedCount, 'record')} that your devices did not write in that form. The sync server may have been tampered with.`}
        />
      )}
      {oversizedCount > 0 && (
        <Callout
          tone="warning"
          message={`${formatCount(oversizedCount, 'item')} over 48 KB cannot sync. Shorten the snippet or startup command.`}
        />
      )}
      <ListSection
        title="Add another device"
        footer="Anyone with this code can read and change your synced servers. Treat it as a password."
      >
        <ListRow
          icon="copy"
          title="Copy code"
          accessory={null}
          onPress={() => copyCode().catch(reportError)}
        />
        <ListRow
          icon={shownCode ? 'eye-off' : 'eye'}
          title={shownCode ? 'Hide code' : 'Show code'}
          accessory={null}
          onPress={() =>
            shownCode ? setShownCode(null) : sync.readSyncCode().then(setShownCode, reportError)
          }
        />
      </ListSection>
      {shownCode !== null && <CodeBlock label="Sync code" text={shownCode} />}
      <Button label="Turn off sync" variant="destructive" onPress={() => setIsDisabling(true)} />
      {isDisabling && (
        <MenuSheet
          title="Turn off sync"
          onDismiss={() => setIsDisabling(false)}
          items={[
            {
              label: 'Turn off',
              description: 'Your data stays here and on the sync server.',
              icon: 'cloud-off',
              onPress: () => sync.disableSync({ isServerCopyDeleted: false }).catch(reportError),
            },
            {
              label: 'Turn off and delete the server’s copy',
              description: 'Your data stays on this device.',
              icon: 'trash-2',
              isDestructive: true,
              onPress: () => deleteServerCopy().catch(reportError),
            },
          ]}
        />
      )}
    </>
  );
}
