import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { useSyncStore } from '../../hooks/useStores';
import { Button } from '../ui/Button';
import { CodeBlock } from '../ui/CodeBlock';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { MenuSheet } from '../ui/MenuSheet';
import { SyncStatusSection } from './SyncStatusSection';

export function SyncDetails() {
  const { sync, notices, prompts } = useRuntime();
  const url = useSyncStore((status) => status.url);
  const [shownCode, setShownCode] = useState<string | null>(null);
  const [isDisabling, setIsDisabling] = useState(false);
  const reportError = (cause: unknown) => notices.showError(cause, { feature: 'sync' });

  async function copyCode() {
    await setStringAsync((await sync.readSyncCode()) ?? '');
    notices.showNotice({ text: 'Sync code copied', tone: 'success' });
  }

  async function deleteServerCopy() {
    const isConfirmed = await prompts.requestConfirmation({
      title: 'Delete the server’s copy?',
      message:
        'Each device keeps what it has now. The others stop syncing, and offer to upload their data again.',
      detail: url ?? undefined,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await sync.disableSync({ isServerCopyDeleted: true });
  }

  return (
    <>
      <SyncStatusSection />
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
