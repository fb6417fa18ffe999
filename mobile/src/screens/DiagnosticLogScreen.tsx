import { useState } from 'react';
import { Platform } from 'react-native';

import { LogEntryList } from '../components/diagnostics/LogEntryList';
import { ActionBar } from '../components/ui/ActionBar';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { Screen, ScreenHeader } from '../components/ui/Screen';
import { StateView } from '../components/ui/StateView';
import { useRuntime } from '../hooks/useRuntime';
import { useDiagnosticLogStore } from '../hooks/useStores';
import { formatLogFile, LOG_FILE_NAME } from '../services/diagnostics/formatLogFile';
import { formatCount } from '../services/formatValues';

/** `onBack` is for use outside the navigator. */
export function DiagnosticLogScreen({ onBack }: { onBack?(): void }) {
  const { adapters, appLock, diagnosticLog, notices, prompts } = useRuntime();
  const entries = useDiagnosticLogStore();
  const [isSharing, setIsSharing] = useState(false);
  const hasEntries = entries.length > 0;

  async function shareLog() {
    const appDescription = `Tensorside ${adapters.buildSettings.version} on ${Platform.OS} ${Platform.Version}`;
    const text = formatLogFile(entries, appDescription);
    setIsSharing(true);
    await appLock
      .runWithoutLocking(() => adapters.textFiles.shareTextFile(LOG_FILE_NAME, text))
      .catch(notices.showError);
    setIsSharing(false);
  }

  async function clearLog() {
    const isConfirmed = await prompts.requestConfirmation({
      title: 'Clear the log?',
      message: 'All entries are deleted from this device.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) diagnosticLog.clearEntries();
  }

  return (
    <Screen>
      <ScreenHeader
        title="Diagnostic log"
        subtitle={hasEntries ? formatCount(entries.length, 'entry', 'entries') : undefined}
        leading={
          onBack && <IconButton icon="chevron-left" label="Back" size={24} onPress={onBack} />
        }
      >
        {hasEntries && <Button label="Clear" variant="plain" onPress={clearLog} />}
      </ScreenHeader>
      {hasEntries ? (
        <>
          <LogEntryList entries={entries} />
          <ActionBar>
            <Button label="Share log" icon="share" isBusy={isSharing} onPress={shareLog} />
          </ActionBar>
        </>
      ) : (
        <StateView
          icon="file-text"
          tone="muted"
          title="Nothing logged"
          message="Errors and connection steps appear here. If something goes wrong, come back to read or share them."
        />
      )}
    </Screen>
  );
}
